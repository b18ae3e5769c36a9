import type { Detail } from '../../components/DetailList';
import type { IconName } from '../../components/Icon';
import { FEEDING_ICONS, TOPIC_ICONS, WEATHER_ICONS } from '../../components/topicIcons';
import { formatFeedingAmount } from '../../domain/feeding';
import { formatFieldValue } from '../../domain/fieldValues';
import { formatPercent } from '../../domain/formatting';
import type { InspectionField } from '../../domain/inspectionValidation';
import {
  FEEDING_TYPE_LABELS,
  INFESTATION_RATE,
  INSPECTION_FIELD_LABELS,
} from '../../domain/labels';
import { listTreatmentDetails } from '../../domain/treatmentDetails';
import type { CalendarDate, Inspection, Settings } from '../../domain/types';
import { calculateInfestationRate, isRateHigh, requiresMiteCount } from '../../domain/varroa';
import { STEP_TITLES, type StepId } from '../../domain/wizardSteps';
import type { Topic } from '../../theme/palette';

export interface DetailSection {
  /** The wizard step that edits the section. */
  stepId: StepId;
  title: string;
  icon: IconName;
  topic?: Topic;
  details: Detail[];
  text?: string;
}

function listFieldDetails(
  visit: Inspection,
  { tempUnit }: Settings,
  fields: InspectionField[],
): Detail[] {
  return fields.map((field) => ({
    label: INSPECTION_FIELD_LABELS[field],
    value: formatFieldValue(visit, field, tempUnit),
  }));
}

function createStepSection(
  stepId: StepId,
  icon: IconName,
  topic: Topic,
  details: Detail[],
): DetailSection {
  return { stepId, title: STEP_TITLES[stepId], icon, topic, details };
}

function createVarroaSection(visit: Inspection, settings: Settings): DetailSection {
  const details = listFieldDetails(visit, settings, [
    'varroaMethod',
    'mitesCounted',
    'sampleSize',
  ]).filter(({ value }) => value !== null);
  const rate = calculateInfestationRate(visit);
  if (rate !== null) {
    details.push({
      label: INFESTATION_RATE,
      value: formatPercent(rate) + (isRateHigh(rate, settings.miteThreshold) ? ', high' : ''),
    });
  }
  return createStepSection('varroa', TOPIC_ICONS.varroa, 'varroa', details);
}

function listCareSections(
  { feedings, treatments }: Inspection,
  today: CalendarDate,
): DetailSection[] {
  const sections = treatments.map<DetailSection>((treatment) => ({
    stepId: 'care',
    title: treatment.product,
    icon: TOPIC_ICONS.treatment,
    topic: 'info',
    details: listTreatmentDetails(treatment, today),
  }));
  const [firstFeeding] = feedings;
  if (firstFeeding) {
    const details = feedings.map((feeding) => ({
      label: FEEDING_TYPE_LABELS[feeding.type],
      value: formatFeedingAmount(feeding),
    }));
    sections.unshift({
      stepId: 'care',
      title: 'Feeding',
      icon: FEEDING_ICONS[firstFeeding.type],
      topic: 'info',
      details,
    });
  }
  return sections;
}

function listInspectionSections(
  visit: Inspection,
  settings: Settings,
  today: CalendarDate,
): DetailSection[] {
  const listDetails = (...fields: InspectionField[]): Detail[] =>
    listFieldDetails(visit, settings, fields);
  const careSections = listCareSections(visit, today);
  const noCareSection = {
    ...createStepSection('care', TOPIC_ICONS.treatment, 'info', []),
    text: 'None given',
  };
  return [
    createStepSection(
      'queen',
      TOPIC_ICONS.queen,
      'brood',
      listDetails('queenStatus', 'queenCells'),
    ),
    createStepSection(
      'brood',
      TOPIC_ICONS.brood,
      'brood',
      listDetails('broodPattern', 'broodFrames'),
    ),
    createStepSection(
      'stores',
      TOPIC_ICONS.stores,
      'honey',
      listDetails('honeyFrames', 'pollenLevel'),
    ),
    createStepSection(
      'strength',
      TOPIC_ICONS.strength,
      'strength',
      listDetails('strength', 'beeFrames'),
    ),
    createVarroaSection(visit, settings),
    ...(careSections.length > 0 ? careSections : [noCareSection]),
    createStepSection(
      'conditions',
      WEATHER_ICONS[visit.weatherCondition ?? 'cloudy'],
      'info',
      listDetails('temperament', 'weatherCondition', 'temperatureC', 'wind'),
    ),
  ];
}

/** A quick visit shows only what it recorded. */
function listQuickVisitSections(
  visit: Inspection,
  settings: Settings,
  today: CalendarDate,
): DetailSection[] {
  const sections = listCareSections(visit, today);
  if (requiresMiteCount(visit.varroaMethod)) sections.push(createVarroaSection(visit, settings));
  if (visit.harvestKg !== null) {
    sections.push({
      stepId: 'stores',
      title: 'Harvest',
      icon: TOPIC_ICONS.harvest,
      topic: 'honey',
      details: listFieldDetails(visit, settings, ['harvestKg']),
    });
  }
  return sections;
}

export function listDetailSections(
  visit: Inspection,
  settings: Settings,
  today: CalendarDate,
): DetailSection[] {
  const listSections = visit.kind === 'full' ? listInspectionSections : listQuickVisitSections;
  return [
    ...listSections(visit, settings, today),
    {
      stepId: 'conditions',
      title: INSPECTION_FIELD_LABELS.notes,
      icon: TOPIC_ICONS.notes,
      details: [],
      text: visit.notes || 'No notes',
    },
  ];
}
