import type { TextFile } from './fileAccess';
import { createFileName } from './fileNames';
import type { ServiceContext } from './serviceContext';
import { updateBackupStatus } from '../db/backupRepository';
import { readLogbook } from '../db/logbookRepository';
import { serializeBackup } from '../domain/backup/backupFormat';
import { scaleProgress, type ProgressListener } from '../domain/progress';
import type { Timestamp } from '../domain/types';

export async function createBackupFile(
  { database, getCurrentTime }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<{ file: TextFile; createdAt: Timestamp }> {
  const now = getCurrentTime();
  const createdAt = now.toISOString();
  const logbook = await database.runQuery((sql) =>
    readLogbook(sql, scaleProgress(onProgress, 0, 0.75)),
  );
  const text = await serializeBackup({ createdAt, logbook }, scaleProgress(onProgress, 0.75, 1));
  return {
    file: { name: createFileName('backup', 'json', now), mimeType: 'application/json', text },
    createdAt,
  };
}

export async function saveBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<'saved' | 'cancelled'> {
  const { file, createdAt } = await createBackupFile(context, onProgress);
  const outcome = await context.fileAccess.saveFile(file);
  if (outcome === 'saved') {
    await context.database.runInTransaction((sql) =>
      updateBackupStatus(sql, { lastSavedAt: createdAt, backedUpUntil: createdAt }),
    );
  }
  return outcome;
}

export async function shareBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const { file, createdAt } = await createBackupFile(context, onProgress);
  await context.fileAccess.shareFile(file);
  await context.database.runInTransaction((sql) =>
    updateBackupStatus(sql, { lastSharedAt: createdAt, backedUpUntil: createdAt }),
  );
}

export function dismissBackupPrompt({ database, getCurrentTime }: ServiceContext): Promise<void> {
  return database.runInTransaction((sql) =>
    updateBackupStatus(sql, { promptDismissedAt: getCurrentTime().toISOString() }),
  );
}
