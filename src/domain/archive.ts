import { formatDate, joinDetails } from './formatting';
import { ARCHIVE_REASON_LABELS } from './labels';
import type { CalendarDate, HiveRecord } from './types';

export function describeArchiving(
  { archiveReason, archivedOn }: Pick<HiveRecord, 'archiveReason' | 'archivedOn'>,
  today: CalendarDate | null,
): string {
  return joinDetails([
    archiveReason && ARCHIVE_REASON_LABELS[archiveReason],
    archivedOn && formatDate(archivedOn, today),
  ]);
}
