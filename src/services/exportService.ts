import type { PrintDocument, TextFile } from './fileAccess';
import { createFileName } from './fileNames';
import type { ServiceContext } from './serviceContext';
import { getHive } from '../db/hiveRepository';
import { readLogbook } from '../db/logbookRepository';
import {
  listTreatmentEntries,
  listVisitsInYear,
  type TreatmentFilter,
} from '../db/reportRepository';
import { getSettings } from '../db/settingsRepository';
import { toCalendarDate } from '../domain/dates';
import { renderHiveReport } from '../domain/exports/hiveReport';
import {
  createTreatmentCsv,
  renderTreatmentRecord,
  type TreatmentEntry,
  type TreatmentScope,
} from '../domain/exports/treatmentRecord';
import { createVisitCsv } from '../domain/exports/visitCsv';
import { scaleProgress, type ProgressListener } from '../domain/progress';

export async function exportVisitCsv(
  { database, getCurrentTime }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  const logbook = await database.runQuery((sql) =>
    readLogbook(sql, scaleProgress(onProgress, 0, 0.6)),
  );
  const text = await createVisitCsv(logbook, scaleProgress(onProgress, 0.6, 1));
  return { name: createFileName('visits', 'csv', getCurrentTime()), mimeType: 'text/csv', text };
}

/** A null `year` covers all time. */
export async function exportHiveReport(
  { database, getCurrentTime }: ServiceContext,
  hiveId: string,
  year: number | null,
): Promise<PrintDocument> {
  const now = getCurrentTime();
  const [hive, visits, settings] = await database.runQuery((sql) =>
    Promise.all([getHive(sql, hiveId), listVisitsInYear(sql, hiveId, year), getSettings(sql)]),
  );
  return {
    name: createFileName(`hive ${hive.name}`, 'pdf', now),
    html: renderHiveReport({ hive, visits, year, settings, today: toCalendarDate(now) }),
  };
}

async function listEntriesOldestFirst(
  { database }: ServiceContext,
  filter: TreatmentFilter,
): Promise<TreatmentEntry[]> {
  const entries = await database.runQuery((sql) => listTreatmentEntries(sql, filter));
  return entries.reverse();
}

export async function exportTreatmentCsv(
  context: ServiceContext,
  filter: TreatmentFilter,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  const text = await createTreatmentCsv(await listEntriesOldestFirst(context, filter), onProgress);
  return {
    name: createFileName('treatments', 'csv', context.getCurrentTime()),
    mimeType: 'text/csv',
    text,
  };
}

export async function exportTreatmentReport(
  context: ServiceContext,
  filter: TreatmentFilter,
  scope: TreatmentScope,
): Promise<PrintDocument> {
  const now = context.getCurrentTime();
  const entries = await listEntriesOldestFirst(context, filter);
  return {
    name: createFileName('treatments', 'pdf', now),
    html: renderTreatmentRecord(entries, scope, toCalendarDate(now)),
  };
}
