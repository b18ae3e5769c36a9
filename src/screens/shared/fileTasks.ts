import { SAVE_ERROR_MESSAGE } from '../../components/Banner';
import type { ProgressListener } from '../../domain/progress';
import type { FileTask } from '../../hooks/useFileTask';

type Subject = 'Backup' | 'Spreadsheet' | 'PDF';

export const NOTHING_CHANGED = 'Your logbook is unchanged.';

export function createSaveTask(
  subject: Subject,
  saveFile: (onProgress: ProgressListener) => Promise<'saved' | 'cancelled'>,
): FileTask {
  return {
    progressLabel: `${subject} in progress`,
    run: async (onProgress) =>
      (await saveFile(onProgress)) === 'saved' ? `${subject} saved` : null,
    describeFailure: () => ({
      title: SAVE_ERROR_MESSAGE,
      detail: `Try again, or choose another folder. ${NOTHING_CHANGED}`,
    }),
  };
}

/** Confirms nothing, because the system does not report whether a share or print was completed. */
export function createShareTask(
  subject: Subject,
  sendFile: (onProgress: ProgressListener) => Promise<void>,
): FileTask {
  return {
    progressLabel: `${subject} in progress`,
    run: (onProgress) => sendFile(onProgress).then(() => null),
    describeFailure: () => ({
      title: "Couldn't prepare the file",
      detail: `Storage may be full. ${NOTHING_CHANGED}`,
    }),
  };
}
