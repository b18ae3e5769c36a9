import type { SqlExecutor, SqlValue } from './database';

/** An entity as SQLite returns it: each boolean is 0 or 1. Columns are named like the fields. */
export type Row<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean ? number : Entity[Field];
};

type ColumnValue = SqlValue | boolean;

export interface Table<Column extends string> {
  name: string;
  columns: readonly Column[];
}

export interface Page {
  limit: number;
  offset: number;
}

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_INSERT = 250;

function toSqlValue(value: ColumnValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

export function createPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(',');
}

export async function findRow<Result>(
  sql: SqlExecutor,
  source: string,
  params: SqlValue[] = [],
): Promise<Result | null> {
  const [row] = await sql.getAllAsync<Result>(source, params);
  return row ?? null;
}

export async function getRequiredRow<Result>(
  sql: SqlExecutor,
  source: string,
  params: SqlValue[] = [],
): Promise<Result> {
  const row = await findRow<Result>(sql, source, params);
  if (row === null)
    throw new Error(`Query returned no row for params [${params.join(', ')}]: ${source}`);
  return row;
}

/** Batches rows into few statements, because each statement is a round trip to native code. */
export async function insertRows<Column extends string>(
  sql: SqlExecutor,
  { name, columns }: Table<Column>,
  rows: readonly Record<NoInfer<Column>, ColumnValue>[],
): Promise<void> {
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    const batch = rows.slice(offset, offset + ROWS_PER_INSERT);
    await sql.runAsync(
      `INSERT INTO ${name} (${columns.join(',')}) VALUES ${batch.map(() => rowPlaceholders).join(',')}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

/** Updates the columns that `changes` defines. Does nothing when no row has `id`. */
export async function updateRow<Column extends string>(
  sql: SqlExecutor,
  { name, columns }: Table<Column>,
  id: string | number,
  changes: Partial<Record<NoInfer<Column>, ColumnValue>>,
): Promise<void> {
  const changedColumns = columns.filter(
    (column) => column !== 'id' && changes[column] !== undefined,
  );
  await sql.runAsync(
    `UPDATE ${name} SET ${changedColumns.map((column) => `${column} = ?`).join(',')} WHERE id = ?`,
    [...changedColumns.map((column) => toSqlValue(changes[column] ?? null)), id],
  );
}
