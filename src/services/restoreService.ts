import type { AppDependencies } from './appDependencies';
import { createBackupFile } from './backupService';
import type { FileAccess } from './fileAccess';
import { createId } from './ids';
import type { ServiceContext } from './serviceContext';
import { getBackupSummary, updateBackupStatus } from '../db/backupRepository';
import { initializeDatabase } from '../db/initializeDatabase';
import { replaceLogbook } from '../db/logbookRepository';
import { BackupError } from '../domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES, type Backup } from '../domain/backup/backupFormat';
import { parseBackup } from '../domain/backup/parseBackup';
import { scaleProgress, type ProgressListener } from '../domain/progress';

export type RestoreSource = 'file' | 'safetyCopy';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Resolves to null when the user cancels. Rejects with a `BackupError` for an unusable file. */
export async function pickBackup(
  fileAccess: FileAccess,
  onProgress?: ProgressListener,
): Promise<Backup | null> {
  const file = await fileAccess.pickFile();
  if (!file) return null;
  try {
    if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE)
      throw new BackupError('tooLarge');
    const text = await file.readText().catch(() => {
      throw new BackupError('unreadable');
    });
    return parseBackup(text, onProgress);
  } finally {
    file.deleteCopy?.();
  }
}

export async function readSafetyCopy(
  { database, fileAccess }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { safetyCopyFileName } = await database.runQuery(getBackupSummary);
  if (safetyCopyFileName === null)
    throw new Error('safetyCopyFileName is null: no restore has run');
  return parseBackup(await fileAccess.readPrivateFile(safetyCopyFileName), onProgress);
}

/**
 * Replaces the logbook, and keeps the replaced one as the safety copy. The copy goes to a new
 * file whose name commits with the restore, so a failure leaves the previous copy usable too.
 */
export async function restoreBackup(
  context: ServiceContext,
  { logbook, createdAt }: Backup,
  source: RestoreSource,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, fileAccess, reminders } = context;
  const { file } = await createBackupFile(context, scaleProgress(onProgress, 0, 0.35));
  const previousStatus = await database.runQuery(getBackupSummary);
  const safetyCopyFileName = `safety-copy-${createId()}.json`;
  let unusedFileName: string | null = safetyCopyFileName;
  try {
    await fileAccess.writePrivateFile(safetyCopyFileName, file.text);
    await database.runInTransaction(async (sql) => {
      await replaceLogbook(sql, logbook, scaleProgress(onProgress, 0.35, 1));
      await updateBackupStatus(sql, {
        safetyCopyFileName,
        backedUpUntil: source === 'file' ? createdAt : previousStatus.safetyCopyBackedUpUntil,
        safetyCopyBackedUpUntil: previousStatus.backedUpUntil,
        promptDismissedAt: null,
      });
    });
    unusedFileName = previousStatus.safetyCopyFileName;
  } finally {
    // A leftover file only wastes space, and must not change the outcome of the restore.
    if (unusedFileName !== null)
      await fileAccess.deletePrivateFile(unusedFileName).catch(() => undefined);
  }
  void reminders.syncReminders();
}

async function writeNewDatabase(
  openDatabase: AppDependencies['openDatabase'],
  { logbook, createdAt }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const database = await initializeDatabase(await openDatabase());
  try {
    await database.runInTransaction(async (sql) => {
      await replaceLogbook(sql, logbook, onProgress);
      await updateBackupStatus(sql, { backedUpUntil: createdAt });
    });
  } finally {
    await database.close();
  }
}

/** Keeps the damaged file under another name, and moves it back if the restore fails. */
export async function replaceDamagedDatabase(
  { openDatabase, fileAccess }: Pick<AppDependencies, 'openDatabase' | 'fileAccess'>,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const undoQuarantine = await fileAccess.quarantineDatabase();
  try {
    await writeNewDatabase(openDatabase, backup, onProgress);
  } catch (error) {
    await undoQuarantine();
    throw error;
  }
}
