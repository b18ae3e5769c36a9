import type { ReactNode } from 'react';
import { Platform, TextInput, View, type KeyboardTypeOptions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { formatNumber } from '../../domain/formatting';
import { NOT_SET } from '../../domain/labels';
import type { NumberRule } from '../../domain/limits';
import { parseNumber, stepNumber } from '../../domain/numbers';
import { useTheme } from '../../theme/ThemeProvider';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { Text } from '../Text';
import { StepButton } from './StepButton';
import { useFieldFocus } from './useFieldFocus';

/** What every number control needs. The text is the state, so invalid input stays on screen. */
export interface NumberFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  rule: NumberRule;
  /** The value that minus and plus set when there is none. */
  initialValue: number;
  error?: string;
}

function getKeyboardType({ min, precision }: NumberRule): KeyboardTypeOptions {
  // The iOS decimal pad has no minus key.
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return precision < 1 ? 'decimal-pad' : 'number-pad';
}

interface StepperProps extends NumberFieldProps {
  size: 'display' | 'headline';
  unit?: string;
}

/** A long figure steps down one size, so that it fits between the buttons with its unit. */
function getFigureVariant(
  text: string,
  size: StepperProps['size'],
  isNarrow: boolean,
): TextVariant {
  if (text === '') return 'label';
  if (size === 'headline') return text.length > 3 && !isNarrow ? 'title' : size;
  return text.length > (isNarrow ? 2 : 4) ? 'headline' : size;
}

/** A figure that is also a text input, between minus and plus. */
export function Stepper({
  label,
  text,
  onChangeText,
  rule,
  initialValue,
  error,
  size,
  unit,
}: StepperProps): ReactNode {
  const { tw, isNarrow } = useTheme();
  const { fieldRef, isFocused, inputProps } = useFieldFocus();
  const isEmpty = text === '';
  const variant = getFigureVariant(text, size, isNarrow);
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  // Stable callbacks let the input and its buttons skip rendering when another field changes.
  const handleChangeText = useLatestCallback(onChangeText);
  const handleStep = useLatestCallback((direction: 1 | -1) => {
    const { value } = parseNumber(text, rule);
    onChangeText(formatNumber(value === null ? initialValue : stepNumber(value, direction, rule)));
  });

  return (
    <View ref={fieldRef} collapsable={false} style={tw`grow flex-row items-center gap-1`}>
      <StepButton fieldLabel={label} direction={-1} onStep={handleStep} />
      <View
        style={tw.style(
          'shrink grow flex-row items-center justify-center rounded-input',
          isFocused && 'bg-surfaceRaised',
        )}
      >
        {/* An input does not size itself to its text, so an invisible copy of the text does. */}
        <View
          style={tw.style(
            'min-h-touch min-w-touch shrink justify-center',
            (isEmpty || !unit) && 'grow',
          )}
        >
          <View aria-hidden style={tw`px-1 opacity-0`}>
            <Text variant={variant} numberOfLines={1} classes="tabular-nums">
              {isEmpty ? NOT_SET : text}
            </Text>
          </View>
          <TextInput
            {...inputProps}
            aria-label={label}
            value={text}
            onChangeText={handleChangeText}
            placeholder={isFocused ? undefined : NOT_SET}
            keyboardType={getKeyboardType(rule)}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[
              tw.style(
                'absolute h-full w-full p-0 tabular-nums',
                isEmpty || !unit ? 'text-center' : 'pr-1 text-right',
                error === undefined ? 'text-text' : 'text-danger',
              ),
              { fontFamily, fontSize, outlineStyle: 'solid', outlineWidth: 0 },
            ]}
          />
        </View>
        {unit !== undefined && !isEmpty && (
          <Text
            variant="body"
            color="textMuted"
            classes={variant === 'display' ? 'pr-4 pt-4' : 'pt-1'}
          >
            {unit}
          </Text>
        )}
      </View>
      <StepButton fieldLabel={label} direction={1} onStep={handleStep} />
    </View>
  );
}
