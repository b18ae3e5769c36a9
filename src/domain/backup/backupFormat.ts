import { mapInBatches, type ProgressListener } from '../progress';
import type { Inspection, Logbook, Timestamp } from '../types';

export const BACKUP_FORMAT = 'broodbook-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

export interface Backup {
  createdAt: Timestamp;
  logbook: Logbook;
}

export interface LogbookCounts {
  hiveCount: number;
  visitCount: number;
  treatmentCount: number;
}

/** Drafts are in a backup, but are not counted as visits. */
export function countLogbook({ hives, inspections }: Logbook): LogbookCounts {
  const visits = inspections.filter(({ status }) => status === 'complete');
  return {
    hiveCount: hives.length,
    visitCount: visits.length,
    treatmentCount: visits.reduce((total, { treatments }) => total + treatments.length, 0),
  };
}

/** Feedings and treatments are nested in their inspection, so they do not repeat its id. */
function serializeInspection(inspection: Inspection): string {
  const omitParentId = (child: object): object => ({ ...child, inspectionId: undefined });
  return JSON.stringify({
    ...inspection,
    feedings: inspection.feedings.map(omitParentId),
    treatments: inspection.treatments.map(omitParentId),
  });
}

function joinRecords(records: readonly string[]): string {
  return `[\n${records.join(',\n')}\n]`;
}

/** Writes one record per line: compact, and still readable in a text editor. */
export async function serializeBackup(
  { createdAt, logbook }: Backup,
  onProgress?: ProgressListener,
): Promise<string> {
  const members = {
    format: JSON.stringify(BACKUP_FORMAT),
    version: JSON.stringify(BACKUP_VERSION),
    createdAt: JSON.stringify(createdAt),
    settings: JSON.stringify(logbook.settings),
    yards: joinRecords(logbook.yards.map((yard) => JSON.stringify(yard))),
    hives: joinRecords(logbook.hives.map((hive) => JSON.stringify(hive))),
    inspections: joinRecords(
      await mapInBatches(logbook.inspections, serializeInspection, onProgress),
    ),
  };
  const lines = Object.entries(members).map(([key, json]) => `"${key}": ${json}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}
