import type { SqlExecutor } from './database';
import { insertHives, listHiveRecords } from './hiveRepository';
import { insertInspections, selectInspections } from './inspectionRepository';
import { getSettings, updateSettings } from './settingsRepository';
import { getRequiredRow } from './statements';
import { insertYards, listYards } from './yardRepository';
import type { ProgressListener } from '../domain/progress';
import type { Inspection, Logbook } from '../domain/types';

const INSPECTIONS_PER_BATCH = 1000;

async function readAllInspections(
  sql: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<Inspection[]> {
  const { rowCount } = await getRequiredRow<{ rowCount: number }>(
    sql,
    'SELECT count(*) AS rowCount FROM inspections',
  );
  const inspections: Inspection[] = [];
  for (let offset = 0; offset < rowCount; offset += INSPECTIONS_PER_BATCH) {
    const batch = await selectInspections(
      sql,
      'WHERE rowid > ifnull((SELECT rowid FROM inspections WHERE id = ?), 0) ORDER BY rowid LIMIT ?',
      [inspections.at(-1)?.id ?? null, INSPECTIONS_PER_BATCH],
    );
    inspections.push(...batch);
    onProgress?.(inspections.length / rowCount);
  }
  return inspections;
}

/** Hives and inspections are in the order of entry, which `replaceLogbook` preserves. */
export async function readLogbook(
  sql: SqlExecutor,
  onProgress?: ProgressListener,
): Promise<Logbook> {
  return {
    settings: await getSettings(sql),
    yards: await listYards(sql),
    hives: await listHiveRecords(sql),
    inspections: await readAllInspections(sql, onProgress),
  };
}

/** Leaves device state alone, so that the next sync cancels the replaced hives' notifications. */
export async function replaceLogbook(
  sql: SqlExecutor,
  logbook: Logbook,
  onProgress?: ProgressListener,
): Promise<void> {
  await sql.execAsync(
    'DELETE FROM feedings; DELETE FROM treatments; DELETE FROM inspections; DELETE FROM hives; DELETE FROM yards;',
  );
  await updateSettings(sql, logbook.settings);
  await insertYards(sql, logbook.yards);
  await insertHives(sql, logbook.hives);
  const { inspections } = logbook;
  for (let offset = 0; offset < inspections.length; offset += INSPECTIONS_PER_BATCH) {
    const batch = inspections.slice(offset, offset + INSPECTIONS_PER_BATCH);
    await insertInspections(sql, batch);
    onProgress?.((offset + batch.length) / inspections.length);
  }
}
