import { subMinutes } from 'date-fns/subMinutes';

import {
  buildDraft,
  buildHive,
  buildInspection,
  buildLogbook,
  buildMiteWash,
  buildQuickVisit,
  buildYard,
  type VisitValues,
} from './records';
import { addCalendarDays, toCalendarDate, toLocalInstant } from '../../src/domain/dates';
import type { HiveRecord, Inspection, Logbook } from '../../src/domain/types';

interface Season {
  lastVisitDaysAgo: number;
  /** One value per weekly inspection, oldest first. */
  strengths: number[];
  honeyFrames: number[];
  /** Further values, by the index of the inspection. */
  events?: Record<number, VisitValues>;
}

const WEATHER_CYCLE: VisitValues[] = [
  { weatherCondition: 'sunny', temperatureC: 21, wind: 'light' },
  { weatherCondition: 'cloudy', temperatureC: 17, wind: 'calm' },
  { weatherCondition: 'overcast', temperatureC: 16, wind: 'light' },
];

const FORMIC_STRIPS = {
  product: 'Formic Pro',
  dose: '2 strips',
  durationDays: 14,
  withdrawalDays: 14,
  batchNumber: 'FP-20418',
  supplier: 'Valley Bee Supplies',
};
const OXALIC_ACID = {
  product: 'Oxalic acid',
  dose: '30 ml',
  durationDays: 0,
  batchNumber: 'OX-771',
};

function getPastInstant(now: Date, daysAgo: number): Date {
  return toLocalInstant(addCalendarDays(toCalendarDate(now), -daysAgo), 14, 20);
}

function buildSeason(
  hive: HiveRecord,
  now: Date,
  { lastVisitDaysAgo, strengths, honeyFrames, events }: Season,
): Inspection[] {
  return strengths.map((strength, index) =>
    buildInspection(
      hive,
      getPastInstant(now, lastVisitDaysAgo + 7 * (strengths.length - 1 - index)),
      {
        queenStatus: index % 3 === 1 ? 'eggsSeen' : 'seen',
        strength,
        honeyFrames: honeyFrames[index],
        broodFrames: strength - 1,
        beeFrames: strength + 2,
        pollenLevel: 'adequate',
        reminderDays: 7,
        ...WEATHER_CYCLE[index % WEATHER_CYCLE.length],
        ...events?.[index],
      },
    ),
  );
}

/** Six active hives in two yards, with a season that ends today. */
export function createSampleScenario(now: Date): Logbook {
  const getDate = (dayOffset: number): string => addCalendarDays(toCalendarDate(now), dayOffset);
  const year = now.getFullYear();
  const orchard = buildYard('Home orchard');
  const meadow = buildYard('River meadow');
  const clover = buildHive('Clover', {
    yardId: orchard.id,
    queenYear: year - 2,
    nextCheckAt: getDate(-3),
  });
  const heather = buildHive('Heather', {
    yardId: orchard.id,
    queenYear: year - 1,
    nextCheckAt: getDate(0),
  });
  const linden = buildHive('Linden', {
    yardId: orchard.id,
    queenYear: year - 1,
    note: 'Blue box',
    nextCheckAt: getDate(2),
  });
  const nucleus = buildHive('Nuc 1', { yardId: meadow.id, note: 'Split from Heather' });
  const thistle = buildHive('Thistle', { yardId: meadow.id, nextCheckAt: getDate(1) });
  const willow = buildHive('Willow', {
    yardId: meadow.id,
    queenYear: year,
    nextCheckAt: getDate(8),
  });
  const bramble = buildHive('Bramble', {
    yardId: meadow.id,
    archivedOn: getDate(-117),
    archiveReason: 'died',
  });
  const soldNucleus = buildHive('Nuc 2', { archivedOn: getDate(-19), archiveReason: 'sold' });

  const inspections = [
    ...buildSeason(clover, now, {
      lastVisitDaysAgo: 10,
      strengths: [5, 6, 6, 7, 7, 6, 5, 4],
      honeyFrames: [3, 3, 3.5, 4, 5, 4.5, 4, 3],
      events: {
        1: buildMiteWash(2),
        4: buildMiteWash(6),
        7: {
          ...buildMiteWash(11),
          broodPattern: 'spotty',
          temperament: 'nervous',
          notes: 'A few bees with deformed wings. Treat next visit.',
        },
      },
    }),
    ...buildSeason(heather, now, {
      lastVisitDaysAgo: 3,
      strengths: [5, 5, 6, 7, 7, 8, 8, 9, 9],
      honeyFrames: [4, 3.5, 4, 6, 8, 11, 14, 7, 8.5],
      events: {
        8: {
          queenStatus: 'cellsPresent',
          queenCells: 3,
          reminderDays: 3,
          notes: 'Bring a spare brood box.',
        },
      },
    }),
    ...buildSeason(linden, now, {
      lastVisitDaysAgo: 5,
      strengths: [2, 3, 3, 3, 4, 4, 5, 4, 5, 6, 6],
      honeyFrames: [3, 3, 2.5, 2, 1.5, 1, 1.5, 2, 3, 3, 4],
      events: {
        2: buildMiteWash(5),
        4: { ...buildMiteWash(9), treatments: [FORMIC_STRIPS] },
        7: { broodPattern: 'spotty', temperament: 'nervous' },
        9: buildMiteWash(2),
        10: { notes: 'Check frame 4 for cups.' },
      },
    }),
    ...buildSeason(thistle, now, { lastVisitDaysAgo: 6, strengths: [4], honeyFrames: [1] }),
    ...buildSeason(willow, now, {
      lastVisitDaysAgo: 6,
      strengths: [6, 6, 7, 7, 7, 7],
      honeyFrames: [3, 4, 4, 5, 6, 7.5],
      events: {
        5: {
          ...buildMiteWash(7),
          reminderDays: 14,
          treatments: [{ ...FORMIC_STRIPS, hasReminder: true }],
        },
      },
    }),
    ...buildSeason(bramble, now, {
      lastVisitDaysAgo: 240,
      strengths: [6, 5, 5, 3],
      honeyFrames: [8, 7, 7, 6],
    }),
    ...buildSeason(soldNucleus, now, {
      lastVisitDaysAgo: 21,
      strengths: [2, 3, 4, 5],
      honeyFrames: [1, 1, 1.5, 2],
    }),
    ...[clover, heather, linden, bramble].map((hive) =>
      buildQuickVisit(hive, getPastInstant(now, 175), { treatments: [OXALIC_ACID] }),
    ),
    buildQuickVisit(linden, getPastInstant(now, 9), {
      feedings: [{ type: 'lightSyrup', amount: 2 }],
    }),
    buildQuickVisit(heather, getPastInstant(now, 13), { harvestKg: 14.5, notes: 'Pale and mild.' }),
    buildDraft(thistle, subMinutes(now, 5), {
      queenStatus: 'seen',
      broodPattern: 'solid',
      honeyFrames: 1.5,
      stepIndex: 3,
    }),
  ];
  return buildLogbook({
    yards: [orchard, meadow],
    hives: [clover, heather, linden, nucleus, thistle, willow, bramble, soldNucleus],
    inspections,
  });
}
