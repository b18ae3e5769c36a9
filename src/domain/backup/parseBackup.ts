import * as v from 'valibot';

import { isBroodbookCsv } from '../exports/csv';
import { mapInBatches, type ProgressListener } from '../progress';
import { createNameKey, validateName } from '../text';
import type { HiveRecord, Inspection, Yard } from '../types';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFormat';
import { fileSchema, headerSchema, hiveSchema, inspectionSchema, yardSchema } from './backupSchema';
import { createFieldError, parseRecord, readRawText } from './parseRecord';
import { validateHiveRecord, validateInspectionRecord } from './recordRules';

/** What the records parsed so far have declared. */
interface RecordIndex {
  ids: Set<string>;
  nameKeys: Set<string>;
  yardIds: Set<string>;
  hiveNames: Map<string, string>;
  hiveIdsWithDraft: Set<string>;
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new BackupError('empty');
  try {
    return JSON.parse(trimmedText);
  } catch {
    if (trimmedText.startsWith('{')) throw new BackupError('truncated');
    throw new BackupError(isBroodbookCsv(trimmedText) ? 'spreadsheet' : 'foreign');
  }
}

function registerIds(
  index: RecordIndex,
  records: readonly { id: string }[],
  recordName: string,
): void {
  for (const { id } of records) {
    if (index.ids.has(id))
      throw new BackupError('duplicateId', `${recordName}: its id is used by another record.`);
    index.ids.add(id);
  }
}

function registerName(
  index: RecordIndex,
  subject: 'yard' | 'active hive',
  name: string,
  recordName: string,
): void {
  const nameKey = `${subject}:${createNameKey(name)}`;
  if (index.nameKeys.has(nameKey))
    throw createFieldError(recordName, 'name', `Another ${subject} has the same name.`);
  index.nameKeys.add(nameKey);
}

function parseYard(rawYard: unknown, index: RecordIndex): Yard {
  const recordName = `Yard “${readRawText(rawYard, 'name')}”`;
  const yard = parseRecord(rawYard, recordName, yardSchema, ({ name }) => [
    { name: validateName(name, 'yard') },
  ]);
  registerIds(index, [yard], recordName);
  registerName(index, 'yard', yard.name, recordName);
  index.yardIds.add(yard.id);
  return yard;
}

function parseHive(rawHive: unknown, index: RecordIndex): HiveRecord {
  const recordName = `Hive “${readRawText(rawHive, 'name')}”`;
  const hive = parseRecord(rawHive, recordName, hiveSchema, validateHiveRecord);
  registerIds(index, [hive], recordName);
  if (hive.status === 'active') registerName(index, 'active hive', hive.name, recordName);
  if (hive.yardId !== null && !index.yardIds.has(hive.yardId)) {
    throw new BackupError('missingParent', `${recordName}: its yard isn't in the file.`);
  }
  index.hiveNames.set(hive.id, hive.name);
  return hive;
}

function parseInspection(rawInspection: unknown, index: RecordIndex): Inspection {
  const hiveName = index.hiveNames.get(readRawText(rawInspection, 'hiveId'));
  const date = readRawText(rawInspection, 'inspectedOn');
  const recordName =
    hiveName === undefined ? `Visit on ${date}` : `Hive “${hiveName}”, visit on ${date}`;
  const inspection = parseRecord<Inspection>(
    rawInspection,
    recordName,
    inspectionSchema,
    validateInspectionRecord,
  );
  registerIds(index, [inspection, ...inspection.feedings, ...inspection.treatments], recordName);
  if (hiveName === undefined)
    throw new BackupError('missingParent', `${recordName}: its hive isn't in the file.`);
  if (inspection.status === 'draft') {
    if (index.hiveIdsWithDraft.has(inspection.hiveId)) {
      throw createFieldError(
        recordName,
        'status',
        'The hive already has an unfinished inspection.',
      );
    }
    index.hiveIdsWithDraft.add(inspection.hiveId);
  }
  return inspection;
}

/** Validates the whole file, and rejects with a `BackupError` at the first problem. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = parseJson(text);
  if (!v.is(headerSchema, json) || json.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION)
    throw new BackupError('newerVersion');

  const file = parseRecord(json, 'The backup', fileSchema);
  const index: RecordIndex = {
    ids: new Set(),
    nameKeys: new Set(),
    yardIds: new Set(),
    hiveNames: new Map(),
    hiveIdsWithDraft: new Set(),
  };
  const yards = file.yards.map((rawYard) => parseYard(rawYard, index));
  const hives = file.hives.map((rawHive) => parseHive(rawHive, index));
  const inspections = await mapInBatches(
    file.inspections,
    (rawInspection) => parseInspection(rawInspection, index),
    onProgress,
  );
  return {
    createdAt: file.createdAt,
    logbook: { settings: file.settings, yards, hives, inspections },
  };
}
