import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/formatting';
import { parseNumber } from '../../domain/numbers';
import type { Topic } from '../../theme/palette';
import { useTheme } from '../../theme/ThemeProvider';
import { Card } from '../Card';
import { ChoiceGroup } from './ChoiceGroup';
import { Field } from './Field';
import { Stepper, type NumberFieldProps } from './Stepper';

interface QuantityControlProps extends NumberFieldProps {
  topic: Topic;
  unit: string;
  oneTapValues: readonly number[];
  /** The one-tap value to mark as "last". */
  lastValue?: number | null;
  /** Called instead of `onChangeText` for a one-tap value. */
  onChooseText?: (text: string) => void;
  isClearable?: boolean;
}

/** A large stepper above a line of one-tap values. */
export function QuantityControl({
  topic,
  oneTapValues,
  lastValue,
  onChooseText,
  isClearable,
  ...stepperProps
}: QuantityControlProps): ReactNode {
  const { tw } = useTheme();
  const { label, text, onChangeText, rule, error } = stepperProps;
  return (
    <Card>
      <Field label={label} topic={topic} error={error}>
        <View style={tw`py-1`}>
          <Stepper {...stepperProps} size="display" />
        </View>
        <ChoiceGroup
          label={label}
          isLabelHidden
          variant="figure"
          columnCount={oneTapValues.length}
          options={oneTapValues.map((value) => ({
            value,
            label: formatNumber(value),
            hint: value === lastValue ? 'last' : undefined,
          }))}
          value={parseNumber(text, rule).value}
          onChange={(value) => (onChooseText ?? onChangeText)(formatNumber(value))}
          onClear={isClearable ? () => onChangeText('') : undefined}
        />
      </Field>
    </Card>
  );
}
