import { toCalendarDate } from '../dates';
import { formatCount, formatDate, joinDetails } from '../formatting';
import type { CalendarDate, Timestamp } from '../types';

/** What this device knows about its backups. It is not part of a backup. */
export interface BackupStatus {
  lastSavedAt: Timestamp | null;
  lastSharedAt: Timestamp | null;
  /** Visits last changed up to this time are in a file that was saved, shared or restored. */
  backedUpUntil: Timestamp | null;
  promptDismissedAt: Timestamp | null;
  /** The private file that holds the logbook which the last restore replaced. */
  safetyCopyFileName: string | null;
  /** The `backedUpUntil` of that logbook, which an undo brings back with it. */
  safetyCopyBackedUpUntil: Timestamp | null;
}

export interface BackupSummary extends BackupStatus {
  /** The number of visits added or changed after `backedUpUntil`. */
  newVisitCount: number;
}

function formatDay(timestamp: Timestamp, today: CalendarDate): string {
  const date = toCalendarDate(new Date(timestamp));
  return date === today ? 'today' : formatDate(date, today);
}

export function describeBackupStatus(
  { lastSavedAt, lastSharedAt, newVisitCount }: BackupSummary,
  today: CalendarDate,
): { title: string; detail: string } {
  const saved = lastSavedAt === null ? null : `Last saved ${formatDay(lastSavedAt, today)}`;
  // A share may have been cancelled, so it never hides the last confirmed save.
  const isShareLatest = lastSharedAt !== null && lastSharedAt > (lastSavedAt ?? '');
  const shared = isShareLatest ? `Last shared ${formatDay(lastSharedAt, today)}` : null;
  const title = joinDetails([shared, saved]);
  const newVisits = `${formatCount(newVisitCount, 'visit')} ${title ? 'since' : 'to back up'}`;
  return { title: title || 'No backup saved yet', detail: newVisitCount === 0 ? '' : newVisits };
}
