import { subHours } from 'date-fns/subHours';

import { createId } from './ids';
import type { ServiceContext } from './serviceContext';
import type { SqlExecutor } from '../db/database';
import { findYardWeather } from '../db/historyRepository';
import {
  deleteInspectionRow,
  findInspectionStatus,
  insertInspections,
  updateInspection,
} from '../db/inspectionRepository';
import { createInspection, prefillWeather, setInspectedAt } from '../domain/inspection';
import type { HiveRecord, Inspection } from '../domain/types';

const WEATHER_REUSE_HOURS = 3;

type DraftWriter = (draft: Inspection) => Promise<void>;

/** Builds an empty inspection with the yard's recent weather. It is stored at its first change. */
export async function prepareDraft(
  sql: SqlExecutor,
  hive: HiveRecord,
  now: Date,
): Promise<Inspection> {
  const draft = createInspection({ id: createId(), hiveId: hive.id, kind: 'full' }, now);
  const weather = await findYardWeather(sql, hive.yardId, {
    start: subHours(now, WEATHER_REUSE_HOURS).toISOString(),
    end: now.toISOString(),
  });
  return weather ? prefillWeather(draft, weather) : draft;
}

/**
 * Returns the autosave function for one draft. Each call writes the whole draft, in call order, so
 * a successful call makes up for any failed one before it. The draft is inserted at most once:
 * a late call neither revives it after a discard nor alters it after completion.
 */
export function createDraftWriter(
  { database, getCurrentTime }: ServiceContext,
  options: { isStored: boolean },
): DraftWriter {
  let { isStored } = options;
  return async (draft) => {
    const stampedDraft = { ...draft, updatedAt: getCurrentTime().toISOString() };
    await database.runInTransaction(async (sql) => {
      const status = await findInspectionStatus(sql, draft.id);
      if (status === 'draft') await updateInspection(sql, stampedDraft);
      else if (status === null && !isStored) await insertInspections(sql, [stampedDraft]);
    });
    isStored = true;
  };
}

export function discardDraft({ database }: ServiceContext, draftId: string): Promise<void> {
  return database.runInTransaction((sql) => deleteInspectionRow(sql, draftId, 'draft'));
}

export function moveDraftToNow(context: ServiceContext, draft: Inspection): Promise<void> {
  const writeDraft = createDraftWriter(context, { isStored: true });
  const now = context.getCurrentTime();
  return writeDraft(setInspectedAt(draft, now, now));
}
