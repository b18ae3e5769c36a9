import { formatCount, formatDate } from './formatting';
import { NO_END_DATE, TREATMENT_FIELD_LABELS, WITHDRAWAL_PERIOD } from './labels';
import { calculateWithdrawalEnd } from './treatment';
import type { CalendarDate, Treatment } from './types';

/** Null when no withdrawal days were recorded. */
export function describeWithdrawal(
  treatment: Treatment,
  today: CalendarDate | null,
): string | null {
  if (treatment.withdrawalDays === null) return null;
  const days = formatCount(treatment.withdrawalDays, 'day');
  const withdrawalEnd = calculateWithdrawalEnd(treatment);
  return withdrawalEnd === null ? days : `${days}, to ${formatDate(withdrawalEnd, today)}`;
}

/** Every field but the product. A null value was not recorded. */
export function listTreatmentDetails(
  treatment: Treatment,
  today: CalendarDate | null,
): { label: string; value: string | null }[] {
  const { dose, startDate, endDate, batchNumber, supplier } = treatment;
  return [
    { label: TREATMENT_FIELD_LABELS.dose, value: dose || null },
    { label: TREATMENT_FIELD_LABELS.startDate, value: formatDate(startDate, today) },
    {
      label: TREATMENT_FIELD_LABELS.endDate,
      value: endDate === null ? NO_END_DATE : formatDate(endDate, today),
    },
    { label: WITHDRAWAL_PERIOD, value: describeWithdrawal(treatment, today) },
    { label: TREATMENT_FIELD_LABELS.batchNumber, value: batchNumber || null },
    { label: TREATMENT_FIELD_LABELS.supplier, value: supplier || null },
  ];
}
