import type { ReactNode } from 'react';

import type { StepProps } from './stepProps';
import { RowGroup } from '../../../components/Card';
import { ChoiceGroup, createOptions } from '../../../components/form/ChoiceGroup';
import { StepperRow } from '../../../components/form/StepperRow';
import { Icon, type IconName } from '../../../components/Icon';
import { WEATHER_ICONS } from '../../../components/topicIcons';
import { listPrefilledWeatherFields } from '../../../domain/inspection';
import {
  INSPECTION_FIELD_LABELS,
  TEMPERAMENT_LABELS,
  TEMPERATURE_UNIT_LABELS,
  WEATHER_CONDITION_LABELS,
  WIND_LEVEL_LABELS,
} from '../../../domain/labels';
import {
  TEMPERAMENTS,
  WEATHER_CONDITIONS,
  WIND_LEVELS,
  type Temperament,
} from '../../../domain/types';
import { useTheme } from '../../../theme/ThemeProvider';
import { bindNumberField, changeFields } from '../../visitForm/formControls';
import { NotesField } from '../../visitForm/NotesField';

const MILD_TEMPERATURE_C = 20;

const TEMPERAMENT_ICONS: Record<Temperament, IconName> = {
  calm: 'emoticon-happy-outline',
  nervous: 'emoticon-confused-outline',
  defensive: 'emoticon-frown-outline',
  aggressive: 'emoticon-angry-outline',
};

const TEMPERAMENT_OPTIONS = createOptions(TEMPERAMENTS, TEMPERAMENT_LABELS, (temperament) => ({
  graphic: <Icon name={TEMPERAMENT_ICONS[temperament]} />,
}));
const WEATHER_OPTIONS = createOptions(
  WEATHER_CONDITIONS,
  WEATHER_CONDITION_LABELS,
  (condition) => ({
    graphic: <Icon name={WEATHER_ICONS[condition]} size={28} color="infoAccent" />,
  }),
);
const WIND_OPTIONS = createOptions(WIND_LEVELS, WIND_LEVEL_LABELS);

export function ConditionsStep({ controls, previous }: StepProps): ReactNode {
  const { isNarrow } = useTheme();
  const { form, errors, applyEdit } = controls;
  const { inspection } = form;
  const prefilledFields = listPrefilledWeatherFields(inspection);

  // A tap on a prefilled choice confirms it. Only the user's own choice is cleared by a tap.
  function getClearHandler(field: 'weatherCondition' | 'wind'): (() => void) | undefined {
    return prefilledFields.includes(field)
      ? undefined
      : () => applyEdit(changeFields({ [field]: null }));
  }

  return (
    <>
      <ChoiceGroup
        label={INSPECTION_FIELD_LABELS.temperament}
        isLabelHidden
        variant="row"
        columnCount={2}
        options={TEMPERAMENT_OPTIONS}
        value={inspection.temperament}
        onChange={(temperament) => applyEdit(changeFields({ temperament }))}
        error={errors.temperament}
      />
      <ChoiceGroup
        label={INSPECTION_FIELD_LABELS.weatherCondition}
        hint={prefilledFields.length > 0 ? 'Filled in from the last hive' : undefined}
        variant="tile"
        columnCount={isNarrow ? 3 : 5}
        options={WEATHER_OPTIONS}
        value={inspection.weatherCondition}
        onChange={(weatherCondition) => applyEdit(changeFields({ weatherCondition }))}
        onClear={getClearHandler('weatherCondition')}
      />
      <ChoiceGroup
        label={INSPECTION_FIELD_LABELS.wind}
        variant="tile"
        columnCount={3}
        options={WIND_OPTIONS}
        value={inspection.wind}
        onChange={(wind) => applyEdit(changeFields({ wind }))}
        onClear={getClearHandler('wind')}
      />
      <RowGroup>
        <StepperRow
          {...bindNumberField(
            controls,
            'temperatureC',
            previous?.temperatureC ?? MILD_TEMPERATURE_C,
          )}
          unit={TEMPERATURE_UNIT_LABELS[form.tempUnit]}
        />
      </RowGroup>
      <NotesField controls={controls} />
    </>
  );
}
