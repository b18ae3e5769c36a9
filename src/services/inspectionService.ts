import { createId } from './ids';
import type { ServiceContext } from './serviceContext';
import type { SqlExecutor } from '../db/database';
import { isLatestInspection } from '../db/historyRepository';
import { getHive, updateHive } from '../db/hiveRepository';
import {
  deleteInspectionRow,
  findInspectionStatus,
  getInspection,
  insertInspections,
  updateInspection,
} from '../db/inspectionRepository';
import { toCalendarDate } from '../domain/dates';
import { toCompleteInspection } from '../domain/inspection';
import { calculateNextCheck } from '../domain/nextCheck';
import { hasFutureEndDate } from '../domain/treatment';
import type { Inspection, ReminderDays } from '../domain/types';

/** Permission is requested only by a save that asks for a reminder. */
function startReminderSync(
  { reminders, getCurrentTime }: ServiceContext,
  visit: Inspection,
  hasChosenNextCheck = false,
): void {
  const today = toCalendarDate(getCurrentTime());
  const needsPermission =
    hasChosenNextCheck ||
    visit.treatments.some(
      (treatment) => treatment.hasReminder && hasFutureEndDate(treatment, today),
    );
  void (needsPermission ? reminders.requestPermissionAndSync() : reminders.syncReminders());
}

async function setNextCheckIfLatest(sql: SqlExecutor, inspection: Inspection): Promise<void> {
  if (!(await isLatestInspection(sql, inspection))) return;
  await updateHive(sql, inspection.hiveId, {
    nextCheckAt: calculateNextCheck(inspection),
    isNextCheckManual: false,
  });
}

/** Saves the inspection and the next check together. A repeated call changes nothing. */
export async function completeInspection(
  context: ServiceContext,
  draft: Inspection,
  reminderDays: ReminderDays | null,
): Promise<void> {
  const inspection = toCompleteInspection({ ...draft, reminderDays }, context.getCurrentTime());
  await context.database.runInTransaction(async (sql) => {
    const status = await findInspectionStatus(sql, inspection.id);
    if (status === 'complete') return;
    // No row exists when every autosave has failed.
    if (status === null) await insertInspections(sql, [inspection]);
    else await updateInspection(sql, inspection);
    await setNextCheckIfLatest(sql, inspection);
  });
  startReminderSync(context, inspection, reminderDays !== null);
}

/** Saves the changes to a complete inspection or quick visit. */
export async function editInspection(
  context: ServiceContext,
  editedInspection: Inspection,
): Promise<void> {
  const inspection = toCompleteInspection(editedInspection, context.getCurrentTime());
  await context.database.runInTransaction(async (sql) => {
    const savedInspection = await getInspection(sql, inspection.id);
    const hive = await getHive(sql, inspection.hiveId);
    await updateInspection(sql, inspection);
    const movesNextCheck =
      inspection.inspectedOn !== savedInspection.inspectedOn &&
      inspection.reminderDays !== null &&
      hive.status === 'active' &&
      !hive.isNextCheckManual;
    if (movesNextCheck) await setNextCheckIfLatest(sql, inspection);
  });
  startReminderSync(context, inspection);
}

function copyVisitToHive(visit: Inspection, hiveId: string): Inspection {
  const inspectionId = createId();
  return {
    ...visit,
    id: inspectionId,
    hiveId,
    feedings: visit.feedings.map((feeding) => ({ ...feeding, id: createId(), inspectionId })),
    treatments: visit.treatments.map((treatment) => ({
      ...treatment,
      id: createId(),
      inspectionId,
    })),
  };
}

/** Saves one copy of `template` per hive, all or none. */
export async function saveQuickVisit(
  context: ServiceContext,
  template: Inspection,
  hiveIds: readonly string[],
): Promise<void> {
  const visit = toCompleteInspection(template, context.getCurrentTime());
  const visits = hiveIds.map((hiveId) => copyVisitToHive(visit, hiveId));
  await context.database.runInTransaction((sql) => insertInspections(sql, visits));
  startReminderSync(context, visit);
}

/** Leaves the hive's next check unchanged. */
export async function deleteInspection(
  { database, reminders }: ServiceContext,
  inspectionId: string,
): Promise<void> {
  await database.runInTransaction((sql) => deleteInspectionRow(sql, inspectionId, 'complete'));
  void reminders.syncReminders();
}
