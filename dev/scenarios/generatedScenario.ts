import {
  buildHive,
  buildInspection,
  buildLogbook,
  buildMiteWash,
  buildQuickVisit,
  buildYard,
  type VisitValues,
} from './records';
import {
  addCalendarDays,
  compareTimestamps,
  toCalendarDate,
  toLocalInstant,
} from '../../src/domain/dates';
import { clampNumber } from '../../src/domain/numbers';
import {
  BROOD_PATTERNS,
  POLLEN_LEVELS,
  QUEEN_STATUSES,
  TEMPERAMENTS,
  WEATHER_CONDITIONS,
  WIND_LEVELS,
  type HiveRecord,
  type Inspection,
  type Logbook,
} from '../../src/domain/types';

interface ScenarioSize {
  hiveCount: number;
  visitCount: number;
  /** The number of visits of "Hive 1". */
  longestHistory: number;
}

/** Returns an integer from 0 to `limit` - 1. */
type GetRandomInteger = (limit: number) => number;

const YARD_NAMES = ['Home orchard', 'River meadow', 'Top field'];
const PRODUCTS = ['Formic Pro', 'Oxalic acid', 'Thymol gel'];
const NOTES = [
  '',
  '',
  '',
  'Added a super.',
  'Old comb on the outside frames. Swap two of them next time.',
];
const VISIT_INTERVAL_DAYS = 4;

/** The Park–Miller generator, so that a seed always gives the same values. */
function createRandomSource(seed: number): GetRandomInteger {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return (limit) => {
    state = (state * 48_271) % modulus;
    return state % limit;
  };
}

function generateObservations(strength: number, getRandom: GetRandomInteger): VisitValues {
  const pickValue = <Value>(values: readonly Value[]): Value | undefined =>
    values[getRandom(values.length)];
  return {
    queenStatus: getRandom(6) === 0 ? pickValue(QUEEN_STATUSES) : 'seen',
    broodPattern: pickValue(BROOD_PATTERNS),
    broodFrames: strength - 1,
    honeyFrames: strength + getRandom(8) / 2,
    pollenLevel: pickValue(POLLEN_LEVELS),
    strength,
    beeFrames: strength + 2,
    temperament: pickValue(TEMPERAMENTS),
    weatherCondition: pickValue(WEATHER_CONDITIONS),
    temperatureC: 12 + getRandom(18),
    wind: pickValue(WIND_LEVELS),
    notes: pickValue(NOTES),
    reminderDays: 7,
    ...(getRandom(6) === 0 && buildMiteWash(getRandom(11))),
  };
}

function generateCare(getRandom: GetRandomInteger): VisitValues {
  if (getRandom(2) === 0) return { feedings: [{ amount: 1 + getRandom(5) }] };
  const product = PRODUCTS[getRandom(PRODUCTS.length)];
  return {
    treatments: [
      {
        product,
        dose: '1 pack',
        durationDays: 14,
        withdrawalDays: 14,
        batchNumber: `B-${getRandom(9999)}`,
        hasReminder: true,
      },
    ],
  };
}

function generateHistory(
  hive: HiveRecord,
  visitCount: number,
  lastDate: string,
  getRandom: GetRandomInteger,
): Inspection[] {
  let strength = 5;
  return Array.from({ length: visitCount }, (_, index) => {
    const date = addCalendarDays(lastDate, (index + 1 - visitCount) * VISIT_INTERVAL_DAYS);
    const instant = toLocalInstant(date, 9 + getRandom(8), getRandom(60));
    if (getRandom(6) === 0) return buildQuickVisit(hive, instant, generateCare(getRandom));
    strength = clampNumber(strength + getRandom(3) - 1, 1, 10);
    return buildInspection(hive, instant, generateObservations(strength, getRandom));
  });
}

export function generateScenario(
  { hiveCount, visitCount, longestHistory }: ScenarioSize,
  now: Date,
  seed: number,
): Logbook {
  const getRandom = createRandomSource(seed);
  const logbook = buildLogbook({ yards: YARD_NAMES.map(buildYard) });
  for (let index = 0; index < hiveCount; index += 1) {
    const lastDate = addCalendarDays(toCalendarDate(now), -1 - getRandom(10));
    const hive = buildHive(`Hive ${index + 1}`, {
      yardId: logbook.yards[index % YARD_NAMES.length]?.id,
      nextCheckAt: addCalendarDays(lastDate, 7),
    });
    const evenShare = Math.round((visitCount - logbook.inspections.length) / (hiveCount - index));
    logbook.hives.push(hive);
    logbook.inspections.push(
      ...generateHistory(hive, index === 0 ? longestHistory : evenShare, lastDate, getRandom),
    );
  }
  // A real logbook is entered in date order, which scatters each hive's rows across the file.
  logbook.inspections.sort((left, right) => compareTimestamps(left.inspectedAt, right.inspectedAt));
  return logbook;
}
