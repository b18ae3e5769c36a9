import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Choice, type ChoiceContent, type ChoiceVariant } from './Choice';
import { Field } from './Field';
import { useTheme } from '../../theme/ThemeProvider';
import { DOUBLE_TAP_MS } from '../../theme/timing';

export interface ChoiceOption<Value> extends ChoiceContent {
  value: Value;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  getContent?: (value: Value) => Omit<ChoiceContent, 'label'>,
): ChoiceOption<Value>[] {
  return values.map((value) => ({ value, label: labels[value], ...getContent?.(value) }));
}

interface ChoiceGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, a tap on the selected option clears it. */
  onClear?: () => void;
  variant: ChoiceVariant;
  /** When absent, each option is as wide as its label and the options wrap. */
  columnCount?: number;
  error?: string;
  /** A button that follows the last option. */
  action?: ReactNode;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  isLabelHidden,
  isOptional,
  hint,
  options,
  value,
  onChange,
  onClear,
  variant,
  columnCount,
  error,
  action,
}: ChoiceGroupProps<Value>): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  const lastPressTimeRef = useRef(0);
  const isSmall = variant !== 'row' && variant !== 'card';
  const stackedColumnCount = isSmall ? undefined : 1;
  const visibleColumnCount = isStacked ? stackedColumnCount : columnCount;
  const isTextOnly = isNarrow && visibleColumnCount !== 1 && variant === 'row';

  function handlePress(pressedValue: Value, pressTime: number): void {
    const isDoubleTap = pressTime - lastPressTimeRef.current < DOUBLE_TAP_MS;
    lastPressTimeRef.current = pressTime;
    if (pressedValue !== value || !onClear) onChange(pressedValue);
    else if (!isDoubleTap) onClear();
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View
        role="radiogroup"
        aria-label={label}
        style={tw.style('flex-row flex-wrap', isSmall && isNarrow ? 'gap-1' : 'gap-2')}
      >
        {options.map(({ value: optionValue, ...content }) => (
          <Choice
            key={optionValue}
            {...content}
            graphic={isTextOnly ? undefined : content.graphic}
            variant={variant}
            isSelected={optionValue === value}
            isClearable={onClear !== undefined}
            hasCheckMark={!isSmall && !isTextOnly}
            columnCount={visibleColumnCount}
            onPress={() => handlePress(optionValue, Date.now())}
          />
        ))}
        {action}
      </View>
    </Field>
  );
}
