import type { SqlExecutor } from './database';
import { getRequiredRow, updateRow, type Row, type Table } from './statements';
import type { Settings } from '../domain/types';

const SETTINGS_ROW_ID = 1;

const SETTINGS: Table<keyof Settings> = {
  name: 'settings',
  columns: [
    'tempUnit',
    'reminderHour',
    'reminderMinute',
    'appearance',
    'miteThreshold',
    'isAutoAdvanceEnabled',
  ],
};

export async function getSettings(sql: SqlExecutor): Promise<Settings> {
  const row = await getRequiredRow<Row<Settings>>(
    sql,
    `SELECT ${SETTINGS.columns.join(',')} FROM settings`,
  );
  return { ...row, isAutoAdvanceEnabled: row.isAutoAdvanceEnabled === 1 };
}

export function updateSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return updateRow(sql, SETTINGS, SETTINGS_ROW_ID, changes);
}
