import { MAX_BACKUP_MEGABYTES } from './backupFormat';

const WRONG_FILE_DETAIL = 'Choose the .json file made by Save backup.';

const PROBLEM_MESSAGES = {
  tooLarge: {
    title: 'This file is too large',
    detail: `A Broodbook backup is at most ${MAX_BACKUP_MEGABYTES} MB.`,
  },
  unreadable: {
    title: "Couldn't read this file",
    detail: 'A backup is a .json file saved as UTF-8 text. Try the original file.',
  },
  empty: { title: 'This file is empty', detail: 'Copy or download the backup again.' },
  truncated: {
    title: 'This backup is cut short or damaged',
    detail: 'Copy or download it again, or choose another backup.',
  },
  spreadsheet: {
    title: 'This is a spreadsheet, not a backup',
    detail: WRONG_FILE_DETAIL,
  },
  foreign: {
    title: "This isn't a Broodbook backup",
    detail: WRONG_FILE_DETAIL,
  },
  newerVersion: {
    title: 'This backup is from a newer Broodbook',
    detail: 'Update the app, then try again.',
  },
  invalidRecord: { title: 'This backup has an invalid record' },
  duplicateId: { title: 'This backup lists a record twice' },
  missingParent: { title: 'This backup is missing a record' },
} satisfies Record<string, { title: string; detail?: string }>;

type BackupProblem = keyof typeof PROBLEM_MESSAGES;

/** A file was refused before anything was written. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly problem: BackupProblem;
  readonly userMessage: { title: string; detail?: string };

  /** `recordDetail` tells the user which record is at fault. */
  constructor(problem: BackupProblem, recordDetail?: string) {
    super(`Backup file refused with problem ${problem}`);
    this.problem = problem;
    this.userMessage = { detail: recordDetail, ...PROBLEM_MESSAGES[problem] };
  }
}
