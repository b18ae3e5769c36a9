import type { InspectionErrors, InspectionField } from './inspectionValidation';
import type { Inspection } from './types';
import { requiresMiteCount } from './varroa';

export const STEP_IDS = [
  'queen',
  'brood',
  'stores',
  'strength',
  'varroa',
  'care',
  'conditions',
] as const;

export type StepId = (typeof STEP_IDS)[number];

/** Finish follows the last step. */
export const FINISH_STEP_INDEX = STEP_IDS.length;

export const STEP_TITLES: Record<StepId, string> = {
  queen: 'Queen',
  brood: 'Brood',
  stores: 'Stores',
  strength: 'Strength',
  varroa: 'Varroa',
  care: 'Feeding & treatment',
  conditions: 'Temperament & weather',
};

const STEP_FIELDS: Record<StepId, InspectionField[]> = {
  queen: ['queenStatus', 'queenCells'],
  brood: ['broodPattern', 'broodFrames'],
  stores: ['honeyFrames', 'pollenLevel'],
  strength: ['strength', 'beeFrames'],
  varroa: ['varroaMethod', 'mitesCounted', 'sampleSize'],
  care: [],
  conditions: ['temperament', 'weatherCondition', 'wind', 'temperatureC', 'notes'],
};

export function isStepValid(stepId: StepId, errors: InspectionErrors): boolean {
  return STEP_FIELDS[stepId].every((field) => errors[field] === undefined);
}

/** Returns -1 when every step is valid. */
export function findInvalidStepIndex(errors: InspectionErrors): number {
  return STEP_IDS.findIndex((stepId) => !isStepValid(stepId, errors));
}

/** Whether the change from `before` to `after` left nothing more to enter on the step. */
export function fillsLastField(stepId: StepId, before: Inspection, after: Inspection): boolean {
  if (stepId === 'care' || stepId === 'conditions') return false;
  if (stepId === 'queen' && after.queenStatus === 'cellsPresent') return false;
  if (stepId === 'varroa')
    return before.varroaMethod === null && !requiresMiteCount(after.varroaMethod);
  const fields = STEP_FIELDS[stepId];
  return (
    fields.some((field) => before[field] === null) && fields.every((field) => after[field] !== null)
  );
}
