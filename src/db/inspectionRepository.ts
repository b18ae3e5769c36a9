import type { SqlExecutor, SqlValue } from './database';
import {
  createPlaceholders,
  findRow,
  insertRows,
  updateRow,
  type Row,
  type Table,
} from './statements';
import { toTreatment } from './treatmentRepository';
import { groupItems } from '../domain/collections';
import { PREFILLED_FIELDS, type Feeding, type Inspection, type Treatment } from '../domain/types';

interface InspectionRow extends Omit<Inspection, 'feedings' | 'treatments' | 'prefilledFields'> {
  prefilledFields: string;
}

const INSPECTIONS: Table<keyof InspectionRow> = {
  name: 'inspections',
  columns: [
    'id',
    'hiveId',
    'kind',
    'status',
    'inspectedAt',
    'inspectedOn',
    'queenStatus',
    'queenCells',
    'broodPattern',
    'broodFrames',
    'honeyFrames',
    'pollenLevel',
    'strength',
    'beeFrames',
    'varroaMethod',
    'mitesCounted',
    'sampleSize',
    'temperament',
    'weatherCondition',
    'temperatureC',
    'wind',
    'harvestKg',
    'notes',
    'reminderDays',
    'updatedAt',
    'stepIndex',
    'prefilledFields',
  ],
};

const FEEDINGS: Table<keyof Feeding> = {
  name: 'feedings',
  columns: ['id', 'inspectionId', 'type', 'amount', 'unit'],
};

const TREATMENTS: Table<keyof Treatment> = {
  name: 'treatments',
  columns: [
    'id',
    'inspectionId',
    'product',
    'dose',
    'startDate',
    'endDate',
    'batchNumber',
    'supplier',
    'withdrawalDays',
    'hasReminder',
  ],
};

function toInspectionRow(inspection: Inspection): InspectionRow {
  return { ...inspection, prefilledFields: inspection.prefilledFields.join(',') };
}

/**
 * Reads inspections with their feedings and treatments in three queries. `clauses` follows
 * `FROM inspections` and must select at most a few thousand rows, since each id is a parameter.
 */
export async function selectInspections(
  sql: SqlExecutor,
  clauses: string,
  params: SqlValue[],
): Promise<Inspection[]> {
  const rows = await sql.getAllAsync<InspectionRow>(`SELECT * FROM inspections ${clauses}`, params);
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const childClauses = `WHERE inspectionId IN (${createPlaceholders(ids.length)}) ORDER BY rowid`;
  const [feedings, treatmentRows] = await Promise.all([
    sql.getAllAsync<Feeding>(`SELECT * FROM feedings ${childClauses}`, ids),
    sql.getAllAsync<Row<Treatment>>(`SELECT * FROM treatments ${childClauses}`, ids),
  ]);
  const feedingGroups = groupItems(feedings, ({ inspectionId }) => inspectionId);
  const treatmentGroups = groupItems(
    treatmentRows.map(toTreatment),
    ({ inspectionId }) => inspectionId,
  );
  return rows.map((row) => ({
    ...row,
    prefilledFields: PREFILLED_FIELDS.filter((field) => row.prefilledFields.includes(field)),
    feedings: feedingGroups.get(row.id) ?? [],
    treatments: treatmentGroups.get(row.id) ?? [],
  }));
}

export async function getInspection(sql: SqlExecutor, inspectionId: string): Promise<Inspection> {
  const [inspection] = await selectInspections(sql, 'WHERE id = ?', [inspectionId]);
  if (!inspection) throw new Error(`No inspection has inspectionId ${inspectionId}`);
  return inspection;
}

export async function findDraft(sql: SqlExecutor, hiveId: string): Promise<Inspection | null> {
  const [draft] = await selectInspections(sql, "WHERE hiveId = ? AND status = 'draft'", [hiveId]);
  return draft ?? null;
}

/** Null when the inspection is not stored. */
export async function findInspectionStatus(
  sql: SqlExecutor,
  inspectionId: string,
): Promise<Inspection['status'] | null> {
  const row = await findRow<Pick<Inspection, 'status'>>(
    sql,
    'SELECT status FROM inspections WHERE id = ?',
    [inspectionId],
  );
  return row?.status ?? null;
}

async function insertChildRows(
  sql: SqlExecutor,
  inspections: readonly Inspection[],
): Promise<void> {
  await insertRows(
    sql,
    FEEDINGS,
    inspections.flatMap(({ feedings }) => feedings),
  );
  await insertRows(
    sql,
    TREATMENTS,
    inspections.flatMap(({ treatments }) => treatments),
  );
}

export async function insertInspections(
  sql: SqlExecutor,
  inspections: readonly Inspection[],
): Promise<void> {
  await insertRows(sql, INSPECTIONS, inspections.map(toInspectionRow));
  await insertChildRows(sql, inspections);
}

export async function updateInspection(sql: SqlExecutor, inspection: Inspection): Promise<void> {
  await updateRow(sql, INSPECTIONS, inspection.id, toInspectionRow(inspection));
  await sql.runAsync('DELETE FROM feedings WHERE inspectionId = ?', [inspection.id]);
  await sql.runAsync('DELETE FROM treatments WHERE inspectionId = ?', [inspection.id]);
  await insertChildRows(sql, [inspection]);
}

/** Cascades to feedings and treatments. Does nothing when the stored status is not `status`. */
export async function deleteInspectionRow(
  sql: SqlExecutor,
  inspectionId: string,
  status: Inspection['status'],
): Promise<void> {
  await sql.runAsync('DELETE FROM inspections WHERE id = ? AND status = ?', [inspectionId, status]);
}
