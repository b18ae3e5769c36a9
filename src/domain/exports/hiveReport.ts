import { describeArchiving } from '../archive';
import { calculateZeroBasedTicks, STRENGTH_TICKS } from '../chartGeometry';
import { describeFeeding } from '../feeding';
import { formatFieldValue } from '../fieldValues';
import { formatCount, formatDate } from '../formatting';
import {
  ALL_TIME,
  CHART_TITLES,
  INSPECTION_FIELD_LABELS,
  INSPECTION_KIND_LABELS,
  QUEEN_STATUS_SUMMARIES,
  SCREEN_TITLES,
  STRENGTH_RANGE,
  STRENGTH_UNIT,
} from '../labels';
import { getMarkingColor } from '../queen';
import { formatTreatmentPeriod } from '../treatment';
import type { CalendarDate, Hive, Inspection, Settings } from '../types';
import {
  describeHarvest,
  describeMiteCount,
  describePollen,
  describeWeather,
  formatKilograms,
} from '../visitDescriptions';
import { renderHtml, type HtmlValue } from './html';
import { renderChart } from './printChart';
import {
  renderDocument,
  createColumn,
  type PrintLine,
  renderTable,
  type PrintColumn,
} from './printLayout';

interface HiveReport {
  hive: Hive;
  /** Oldest first. */
  visits: Inspection[];
  /** Null for all time. */
  year: number | null;
  settings: Settings;
  today: CalendarDate;
}

function formatFrames(frameCount: number | null): PrintLine {
  return frameCount !== null && formatCount(frameCount, 'frame');
}

function listCareLines({ feedings, treatments, harvestKg, inspectedOn }: Inspection): PrintLine[] {
  return [
    ...feedings.map(describeFeeding),
    ...treatments.map((treatment) =>
      [treatment.product, treatment.dose, formatTreatmentPeriod(treatment, inspectedOn)]
        .filter(Boolean)
        .join(', '),
    ),
    harvestKg !== null && describeHarvest(harvestKg),
  ];
}

function createColumns({ tempUnit, miteThreshold }: Settings): PrintColumn<Inspection>[] {
  return [
    createColumn('Date', 11.5, ({ inspectedOn }) => [formatDate(inspectedOn, null)]),
    createColumn('Queen', 11, ({ queenStatus, queenCells }) => [
      queenStatus ? QUEEN_STATUS_SUMMARIES[queenStatus] : INSPECTION_KIND_LABELS.quick,
      queenCells !== null && queenCells > 0 && formatCount(queenCells, 'cell'),
    ]),
    createColumn('Brood', 10, (visit) => [
      formatFieldValue(visit, 'broodPattern', tempUnit),
      formatFrames(visit.broodFrames),
    ]),
    createColumn('Honey and pollen', 14, ({ honeyFrames, pollenLevel }) => [
      formatFrames(honeyFrames),
      pollenLevel && describePollen(pollenLevel),
    ]),
    createColumn('Strength and bees', 10, ({ strength, beeFrames }) => [
      strength !== null && `${strength} ${STRENGTH_UNIT}`,
      formatFrames(beeFrames),
    ]),
    createColumn('Varroa', 12, (visit) => {
      const mites = describeMiteCount(visit, miteThreshold);
      return mites ? [mites.text, formatFieldValue(visit, 'varroaMethod', tempUnit)] : [];
    }),
    createColumn('Temperament and weather', 15.5, (visit) => [
      formatFieldValue(visit, 'temperament', tempUnit),
      describeWeather({ ...visit, wind: null }, tempUnit),
      describeWeather({ ...visit, weatherCondition: null, temperatureC: null }, tempUnit),
    ]),
    createColumn('Feeding, treatment and harvest', 16, listCareLines),
  ];
}

function renderCharts(visits: Inspection[]): HtmlValue {
  const inspections = visits.filter(({ kind }) => kind === 'full');
  if (inspections.length === 0) return null;
  const dateLabels = inspections.map(({ inspectedOn }) => formatDate(inspectedOn, null));
  const strengthValues = inspections.flatMap(({ strength }) => strength ?? []);
  const honeyValues = inspections.flatMap(({ honeyFrames }) => honeyFrames ?? []);
  const charts = [
    {
      title: `${CHART_TITLES.strength} (${STRENGTH_RANGE})`,
      values: strengthValues,
      ticks: STRENGTH_TICKS,
    },
    {
      title: `${CHART_TITLES.honey} (frames)`,
      values: honeyValues,
      ticks: calculateZeroBasedTicks(honeyValues),
    },
  ];
  return renderHtml`<div class="charts">${charts.map((chart) => renderChart({ ...chart, dateLabels }))}</div>`;
}

export function renderHiveReport({ hive, visits, year, settings, today }: HiveReport): string {
  const harvestKg = visits.reduce((total, visit) => total + (visit.harvestKg ?? 0), 0);
  return renderDocument({
    category: SCREEN_TITLES.hiveReport,
    title: hive.name,
    today,
    facts: {
      Period: year === null ? ALL_TIME : String(year),
      Visits: String(visits.length),
      Yard: hive.yardName,
      Queen:
        hive.queenYear === null ? null : `${hive.queenYear} (${getMarkingColor(hive.queenYear)})`,
      [INSPECTION_FIELD_LABELS.harvestKg]: harvestKg > 0 ? formatKilograms(harvestKg) : null,
      Archived: hive.archivedOn && describeArchiving(hive, null),
      Note: hive.note,
    },
    body: [
      renderCharts(visits),
      renderTable(createColumns(settings), visits, ({ notes }) => notes),
    ],
  });
}
