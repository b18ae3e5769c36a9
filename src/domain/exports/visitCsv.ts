import { compareTimestamps } from '../dates';
import { describeFeeding } from '../feeding';
import { getReadableValue } from '../fieldValues';
import type { InspectionField } from '../inspectionValidation';
import {
  INSPECTION_FIELD_LABELS,
  INSPECTION_KIND_LABELS,
  STRENGTH_RANGE,
  TEMPERATURE_UNIT_LABELS,
} from '../labels';
import type { ProgressListener } from '../progress';
import { convertFromCelsius } from '../temperature';
import type { HiveRecord, Inspection, Logbook, Timestamp, Treatment } from '../types';
import { calculateInfestationRate } from '../varroa';
import { createCsv, type CsvColumn } from './csv';

function formatIsoTime(timestamp: Timestamp): string {
  const instant = new Date(timestamp);
  return [instant.getHours(), instant.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function describeTreatment({ product, dose, startDate, endDate }: Treatment): string {
  const period = endDate === null ? `from ${startDate}` : `${startDate} to ${endDate}`;
  return [product, dose, period].filter(Boolean).join(', ');
}

function createFieldColumns(...fields: InspectionField[]): CsvColumn<Inspection>[] {
  return fields.map((field) => [
    INSPECTION_FIELD_LABELS[field],
    (visit) => getReadableValue(visit, field),
  ]);
}

function createColumns({ hives, yards, settings: { tempUnit } }: Logbook): CsvColumn<Inspection>[] {
  const hivesById = new Map(hives.map((hive) => [hive.id, hive]));
  const yardNames = new Map(yards.map(({ id, name }) => [id, name]));
  const getHive = (visit: Inspection): HiveRecord | undefined => hivesById.get(visit.hiveId);
  return [
    ['Date', ({ inspectedOn }) => inspectedOn],
    ['Time', ({ inspectedAt }) => formatIsoTime(inspectedAt)],
    ['Hive', (visit) => getHive(visit)?.name ?? null],
    ['Yard', (visit) => yardNames.get(getHive(visit)?.yardId ?? '') ?? null],
    ['Hive archived', (visit) => getHive(visit)?.archivedOn ?? null],
    ['Visit type', ({ kind }) => INSPECTION_KIND_LABELS[kind]],
    ...createFieldColumns('queenStatus', 'queenCells', 'broodPattern', 'broodFrames'),
    ...createFieldColumns('honeyFrames', 'pollenLevel'),
    [`Strength (${STRENGTH_RANGE})`, ({ strength }) => strength],
    ...createFieldColumns('beeFrames', 'varroaMethod', 'mitesCounted', 'sampleSize'),
    ['Mite rate (%)', calculateInfestationRate],
    ['Feedings', ({ feedings }) => feedings.map(describeFeeding).join('; ')],
    ['Treatments', ({ treatments }) => treatments.map(describeTreatment).join('; ')],
    [`${INSPECTION_FIELD_LABELS.harvestKg} (kg)`, ({ harvestKg }) => harvestKg],
    ...createFieldColumns('temperament', 'weatherCondition'),
    [
      `${INSPECTION_FIELD_LABELS.temperatureC} (${TEMPERATURE_UNIT_LABELS[tempUnit]})`,
      ({ temperatureC }) =>
        temperatureC === null ? null : convertFromCelsius(temperatureC, tempUnit),
    ],
    ...createFieldColumns('wind', 'notes'),
  ];
}

/** One row per complete visit, oldest first, archived hives included. */
export function createVisitCsv(logbook: Logbook, onProgress?: ProgressListener): Promise<string> {
  const visits = logbook.inspections
    .filter(({ status }) => status === 'complete')
    .sort((left, right) => compareTimestamps(left.inspectedAt, right.inspectedAt));
  return createCsv(createColumns(logbook), visits, onProgress);
}
