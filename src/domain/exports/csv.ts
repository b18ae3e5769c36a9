import { unparse } from 'papaparse';

import { mapInBatches, type ProgressListener } from '../progress';

/** A number is passed as a number, so that a negative one is not escaped like a formula. */
export type CsvColumn<Row> = [header: string, getValue: (row: Row) => string | number | null];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatLine(cells: (string | number | null)[]): string {
  return `${unparse([cells], { escapeFormulae: FORMULA_PREFIX, quotes: (cell) => typeof cell === 'string' })}\r\n`;
}

export async function createCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
  onProgress?: ProgressListener,
): Promise<string> {
  const lines = await mapInBatches(
    rows,
    (row) => formatLine(columns.map(([, getValue]) => getValue(row))),
    onProgress,
  );
  return BYTE_ORDER_MARK + formatLine(columns.map(([header]) => header)) + lines.join('');
}

/** Both exports have the adjacent columns Hive and Yard, also after a spreadsheet has re-saved them. */
export function isBroodbookCsv(text: string): boolean {
  return /^[^\n]{0,40}Hive"?[,;\t]"?Yard/.test(text);
}
