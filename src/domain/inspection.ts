import { toCalendarDate, toLocalInstant } from './dates';
import { moveTreatment } from './treatment';
import {
  WEATHER_FIELDS,
  type CalendarDate,
  type Inspection,
  type QueenStatus,
  type VarroaMethod,
  type Weather,
} from './types';
import { DEFAULT_SAMPLE_SIZE, requiresMiteCount, requiresSampleSize } from './varroa';

export function createInspection(
  identity: Pick<Inspection, 'id' | 'hiveId' | 'kind'>,
  now: Date,
): Inspection {
  return {
    ...identity,
    status: 'draft',
    inspectedAt: now.toISOString(),
    inspectedOn: toCalendarDate(now),
    queenStatus: null,
    queenCells: identity.kind === 'full' ? 0 : null,
    broodPattern: null,
    broodFrames: null,
    honeyFrames: null,
    pollenLevel: null,
    strength: null,
    beeFrames: null,
    varroaMethod: null,
    mitesCounted: null,
    sampleSize: null,
    temperament: null,
    weatherCondition: null,
    temperatureC: null,
    wind: null,
    harvestKg: null,
    notes: '',
    reminderDays: null,
    updatedAt: now.toISOString(),
    stepIndex: 0,
    prefilledFields: [],
    feedings: [],
    treatments: [],
  };
}

/** Applies the user's changes. A changed field is the user's own and no longer prefilled. */
export function setFields(inspection: Inspection, changes: Partial<Inspection>): Inspection {
  const prefilledFields = inspection.prefilledFields.filter((field) => !(field in changes));
  return { ...inspection, ...changes, prefilledFields };
}

export function setQueenStatus(inspection: Inspection, queenStatus: QueenStatus): Inspection {
  const { queenCells, prefilledFields } = inspection;
  if (queenStatus === 'cellsPresent' && queenCells === 0) {
    return {
      ...inspection,
      queenStatus,
      queenCells: 1,
      prefilledFields: [...prefilledFields, 'queenCells'],
    };
  }
  if (queenStatus !== 'cellsPresent' && prefilledFields.includes('queenCells')) {
    return setFields(inspection, { queenStatus, queenCells: 0 });
  }
  return { ...inspection, queenStatus };
}

/** Keeps values that `varroaMethod` hides, so that a stray tap on another method loses nothing. */
export function setVarroaMethod(inspection: Inspection, varroaMethod: VarroaMethod): Inspection {
  const defaultSampleSize = requiresSampleSize(varroaMethod) ? DEFAULT_SAMPLE_SIZE : null;
  return { ...inspection, varroaMethod, sampleSize: inspection.sampleSize ?? defaultSampleSize };
}

export function prefillWeather(inspection: Inspection, weather: Weather): Inspection {
  const prefilledFields = WEATHER_FIELDS.filter((field) => weather[field] !== null);
  return { ...inspection, ...weather, prefilledFields };
}

export function listPrefilledWeatherFields(inspection: Inspection): (keyof Weather)[] {
  return WEATHER_FIELDS.filter((field) => inspection.prefilledFields.includes(field));
}

/** Treatments that started on the previous date move with it, and prefilled weather is cleared. */
export function setInspectedAt(inspection: Inspection, instant: Date, now: Date): Inspection {
  const inspectedOn = toCalendarDate(instant);
  const treatments = inspection.treatments.map((treatment) =>
    treatment.startDate === inspection.inspectedOn
      ? moveTreatment(treatment, inspectedOn, toCalendarDate(now))
      : treatment,
  );
  const changes: Partial<Inspection> = {
    inspectedAt: instant.toISOString(),
    inspectedOn,
    treatments,
  };
  for (const field of listPrefilledWeatherFields(inspection)) changes[field] = null;
  return setFields(inspection, changes);
}

/** Keeps the time of day, capped at `now`. */
export function setInspectionDate(
  inspection: Inspection,
  date: CalendarDate,
  now: Date,
): Inspection {
  if (date === inspection.inspectedOn) return inspection;
  const previousInstant = new Date(inspection.inspectedAt);
  const instant = toLocalInstant(date, previousInstant.getHours(), previousInstant.getMinutes());
  instant.setSeconds(previousInstant.getSeconds(), previousInstant.getMilliseconds());
  return setInspectedAt(inspection, instant > now ? now : instant, now);
}

/** Drops the draft state and the values that the varroa method hides. */
export function toCompleteInspection(inspection: Inspection, now: Date): Inspection {
  return {
    ...inspection,
    status: 'complete',
    mitesCounted: requiresMiteCount(inspection.varroaMethod) ? inspection.mitesCounted : null,
    sampleSize: requiresSampleSize(inspection.varroaMethod) ? inspection.sampleSize : null,
    notes: inspection.notes.trim(),
    updatedAt: now.toISOString(),
    stepIndex: 0,
    prefilledFields: [],
  };
}
