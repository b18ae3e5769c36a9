import { addCalendarDays } from '../../src/domain/dates';
import { createInspection, toCompleteInspection } from '../../src/domain/inspection';
import { createTreatment } from '../../src/domain/treatment';
import type {
  Feeding,
  HiveRecord,
  Inspection,
  Logbook,
  Treatment,
  Yard,
} from '../../src/domain/types';
import { createId } from '../../src/services/ids';

// Builders of valid records, for the scenarios and the tests.

export interface VisitValues extends Partial<Omit<Inspection, 'feedings' | 'treatments'>> {
  feedings?: Partial<Feeding>[];
  treatments?: (Partial<Treatment> & { durationDays?: number })[];
}

export const REQUIRED_VALUES = {
  queenStatus: 'seen',
  broodPattern: 'solid',
  honeyFrames: 4,
  strength: 6,
  varroaMethod: 'none',
  temperament: 'calm',
} as const;

export function buildYard(name: string): Yard {
  return { id: createId(), name };
}

export function buildHive(name: string, values: Partial<HiveRecord> = {}): HiveRecord {
  return {
    id: createId(),
    name,
    note: null,
    status: values.archivedOn ? 'archived' : 'active',
    createdAt: '2015-04-01T09:00:00.000Z',
    yardId: null,
    queenYear: null,
    nextCheckAt: null,
    isNextCheckManual: false,
    archivedOn: null,
    archiveReason: null,
    ...values,
  };
}

export function buildDraft(
  hive: { id: string },
  instant: Date,
  { feedings = [], treatments = [], ...values }: VisitValues = {},
): Inspection {
  const draft = {
    ...createInspection({ id: createId(), hiveId: hive.id, kind: values.kind ?? 'full' }, instant),
    ...values,
  };
  return {
    ...draft,
    feedings: feedings.map((feeding) => ({
      id: createId(),
      inspectionId: draft.id,
      type: 'lightSyrup',
      amount: 2,
      unit: 'L',
      ...feeding,
    })),
    treatments: treatments.map(({ durationDays, ...treatment }) => ({
      ...createTreatment(createId(), draft),
      product: 'Formic Pro',
      endDate: durationDays === undefined ? null : addCalendarDays(draft.inspectedOn, durationDays),
      ...treatment,
    })),
  };
}

export function buildInspection(
  hive: { id: string },
  instant: Date,
  values: VisitValues = {},
): Inspection {
  return toCompleteInspection(
    buildDraft(hive, instant, { ...REQUIRED_VALUES, ...values }),
    instant,
  );
}

export function buildQuickVisit(
  hive: { id: string },
  instant: Date,
  values: VisitValues,
): Inspection {
  return toCompleteInspection(buildDraft(hive, instant, { ...values, kind: 'quick' }), instant);
}

export function buildMiteWash(mitesCounted: number, sampleSize = 300): VisitValues {
  return { varroaMethod: 'alcoholWash', mitesCounted, sampleSize };
}

export function buildLogbook({
  settings,
  ...records
}: Partial<Omit<Logbook, 'settings'>> & { settings?: Partial<Logbook['settings']> }): Logbook {
  return {
    settings: {
      tempUnit: 'C',
      reminderHour: 8,
      reminderMinute: 0,
      appearance: 'system',
      miteThreshold: 3,
      isAutoAdvanceEnabled: false,
      ...settings,
    },
    yards: [],
    hives: [],
    inspections: [],
    ...records,
  };
}
