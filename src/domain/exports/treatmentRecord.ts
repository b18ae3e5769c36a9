import { formatDate } from '../formatting';
import { NO_END_DATE, TREATMENT_FIELD_LABELS, WITHDRAWAL_PERIOD } from '../labels';
import type { ProgressListener } from '../progress';
import { calculateWithdrawalEnd } from '../treatment';
import { describeWithdrawal } from '../treatmentDetails';
import type { CalendarDate, Treatment } from '../types';
import { createCsv, type CsvColumn } from './csv';
import { renderDocument, renderTable, type PrintColumn } from './printLayout';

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
  ['Withdrawal ends', calculateWithdrawalEnd],
];

export function formatHiveName({ hiveName, isHiveArchived }: TreatmentEntry): string {
  return isHiveArchived ? `${hiveName} (archived)` : hiveName;
}

const PRINT_COLUMNS: PrintColumn<TreatmentEntry>[] = [
  { header: 'Hive', widthPercent: 10.5, renderCell: formatHiveName },
  { header: 'Yard', widthPercent: 10, renderCell: ({ yardName }) => yardName },
  {
    header: TREATMENT_FIELD_LABELS.product,
    widthPercent: 11.5,
    renderCell: ({ product }) => product,
  },
  {
    header: TREATMENT_FIELD_LABELS.batchNumber,
    widthPercent: 10,
    renderCell: ({ batchNumber }) => batchNumber,
  },
  {
    header: TREATMENT_FIELD_LABELS.supplier,
    widthPercent: 11,
    renderCell: ({ supplier }) => supplier,
  },
  { header: TREATMENT_FIELD_LABELS.dose, widthPercent: 9.5, renderCell: ({ dose }) => dose },
  {
    header: TREATMENT_FIELD_LABELS.startDate,
    widthPercent: 12.5,
    renderCell: ({ startDate }) => formatDate(startDate, null),
  },
  {
    header: TREATMENT_FIELD_LABELS.endDate,
    widthPercent: 12.5,
    renderCell: ({ endDate }) => (endDate === null ? NO_END_DATE : formatDate(endDate, null)),
  },
  {
    header: WITHDRAWAL_PERIOD,
    widthPercent: 12.5,
    renderCell: (entry) => describeWithdrawal(entry, null),
  },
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
    category: 'Treatment record',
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
