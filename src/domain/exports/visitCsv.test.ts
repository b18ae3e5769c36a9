import { parse } from 'papaparse';

import { createVisitCsv } from './visitCsv';
import {
  buildDraft,
  buildHive,
  buildInspection,
  buildLogbook,
  buildMiteWash,
  buildQuickVisit,
  buildYard,
} from '../../../dev/scenarios/records';
import { parseLocalTime } from '../../../test/support/time';

const yard = buildYard('Orchard');
const hive = buildHive('Königin', { yardId: yard.id, archivedOn: '2027-07-01' });
const instant = parseLocalTime('2027-06-10 09:05');

function exportCsv(inspections, settings) {
  return createVisitCsv(buildLogbook({ yards: [yard], hives: [hive], inspections, settings }));
}

async function exportRows(inspections, settings) {
  return parse(await exportCsv(inspections, settings), { header: true, skipEmptyLines: true }).data;
}

async function exportRow(values, settings) {
  return (await exportRows([buildInspection(hive, instant, values)], settings))[0];
}

test('has one row per complete visit, oldest first', async () => {
  const rows = await exportRows([
    buildInspection(hive, instant),
    buildDraft(hive, instant),
    buildQuickVisit(hive, parseLocalTime('2027-01-05'), { feedings: [{}, {}] }),
  ]);

  expect(rows).toMatchObject([
    { Date: '2027-01-05', 'Visit type': 'Quick visit' },
    { Date: '2027-06-10', 'Visit type': 'Inspection' },
  ]);
});

test('has readable headers and values', async () => {
  const row = await exportRow({
    ...buildMiteWash(29, 400),
    queenStatus: 'eggsSeen',
    feedings: [{ type: 'fondant', amount: 0.25, unit: 'kg' }],
    treatments: [{ dose: '2 strips', durationDays: 7 }],
  });

  expect(row).toMatchObject({
    Time: '09:05',
    Hive: 'Königin',
    Yard: 'Orchard',
    'Queen status': 'Eggs seen, queen not seen',
    'Mite rate (%)': '7.3',
    Feedings: 'Fondant, 0.25 kg',
    Treatments: 'Formic Pro, 2 strips, 2027-06-10 to 2027-06-17',
  });
});

test('distinguishes zero from not recorded', async () => {
  expect(await exportRow({ honeyFrames: 0 })).toMatchObject({
    'Honey frames': '0',
    'Brood frames': '',
  });
});

test('starts with a byte order mark, so that Excel shows accents', async () => {
  expect(await exportCsv([])).toMatch(/^\uFEFF/);
});

test('keeps quotes, commas and line breaks in a note', async () => {
  const notes = 'She said "calm", twice;\nthen left 🐝';

  expect((await exportRow({ notes })).Notes).toBe(notes);
});

test.each(['=1+1', '+1', '-2 frames', '@SUM(A1)', '=1+\n1'])(
  'keeps the formula-like note %j as text',
  async (notes) => {
    expect((await exportRow({ notes })).Notes).toBe(`'${notes}`);
  },
);

test('keeps −5 °C a number', async () => {
  expect(await exportRow({ temperatureC: -5 })).toMatchObject({ 'Temperature (°C)': '-5' });
});

test('uses the selected temperature unit in the header and the value', async () => {
  expect(await exportRow({ temperatureC: -5 }, { tempUnit: 'F' })).toMatchObject({
    'Temperature (°F)': '23',
  });
});
