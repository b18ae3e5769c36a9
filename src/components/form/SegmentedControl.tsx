import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches a mode or unit. An observation is recorded with a `ChoiceGroup` instead. */
export function SegmentedControl<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { tw } = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap rounded-[28px] bg-surfaceRaised`}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              style={tw`grow p-1`}
            >
              <View
                style={tw.style(
                  'grow justify-center rounded-card px-2.5',
                  isSelected ? 'bg-primary' : 'bg-surfaceRaised',
                )}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  classes="text-center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
