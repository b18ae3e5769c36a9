import { addCalendarDays, countDaysBetween } from './dates';
import type { FieldErrors } from './fieldErrors';
import { formatDate, joinDetails } from './formatting';
import { NO_END_DATE, type TREATMENT_FIELD_LABELS } from './labels';
import { NUMBER_RULES, TEXT_LIMITS } from './limits';
import { validateNumber } from './numbers';
import { validateText } from './text';
import type { CalendarDate, Inspection, Treatment } from './types';

type TreatmentErrors = FieldErrors<keyof typeof TREATMENT_FIELD_LABELS>;

export function createTreatment(id: string, inspection: Inspection): Treatment {
  return {
    id,
    inspectionId: inspection.id,
    product: '',
    dose: '',
    startDate: inspection.inspectedOn,
    endDate: null,
    batchNumber: '',
    supplier: '',
    withdrawalDays: null,
    hasReminder: false,
  };
}

export function hasFutureEndDate(
  { endDate }: Pick<Treatment, 'endDate'>,
  today: CalendarDate,
): boolean {
  return endDate !== null && endDate > today;
}

/** The reminder turns on with the first future end date, and keeps the user's choice after that. */
export function setEndDate(
  treatment: Treatment,
  endDate: CalendarDate | null,
  today: CalendarDate,
): Treatment {
  const isSwitchedOff = hasFutureEndDate(treatment, today) && !treatment.hasReminder;
  return {
    ...treatment,
    endDate,
    hasReminder: hasFutureEndDate({ endDate }, today) && !isSwitchedOff,
  };
}

/** Moves the start date, and the end date with it. */
export function moveTreatment(
  treatment: Treatment,
  startDate: CalendarDate,
  today: CalendarDate,
): Treatment {
  const dayCount = countDaysBetween(treatment.startDate, startDate);
  const endDate = treatment.endDate && addCalendarDays(treatment.endDate, dayCount);
  return setEndDate({ ...treatment, startDate }, endDate, today);
}

/** Batch number and supplier are not copied: a new pack would be recorded under the old one's. */
export function applyRecentProduct(
  treatment: Treatment,
  recent: Treatment,
  today: CalendarDate,
): Treatment {
  const { product, dose, withdrawalDays } = recent;
  const { endDate } = moveTreatment(recent, treatment.startDate, today);
  return setEndDate({ ...treatment, product, dose, withdrawalDays }, endDate, today);
}

export function trimTreatment(treatment: Treatment): Treatment {
  return {
    ...treatment,
    product: treatment.product.trim(),
    dose: treatment.dose.trim(),
    batchNumber: treatment.batchNumber.trim(),
    supplier: treatment.supplier.trim(),
  };
}

function validateEndDate({ startDate, endDate, withdrawalDays }: Treatment): string | undefined {
  if (endDate === null) {
    return withdrawalDays ? 'Set an end date. The withdrawal period counts from it.' : undefined;
  }
  return endDate < startDate ? "The end date can't be before the start date." : undefined;
}

export function validateTreatment(treatment: Treatment): TreatmentErrors {
  return {
    product:
      treatment.product.trim() === ''
        ? 'Enter the product name.'
        : validateText(treatment.product, TEXT_LIMITS.product),
    dose: validateText(treatment.dose, TEXT_LIMITS.dose),
    endDate: validateEndDate(treatment),
    batchNumber: validateText(treatment.batchNumber, TEXT_LIMITS.batchNumber),
    supplier: validateText(treatment.supplier, TEXT_LIMITS.supplier),
    withdrawalDays: validateNumber(treatment.withdrawalDays, NUMBER_RULES.withdrawalDays),
  };
}

export function calculateWithdrawalEnd({
  endDate,
  withdrawalDays,
}: Treatment): CalendarDate | null {
  return endDate !== null && withdrawalDays ? addCalendarDays(endDate, withdrawalDays) : null;
}

/** Null when the treatment has no end date, has not started, or no longer affects the hive. */
export function getTreatmentPhase(
  treatment: Treatment,
  today: CalendarDate,
): 'running' | 'withdrawal' | null {
  if (treatment.endDate === null || today < treatment.startDate) return null;
  if (today <= treatment.endDate) return 'running';
  const withdrawalEnd = calculateWithdrawalEnd(treatment);
  return withdrawalEnd !== null && today <= withdrawalEnd ? 'withdrawal' : null;
}

export function formatTreatmentPeriod(
  { startDate, endDate }: Treatment,
  today: CalendarDate,
): string {
  const start = formatDate(startDate, today);
  if (endDate === null) return joinDetails([start, NO_END_DATE]);
  return endDate === startDate ? start : `${start} to ${formatDate(endDate, today)}`;
}
