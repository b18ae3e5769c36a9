import type { IconName } from '../../components/Icon';
import { TOPIC_ICONS, WEATHER_ICONS } from '../../components/topicIcons';
import { describeFeeding } from '../../domain/feeding';
import { formatCount, formatNumber, joinDetails } from '../../domain/formatting';
import {
  NOT_RECORDED,
  QUEEN_STATUS_SUMMARIES,
  STRENGTH_UNIT,
  TEMPERAMENT_LABELS,
  VARROA_METHOD_LABELS,
} from '../../domain/labels';
import type { Inspection, Settings } from '../../domain/types';
import { requiresSampleSize } from '../../domain/varroa';
import {
  describeBroodPattern,
  describeMiteCount,
  describePollen,
  describeStrength,
  describeWeather,
} from '../../domain/visitDescriptions';
import { STEP_IDS, type StepId } from '../../domain/wizardSteps';
import type { Topic } from '../../theme/palette';

interface SummaryInput {
  inspection: Inspection;
  previous: Inspection | null;
  settings: Settings;
}

interface StepSummary {
  icon: IconName;
  topic: Topic;
  title: string;
  detail?: string;
}

function describeChange(
  { inspection, previous }: SummaryInput,
  field: 'broodFrames' | 'honeyFrames' | 'strength',
): string | null {
  const value = inspection[field];
  const previousValue = previous?.[field] ?? null;
  if (value === null || previousValue === null) return null;
  if (value === previousValue) return 'No change';
  return `${value > previousValue ? 'Up' : 'Down'} ${formatNumber(Math.abs(value - previousValue))}`;
}

function summarizeQueen({ inspection: { queenStatus, queenCells } }: SummaryInput): StepSummary {
  const cellCount = queenCells ? formatCount(queenCells, 'queen cell') : 'No queen cells';
  return {
    icon: TOPIC_ICONS.queen,
    topic: 'brood',
    title: queenStatus ? QUEEN_STATUS_SUMMARIES[queenStatus] : NOT_RECORDED,
    detail: queenCells === null ? undefined : cellCount,
  };
}

function summarizeBrood(input: SummaryInput): StepSummary {
  const { broodPattern, broodFrames } = input.inspection;
  return {
    icon: TOPIC_ICONS.brood,
    topic: 'brood',
    title: broodPattern ? describeBroodPattern(broodPattern) : NOT_RECORDED,
    detail: joinDetails([
      broodFrames !== null && formatCount(broodFrames, 'frame'),
      describeChange(input, 'broodFrames'),
    ]),
  };
}

function summarizeStores(input: SummaryInput): StepSummary {
  const { honeyFrames, pollenLevel } = input.inspection;
  return {
    icon: TOPIC_ICONS.stores,
    topic: 'honey',
    title: honeyFrames === null ? NOT_RECORDED : `${formatCount(honeyFrames, 'frame')} of honey`,
    detail: joinDetails([
      describeChange(input, 'honeyFrames'),
      pollenLevel && describePollen(pollenLevel),
    ]),
  };
}

function summarizeStrength(input: SummaryInput): StepSummary {
  const { strength, beeFrames } = input.inspection;
  return {
    icon: TOPIC_ICONS.strength,
    topic: 'strength',
    title: strength === null ? NOT_RECORDED : `${describeStrength(strength)} ${STRENGTH_UNIT}`,
    detail: joinDetails([
      describeChange(input, 'strength'),
      beeFrames !== null && `${formatCount(beeFrames, 'frame')} of bees`,
    ]),
  };
}

function summarizeVarroa({ inspection, settings }: SummaryInput): StepSummary {
  const { varroaMethod, mitesCounted, sampleSize } = inspection;
  const mites = describeMiteCount(inspection, settings.miteThreshold);
  if (!mites || !varroaMethod)
    return { icon: TOPIC_ICONS.varroa, topic: 'varroa', title: 'No mite test' };
  return {
    icon: mites.isHigh ? TOPIC_ICONS.warning : TOPIC_ICONS.varroa,
    topic: mites.isHigh ? 'danger' : 'varroa',
    title: mites.text,
    detail: joinDetails([
      VARROA_METHOD_LABELS[varroaMethod],
      requiresSampleSize(varroaMethod) && `${mitesCounted} in ${sampleSize}`,
    ]),
  };
}

function describeCare({ feedings, treatments }: Inspection): string {
  if (feedings.length > 0) return treatments.length > 0 ? 'Fed and treated' : 'Fed';
  return treatments.length > 0 ? 'Treated' : 'No feeding or treatment';
}

function summarizeCare({ inspection }: SummaryInput): StepSummary {
  return {
    icon: TOPIC_ICONS.treatment,
    topic: 'info',
    title: describeCare(inspection),
    detail: joinDetails([
      ...inspection.feedings.map(describeFeeding),
      ...inspection.treatments.map(({ product }) => product),
    ]),
  };
}

function summarizeConditions({ inspection, settings }: SummaryInput): StepSummary {
  const { temperament, weatherCondition, notes } = inspection;
  return {
    icon: weatherCondition ? WEATHER_ICONS[weatherCondition] : 'bee',
    topic: 'info',
    title: temperament ? `${TEMPERAMENT_LABELS[temperament]} bees` : NOT_RECORDED,
    detail: joinDetails([
      describeWeather(inspection, settings.tempUnit),
      notes.trim() !== '' && 'Note',
    ]),
  };
}

const SUMMARIZERS: Record<StepId, (input: SummaryInput) => StepSummary> = {
  queen: summarizeQueen,
  brood: summarizeBrood,
  stores: summarizeStores,
  strength: summarizeStrength,
  varroa: summarizeVarroa,
  care: summarizeCare,
  conditions: summarizeConditions,
};

/** One summary per step, in step order. */
export function summarizeSteps(input: SummaryInput): StepSummary[] {
  return STEP_IDS.map((stepId) => SUMMARIZERS[stepId](input));
}
