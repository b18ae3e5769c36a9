import { buildDraft, buildHive, buildInspection } from '../../dev/scenarios/records';
import { createTestDevice } from '../../test/support/createTestDevice';

const hive = buildHive('Königin');
const instant = new Date(2027, 5, 10);

test.each([
  [
    'a second draft of a hive',
    { inspections: [buildDraft(hive, instant), buildDraft(hive, instant)] },
  ],
  ['two active hives whose names differ only in case', { hives: [hive, buildHive('KÖNIGIN')] }],
  [
    'a complete inspection without a required field',
    { inspections: [buildInspection(hive, instant, { strength: null })] },
  ],
  [
    'a wash without a count',
    { inspections: [buildInspection(hive, instant, { varroaMethod: 'alcoholWash' })] },
  ],
  ['a value out of range', { inspections: [buildDraft(hive, instant, { honeyFrames: 41 })] }],
  [
    'a feeding of no amount',
    { inspections: [buildDraft(hive, instant, { feedings: [{ amount: 0 }] })] },
  ],
  [
    'a treatment that ends before it starts',
    { inspections: [buildDraft(hive, instant, { treatments: [{ durationDays: -1 }] })] },
  ],
  [
    'an inspection without its hive',
    { inspections: [buildInspection({ id: 'missing' }, instant)] },
  ],
  [
    'an archived hive with a next check',
    { hives: [buildHive('Old', { archivedOn: '2027-01-01', nextCheckAt: '2027-07-01' })] },
  ],
])('the schema refuses %s', async (_description, records) => {
  await expect(createTestDevice({ hives: [hive], ...records })).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining('constraint failed'),
  );
});
