import { archiveHive, deleteHive, editHive, moveNextCheck, restoreHive } from './hiveService';
import { completeInspection, deleteInspection } from './inspectionService';
import { saveSettings } from './settingsService';
import {
  buildDraft,
  buildHive,
  buildQuickVisit,
  REQUIRED_VALUES,
} from '../../dev/scenarios/records';
import { createTestServices, flushPromises } from '../../test/support/createTestDevice';
import { DAY_MS, DEFAULT_NOW, parseLocalTime, setTimeZone } from '../../test/support/time';
import { getHive } from '../db/hiveRepository';
import { addCalendarDays } from '../domain/dates';
import { toHiveInput } from '../domain/hiveInput';

const hive = buildHive('Linden', { nextCheckAt: '2027-06-20' });
const draft = buildDraft(hive, parseLocalTime(DEFAULT_NOW), REQUIRED_VALUES);

function createServices(options) {
  return createTestServices({ hives: [hive], ...options });
}

async function listPending({ reminderScheduler }) {
  await flushPromises();
  return reminderScheduler.listPending().map(({ title, fireAt }) => [title, fireAt]);
}

describe('the next-check reminder', () => {
  test('is replaced by a new inspection', async () => {
    const services = await createServices();

    await completeInspection(services, draft, 7);

    expect(await listPending(services)).toEqual([
      ['Time to check Linden', parseLocalTime('2027-06-24 08:00')],
    ]);
  });

  test("has its id in the hive's reminderId", async () => {
    const { database, reminderScheduler } = await createServices();

    const { reminderId } = await database.runQuery((sql) => getHive(sql, hive.id));

    expect(reminderScheduler.listPending()).toMatchObject([{ id: reminderId }]);
  });

  test('keeps its time and takes the new name after a rename', async () => {
    const services = await createServices();

    await editHive(services, hive.id, toHiveInput({ name: 'Lime' }));

    expect(await listPending(services)).toEqual([
      ['Time to check Lime', parseLocalTime('2027-06-20 08:00')],
    ]);
  });

  test('follows a change of reminder time', async () => {
    const services = await createServices();

    await saveSettings(services, { reminderHour: 18, reminderMinute: 30 });

    expect(await listPending(services)).toEqual([
      ['Time to check Linden', parseLocalTime('2027-06-20 18:30')],
    ]);
  });

  test('fires at the local reminder time after travel', async () => {
    const services = await createServices();

    setTimeZone('America/Los_Angeles');
    await services.reminders.syncReminders();

    expect(services.reminderScheduler.listPending()[0].fireAt.toISOString()).toBe(
      '2027-06-20T15:00:00.000Z',
    );
  });

  test.each([
    ['"No reminder"', (services) => completeInspection(services, draft, null)],
    ['clearing the next check', (services) => moveNextCheck(services, hive.id, null)],
    ['a due date in the past', (services) => moveNextCheck(services, hive.id, '2027-06-01')],
    ['archiving', (services) => archiveHive(services, hive.id, null)],
    ['deleting the hive', (services) => deleteHive(services, hive.id)],
  ])('is cancelled by %s', async (_description, runOperation) => {
    const services = await createServices();

    await runOperation(services);

    expect(await listPending(services)).toEqual([]);
  });

  test('is left on the device when it has fallen due but is late', async () => {
    const services = await createServices();
    services.reminderScheduler.clockOffsetMs = 3 * DAY_MS;

    await services.reminders.syncReminders();

    expect(await listPending(services)).toHaveLength(1);
  });

  test('is dismissed from the notification list when the hive is inspected', async () => {
    const services = await createServices();
    expect(services.reminderScheduler.advanceClock(3 * DAY_MS)).toHaveLength(1);

    await completeInspection(services, draft, 7);
    await flushPromises();

    expect(services.reminderScheduler.listDelivered()).toEqual([]);
  });

  test('is scheduled again after the device has dropped it', async () => {
    const services = await createServices();
    await services.reminderScheduler.cancel(hive.id);

    await services.reminders.syncReminders();

    expect(await listPending(services)).toHaveLength(1);
  });

  test('of a deleted hive is cancelled by the next sync when cancelling failed', async () => {
    const services = await createServices();
    services.reminderScheduler.isFailing = true;
    await deleteHive(services, hive.id);
    await flushPromises();

    services.reminderScheduler.isFailing = false;
    await services.reminders.syncReminders();

    expect(await listPending(services)).toEqual([]);
  });
});

