import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FrameField } from './FrameField';
import type { StepProps } from './stepProps';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { Stepper } from '../../../components/form/Stepper';
import { StrengthSlider } from '../../../components/form/StrengthSlider';
import { Text } from '../../../components/Text';
import { STRENGTH_UNIT } from '../../../domain/labels';
import { useTheme } from '../../../theme/ThemeProvider';
import { bindNumberField, changeFields } from '../../visitForm/formControls';

const MIDDLE_SCORE = 5;

export function StrengthStep({ controls, previous }: StepProps): ReactNode {
  const { tw, isStacked } = useTheme();
  const separator = isStacked ? '\n' : ' · ';
  const score = bindNumberField(controls, 'strength', previous?.strength ?? MIDDLE_SCORE);
  return (
    <>
      <Card>
        <Field
          label={score.label}
          topic="strength"
          hint={previous ? `Last time ${previous.strength}` : undefined}
          error={score.error}
        >
          <View style={tw`py-1`}>
            <Stepper {...score} size="display" unit={STRENGTH_UNIT} />
          </View>
          <StrengthSlider
            label="Strength"
            value={controls.form.inspection.strength}
            initialValue={score.initialValue}
            onChange={(strength) => controls.applyEdit(changeFields({ strength }))}
          />
          <View style={tw`flex-row justify-between gap-3 pt-1`}>
            <Text variant="caption" color="textMuted" classes="shrink">
              {`${score.rule.min}${separator}Very weak`}
            </Text>
            <Text variant="caption" color="textMuted" classes="shrink text-right">
              {`${score.rule.max}${separator}Booming`}
            </Text>
          </View>
        </Field>
      </Card>
      <FrameField
        controls={controls}
        previous={previous}
        field="beeFrames"
        topic="strength"
        isOptional
      />
    </>
  );
}
