import type { ReactNode } from 'react';

import type { StepProps } from './stepProps';
import { QuantityControl } from '../../../components/form/QuantityControl';
import { pluralizeNoun } from '../../../domain/formatting';
import { NUMBER_RULES } from '../../../domain/limits';
import { listOneTapValues } from '../../../domain/numbers';
import type { Topic } from '../../../theme/palette';
import { bindNumberField, changeNumberText } from '../../visitForm/formControls';

interface FrameFieldProps extends Pick<StepProps, 'controls' | 'previous'> {
  field: 'broodFrames' | 'honeyFrames' | 'beeFrames';
  topic: Topic;
  isOptional?: boolean;
}

export function FrameField({
  controls,
  previous,
  field,
  topic,
  isOptional,
}: FrameFieldProps): ReactNode {
  const lastValue = previous?.[field] ?? null;
  return (
    <QuantityControl
      {...bindNumberField(controls, field, lastValue ?? 0)}
      topic={topic}
      unit={pluralizeNoun(controls.form.inspection[field], 'frame')}
      oneTapValues={listOneTapValues(lastValue, NUMBER_RULES[field])}
      lastValue={lastValue}
      onChooseText={(text) => controls.applyChoice(changeNumberText(field, text))}
      isClearable={isOptional}
    />
  );
}
