import * as v from 'valibot';

import type { FieldErrors } from '../fieldErrors';
import { INSPECTION_FIELD_LABELS, SCREEN_TITLES, TREATMENT_FIELD_LABELS } from '../labels';
import { BackupError } from './backupError';
import { INVALID_VALUE, MISSING_VALUE } from './recordRules';

const FIELD_LABELS: Partial<Record<string, string>> = {
  ...INSPECTION_FIELD_LABELS,
  ...TREATMENT_FIELD_LABELS,
  name: 'Name',
  note: 'Note',
  nextCheckAt: SCREEN_TITLES.nextCheck,
  inspectedOn: 'Date',
  amount: 'Feeding amount',
};

/** Keeps a damaged value from filling the screen when it is quoted in a message. */
const MAX_QUOTED_LENGTH = 60;

/** Reads a text field of a record that has not been validated, to name the record in a message. */
export function readRawText(rawRecord: unknown, field: string): string {
  const value: unknown = Reflect.get(Object(rawRecord) as object, field);
  return typeof value === 'string' && value.trim() !== ''
    ? value.slice(0, MAX_QUOTED_LENGTH)
    : '(unknown)';
}

export function createFieldError(recordName: string, field: string, message: string): BackupError {
  return new BackupError(
    'invalidRecord',
    `${recordName}, ${FIELD_LABELS[field] ?? field}: ${message}`,
  );
}

/** Returns the typed record, or throws a `BackupError` that names it and its first invalid field. */
export function parseRecord<Entity>(
  rawRecord: unknown,
  recordName: string,
  schema: v.GenericSchema<unknown, Entity>,
  validateRecord: (record: Entity) => FieldErrors<string>[] = () => [],
): Entity {
  const result = v.safeParse(schema, rawRecord, { abortEarly: true });
  if (!result.success) {
    const [{ path = [], input }] = result.issues;
    const field = path
      .map(({ key }) => key)
      .filter((key) => typeof key === 'string')
      .at(-1);
    throw createFieldError(
      recordName,
      field ?? 'record',
      input === undefined || input === null ? MISSING_VALUE : INVALID_VALUE,
    );
  }
  for (const errors of validateRecord(result.output)) {
    for (const [field, message] of Object.entries(errors)) {
      if (message !== undefined) throw createFieldError(recordName, field, message);
    }
  }
  return result.output;
}
