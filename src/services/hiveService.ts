import { createId } from './ids';
import type { ServiceContext } from './serviceContext';
import type { SqlExecutor } from '../db/database';
import { deleteHiveRow, insertHives, updateHive } from '../db/hiveRepository';
import { disableTreatmentReminders } from '../db/treatmentRepository';
import {
  deleteEmptyYards,
  findYardByName,
  insertYards,
  updateYardName,
} from '../db/yardRepository';
import { toCalendarDate } from '../domain/dates';
import type { HiveInput } from '../domain/hiveInput';
import { createNameKey } from '../domain/text';
import type { ArchiveReason, CalendarDate, HiveRecord } from '../domain/types';

async function findOrCreateYardId(sql: SqlExecutor, name: string): Promise<string> {
  const existingYard = await findYardByName(sql, name);
  if (existingYard) return existingYard.id;
  const id = createId();
  await insertYards(sql, [{ id, name: name.trim() }]);
  return id;
}

async function resolveHiveInput(
  sql: SqlExecutor,
  { name, note, yardName, queenYear }: HiveInput,
): Promise<Pick<HiveRecord, 'name' | 'note' | 'yardId' | 'queenYear'>> {
  return {
    name: name.trim(),
    note: note.trim() || null,
    yardId: createNameKey(yardName) === '' ? null : await findOrCreateYardId(sql, yardName),
    queenYear,
  };
}

/** Resolves to the id of the new hive. */
export function addHive(
  { database, getCurrentTime }: ServiceContext,
  input: HiveInput,
): Promise<string> {
  return database.runInTransaction(async (sql) => {
    const hive: HiveRecord = {
      ...(await resolveHiveInput(sql, input)),
      id: createId(),
      status: 'active',
      createdAt: getCurrentTime().toISOString(),
      nextCheckAt: null,
      isNextCheckManual: false,
      archivedOn: null,
      archiveReason: null,
    };
    await insertHives(sql, [hive]);
    return hive.id;
  });
}

export async function editHive(
  { database, reminders }: ServiceContext,
  hiveId: string,
  input: HiveInput,
): Promise<void> {
  await database.runInTransaction(async (sql) => {
    await updateHive(sql, hiveId, await resolveHiveInput(sql, input));
    await deleteEmptyYards(sql);
  });
  void reminders.syncReminders();
}

export async function archiveHive(
  { database, reminders, getCurrentTime }: ServiceContext,
  hiveId: string,
  archiveReason: ArchiveReason | null,
): Promise<void> {
  await database.runInTransaction(async (sql) => {
    await updateHive(sql, hiveId, {
      status: 'archived',
      archivedOn: toCalendarDate(getCurrentTime()),
      archiveReason,
      nextCheckAt: null,
      isNextCheckManual: true,
    });
    await disableTreatmentReminders(sql, hiveId);
  });
  void reminders.syncReminders();
}

/** `name` differs from the archived name when an active hive has taken that one. */
export function restoreHive(
  { database }: ServiceContext,
  hiveId: string,
  name: string,
): Promise<void> {
  return database.runInTransaction((sql) =>
    updateHive(sql, hiveId, {
      name: name.trim(),
      status: 'active',
      archivedOn: null,
      archiveReason: null,
    }),
  );
}

export async function deleteHive(
  { database, reminders }: ServiceContext,
  hiveId: string,
): Promise<void> {
  await database.runInTransaction(async (sql) => {
    await deleteHiveRow(sql, hiveId);
    await deleteEmptyYards(sql);
  });
  void reminders.syncReminders();
}

/** A null `nextCheckAt` clears the next check. */
export async function moveNextCheck(
  { database, reminders }: ServiceContext,
  hiveId: string,
  nextCheckAt: CalendarDate | null,
): Promise<void> {
  await database.runInTransaction((sql) =>
    updateHive(sql, hiveId, { nextCheckAt, isNextCheckManual: true }),
  );
  void (nextCheckAt === null ? reminders.syncReminders() : reminders.requestPermissionAndSync());
}

export function renameYard(
  { database }: ServiceContext,
  yardId: string,
  name: string,
): Promise<void> {
  return database.runInTransaction((sql) => updateYardName(sql, yardId, name.trim()));
}
