import { createDraftWriter, discardDraft, prepareDraft } from './draftService';
import { completeInspection } from './inspectionService';
import {
  buildDraft,
  buildHive,
  buildInspection,
  buildYard,
  REQUIRED_VALUES,
} from '../../dev/scenarios/records';
import { createTestServices } from '../../test/support/createTestDevice';
import { parseLocalTime } from '../../test/support/time';
import { StorageWriteError } from '../db/errors';

const now = parseLocalTime('2027-06-17 14:20');

describe('autosave', () => {
  const hive = buildHive('Linden');
  const draft = buildDraft(hive, now, { ...REQUIRED_VALUES, feedings: [{}] });

  async function createAutosave() {
    const services = await createTestServices({ hives: [hive] });
    return {
      services,
      writeDraft: createDraftWriter(services, { isStored: false }),
      readInspections: async () => (await services.readLogbook()).inspections,
    };
  }

  test('ends with the last of many rapid changes, in one row', async () => {
    const { writeDraft, readInspections } = await createAutosave();

    await Promise.all(
      Array.from({ length: 40 }, (_, broodFrames) => writeDraft({ ...draft, broodFrames })),
    );

    expect(await readInspections()).toEqual([{ ...draft, broodFrames: 39 }]);
  });

  test('stores the draft after the first write has failed', async () => {
    const { services, writeDraft, readInspections } = await createAutosave();
    services.storage.setWritesFailing(true);
    await expect(writeDraft(draft)).rejects.toThrow(StorageWriteError);
    services.storage.setWritesFailing(false);

    await writeDraft(draft);

    expect(await readInspections()).toEqual([draft]);
  });

  test('does not revive a discarded draft', async () => {
    const { services, writeDraft, readInspections } = await createAutosave();

    await Promise.all([writeDraft(draft), discardDraft(services, draft.id), writeDraft(draft)]);

    expect(await readInspections()).toEqual([]);
  });

  test('does not alter a completed inspection', async () => {
    const { services, writeDraft, readInspections } = await createAutosave();

    await Promise.all([
      completeInspection(services, draft, 7),
      writeDraft({ ...draft, strength: 1, feedings: [] }),
    ]);

    expect(await readInspections()).toEqual([{ ...draft, status: 'complete', reminderDays: 7 }]);
  });

  test('a late discard does not delete a completed inspection', async () => {
    const { services, readInspections } = await createAutosave();
    await completeInspection(services, draft, 7);

    await discardDraft(services, draft.id);

    expect(await readInspections()).toHaveLength(1);
  });
});

describe('a new draft', () => {
  const yard = buildYard('Orchard');
  const hive = buildHive('Linden', { yardId: yard.id });
  const sameYardHive = buildHive('Clover', { yardId: yard.id });
  const otherYardHive = buildHive('Willow');
  const weather = { weatherCondition: 'sunny', temperatureC: 21, wind: 'light' };

  async function prepareDraftAfter(inspectedHive, localTime) {
    const inspections = [buildInspection(inspectedHive, parseLocalTime(localTime), weather)];
    const { database } = await createTestServices({
      yards: [yard],
      hives: [hive, sameYardHive, otherYardHive],
      inspections,
    });
    return database.runQuery((sql) => prepareDraft(sql, hive, now));
  }

  test('takes the weather recorded in its yard three hours ago', async () => {
    expect(await prepareDraftAfter(sameYardHive, '2027-06-17 11:20')).toMatchObject(weather);
  });

  test('does not take older weather', async () => {
    expect((await prepareDraftAfter(sameYardHive, '2027-06-17 11:19')).weatherCondition).toBeNull();
  });

  test("does not take another yard's weather", async () => {
    expect(
      (await prepareDraftAfter(otherYardHive, '2027-06-17 14:00')).weatherCondition,
    ).toBeNull();
  });

  test('takes no observation of the colony', async () => {
    const draft = await prepareDraftAfter(hive, '2027-06-17 14:00');

    expect(Object.keys(REQUIRED_VALUES).filter((field) => draft[field] !== null)).toEqual([]);
  });
});
