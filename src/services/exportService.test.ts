import { parse } from 'papaparse';

import { exportHiveReport, exportTreatmentCsv, exportTreatmentReport } from './exportService';
import { buildDraft, buildHive, buildInspection, buildYard } from '../../dev/scenarios/records';
import { createTestServices } from '../../test/support/createTestDevice';
import { parseLocalTime } from '../../test/support/time';

const NO_FILTER = { year: null, yardId: null };

describe('the hive record', () => {
  const hive = buildHive('Linden');
  const inspections = [
    buildInspection(hive, parseLocalTime('2027-01-01'), { notes: 'Second note' }),
    buildInspection(hive, parseLocalTime('2026-12-31'), { notes: 'First note' }),
    buildDraft(hive, parseLocalTime('2027-06-01'), { notes: 'Draft note' }),
  ];

  test.each([
    [null, ['First note', 'Second note']],
    [2027, ['Second note']],
  ])('for year %j lists the saved visits oldest first', async (year, expectedNotes) => {
    const services = await createTestServices({ hives: [hive], inspections });

    const { html } = await exportHiveReport(services, hive.id, year);

    expect(html.match(/(First|Second|Draft) note/g)).toEqual(expectedNotes);
  });

  test('has both charts', async () => {
    const services = await createTestServices({ hives: [hive], inspections });

    const { html } = await exportHiveReport(services, hive.id, null);

    expect(html).toMatch(/Colony strength.*<svg.*Honey stores.*<svg/s);
  });

  test('gets a file name without path characters', async () => {
    const services = await createTestServices({ hives: [{ ...hive, name: '../Königin 1/2?' }] });

    const { name } = await exportHiveReport(services, hive.id, null);

    expect(name).toBe('broodbook-hive-Königin-1-2-2027-06-17-142000.pdf');
  });
});

describe('markup in user text', () => {
  const markup = '<img src=x>';
  const yard = buildYard(markup);
  const hive = buildHive(markup, { note: markup, yardId: yard.id });
  const treatment = { product: markup, dose: markup, batchNumber: markup, supplier: markup };
  const inspection = buildInspection(hive, parseLocalTime('2027-06-01'), {
    notes: markup,
    treatments: [treatment],
  });

  test.each([
    ['hive record', (services) => exportHiveReport(services, hive.id, null)],
    [
      'treatment record',
      (services) =>
        exportTreatmentReport(services, NO_FILTER, { yearLabel: '2027', yardLabel: markup }),
    ],
  ])('is printed as text in the %s', async (_name, exportDocument) => {
    const { html } = await exportDocument(
      await createTestServices({ yards: [yard], hives: [hive], inspections: [inspection] }),
    );

    expect(html).toContain('&#60;img src=x&#62;');
    expect(html).not.toContain('<img');
  });
});

test('the treatment CSV has every field of a treatment', async () => {
  const yard = buildYard('Orchard');
  const hive = buildHive('Linden', { yardId: yard.id });
  const treatment = {
    dose: '2 strips',
    batchNumber: 'B-1',
    supplier: '=Shop',
    endDate: '2026-09-12',
    withdrawalDays: 14,
  };
  const inspections = [
    buildInspection(hive, parseLocalTime('2026-09-01'), { treatments: [treatment] }),
  ];

  const { text } = await exportTreatmentCsv(
    await createTestServices({ yards: [yard], hives: [hive], inspections }),
    NO_FILTER,
  );

  expect(parse(text, { header: true, skipEmptyLines: true }).data).toEqual([
    {
      Hive: 'Linden',
      Yard: 'Orchard',
      Product: 'Formic Pro',
      'Batch number': 'B-1',
      Supplier: "'=Shop",
      Dose: '2 strips',
      'Start date': '2026-09-01',
      'End date': '2026-09-12',
      'Withdrawal days': '14',
      'Withdrawal ends': '2026-09-26',
    },
  ]);
});
