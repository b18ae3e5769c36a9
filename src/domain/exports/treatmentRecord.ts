import { formatDate } from '../formatting';
import {
  NO_END_DATE,
  SCREEN_TITLES,
  TREATMENT_FIELD_LABELS,
  WITHDRAWAL_ENDS,
  WITHDRAWAL_PERIOD,
} from '../labels';
import type { ProgressListener } from '../progress';
import { calculateWithdrawalEnd } from '../treatment';
import { describeWithdrawal } from '../treatmentDetails';
import type { CalendarDate, Treatment } from '../types';
import { createCsv, type CsvColumn } from './csv';
import { createColumn, renderDocument, renderTable, type PrintColumn } from './printLayout';

/** A treatment with the hive that received it. */
export interface TreatmentEntry extends Treatment {
  hiveId: string;
  hiveName: string;
  yardName: string | null;
  isHiveArchived: boolean;
}

const CSV_FIELDS = [
  'product',
  'batchNumber',
  'supplier',
  'dose',
  'startDate',
  'endDate',
  'withdrawalDays',
] as const;

const CSV_COLUMNS: CsvColumn<TreatmentEntry>[] = [
  ['Hive', ({ hiveName }) => hiveName],
  ['Yard', ({ yardName }) => yardName],
  ...CSV_FIELDS.map<CsvColumn<TreatmentEntry>>((field) => [
    TREATMENT_FIELD_LABELS[field],
    (entry) => entry[field],
  ]),
  [WITHDRAWAL_ENDS, calculateWithdrawalEnd],
];

export function formatHiveName({ hiveName, isHiveArchived }: TreatmentEntry): string {
  return isHiveArchived ? `${hiveName} (archived)` : hiveName;
}

const PRINT_COLUMNS: PrintColumn<TreatmentEntry>[] = [
  createColumn('Hive', 13, (entry) => [formatHiveName(entry)]),
  createColumn('Yard', 13, ({ yardName }) => [yardName]),
  createColumn('Product and dose', 17, ({ product, dose }) => [product, dose]),
  createColumn('Batch and supplier', 20, ({ batchNumber, supplier }) => [
    batchNumber && `Batch ${batchNumber}`,
    supplier,
  ]),
  createColumn(TREATMENT_FIELD_LABELS.startDate, 12, ({ startDate }) => [
    formatDate(startDate, null),
  ]),
  createColumn(TREATMENT_FIELD_LABELS.endDate, 12, ({ endDate }) => [
    endDate === null ? NO_END_DATE : formatDate(endDate, null),
  ]),
  createColumn(WITHDRAWAL_PERIOD, 13, (entry) => [describeWithdrawal(entry, null)]),
];

export function createTreatmentCsv(
  entries: readonly TreatmentEntry[],
  onProgress?: ProgressListener,
): Promise<string> {
  return createCsv(CSV_COLUMNS, entries, onProgress);
}

export interface TreatmentScope {
  yearLabel: string;
  yardLabel: string;
}

export function renderTreatmentRecord(
  entries: readonly TreatmentEntry[],
  { yearLabel, yardLabel }: TreatmentScope,
  today: CalendarDate,
): string {
  return renderDocument({
    category: SCREEN_TITLES.treatmentRecord,
    title: yardLabel,
    today,
    facts: {
      Period: yearLabel,
      Treatments: String(entries.length),
      Hives: String(new Set(entries.map(({ hiveId }) => hiveId)).size),
    },
    body: renderTable(PRINT_COLUMNS, entries),
  });
}