describe('a treatment reminder', () => {
  const treatments = [{ endDate: '2027-07-01', hasReminder: true }];
  const visit = buildQuickVisit(hive, parseLocalTime('2027-06-16'), { treatments });
  const treatmentReminder = ['Formic Pro ends today in Linden', parseLocalTime('2027-07-01 08:00')];

  test('survives a later inspection', async () => {
    const services = await createServices({ inspections: [visit] });

    await completeInspection(services, draft, null);

    expect(await listPending(services)).toEqual([treatmentReminder]);
  });

  test('is not scheduled for a draft', async () => {
    const services = await createServices({
      inspections: [buildDraft(hive, parseLocalTime('2027-06-16'), { treatments })],
    });

    expect(await listPending(services)).not.toContainEqual(treatmentReminder);
  });

  test.each([
    ['deleting its visit', (services) => deleteInspection(services, visit.id)],
    ['archiving the hive', (services) => archiveHive(services, hive.id, 'sold')],
    ['deleting the hive', (services) => deleteHive(services, hive.id)],
  ])('is cancelled by %s', async (_description, runOperation) => {
    const services = await createServices({ inspections: [visit] });

    await runOperation(services);

    expect(await listPending(services)).not.toContainEqual(treatmentReminder);
  });

  test('like the next check, does not return when the hive is restored', async () => {
    const services = await createServices({ inspections: [visit] });
    await archiveHive(services, hive.id, null);

    await restoreHive(services, hive.id, hive.name);
    await services.reminders.syncReminders();

    expect(await listPending(services)).toEqual([]);
  });
});

describe('with 250 hives due on consecutive days', () => {
  const hives = Array.from({ length: 250 }, (_, index) =>
    buildHive(`Hive ${index}`, { nextCheckAt: addCalendarDays('2027-06-18', index) }),
  );
  const listIds = (records) => records.map(({ id }) => id);

  test('only the soonest 60 are pending', async () => {
    const { reminderScheduler } = await createServices({ hives: [...hives].reverse() });

    expect(listIds(reminderScheduler.listPending())).toEqual(listIds(hives.slice(0, 60)));
  });

  test('the reminders beyond the limit do not count as alerts being off', async () => {
    const { reminders } = await createServices({ hives });

    expect(reminders.getAlertStatus().areAlertsOff).toBe(false);
  });

  test('a sync refills the pending list after some have fired', async () => {
    const { reminders, reminderScheduler } = await createServices({ hives });
    reminderScheduler.advanceClock(10 * DAY_MS);

    await reminders.syncReminders();

    expect(listIds(reminderScheduler.listPending())).toEqual(listIds(hives.slice(10, 70)));
  });

  test('a treatment reminder counts towards the same limit', async () => {
    const visit = buildQuickVisit(hives[0], parseLocalTime('2027-06-17'), {
      treatments: [{ durationDays: 5, hasReminder: true }],
    });

    const { reminderScheduler } = await createServices({ hives, inspections: [visit] });

    expect(new Set(listIds(reminderScheduler.listPending()))).toEqual(
      new Set(listIds([...hives.slice(0, 59), ...visit.treatments])),
    );
  });

  test('the device never holds more than 60 while a sooner one displaces the last', async () => {
    const services = await createServices({ hives });
    const pendingCounts = [];
    services.reminderScheduler.subscribeToChanges(() =>
      pendingCounts.push(services.reminderScheduler.listPending().length),
    );

    await moveNextCheck(services, hives[249].id, '2027-06-18');
    await flushPromises();

    expect(Math.max(...pendingCounts)).toBe(60);
  });
});
