import type { SqlExecutor } from './database';
import { getRequiredRow, updateRow, type Table } from './statements';
import { IS_SAVED_TREATMENT } from './treatmentRepository';
import type { LogbookCounts } from '../domain/backup/backupFormat';
import type { BackupStatus, BackupSummary } from '../domain/backup/backupStatus';

const STATUS_ROW_ID = 1;
const PROMPT_VISIT_COUNT = 20;

const BACKUP_STATUS: Table<keyof BackupStatus> = {
  name: 'backupStatus',
  columns: [
    'lastSavedAt',
    'lastSharedAt',
    'backedUpUntil',
    'promptDismissedAt',
    'safetyCopyFileName',
    'safetyCopyBackedUpUntil',
  ],
};

export function getBackupSummary(sql: SqlExecutor): Promise<BackupSummary> {
  return getRequiredRow(
    sql,
    `SELECT ${BACKUP_STATUS.columns.join(',')},
       (SELECT count(*) FROM inspections
        WHERE status = 'complete' AND updatedAt > ifnull(backedUpUntil, '')) AS newVisitCount
     FROM backupStatus`,
  );
}

export function updateBackupStatus(
  sql: SqlExecutor,
  changes: Partial<BackupStatus>,
): Promise<void> {
  return updateRow(sql, BACKUP_STATUS, STATUS_ROW_ID, changes);
}

/** A dismissed prompt returns only after as many visits again. */
export async function shouldPromptForBackup(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM inspections
     WHERE status = 'complete' AND updatedAt > (
       SELECT max(ifnull(backedUpUntil, ''), ifnull(promptDismissedAt, '')) FROM backupStatus
     )
     LIMIT ?`,
    [PROMPT_VISIT_COUNT],
  );
  return rows.length === PROMPT_VISIT_COUNT;
}

export function countStoredRecords(sql: SqlExecutor): Promise<LogbookCounts> {
  return getRequiredRow(
    sql,
    `SELECT (SELECT count(*) FROM hives) AS hiveCount,
       (SELECT count(*) FROM inspections WHERE status = 'complete') AS visitCount,
       (SELECT count(*) FROM treatments WHERE ${IS_SAVED_TREATMENT}) AS treatmentCount`,
  );
}
