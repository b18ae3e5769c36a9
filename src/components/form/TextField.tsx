import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { getMaxFontScale, TEXT_STYLES } from '../../theme/typography';
import { Icon, type IconName } from '../Icon';
import { Field } from './Field';
import { useFieldFocus } from './useFieldFocus';

// A line height misaligns the text of a single-line input on iOS.
const { fontFamily, fontSize } = TEXT_STYLES.body;

/** From this length, a multiline input reserves room for a paragraph. */
const LONG_TEXT_LENGTH = 60;

// `maxLength` is not offered: it counts UTF-16 units and silently cuts pasted text.
interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCorrect' | 'multiline' | 'inputMode' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder names the field instead. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  icon?: IconName;
  /** A button at the end of the input. */
  action?: ReactNode;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  icon,
  action,
  error,
  ...textInputProps
}: TextFieldProps): ReactNode {
  const { tw } = useTheme();
  const { fieldRef, isFocused, inputProps } = useFieldFocus();
  const { multiline, value } = textInputProps;
  return (
    <Field
      ref={fieldRef}
      label={isLabelHidden ? undefined : label}
      isOptional={isOptional}
      error={error}
    >
      <View
        style={tw.style('flex-row items-center rounded-input bg-surfaceRaised', icon && 'pl-4')}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          {...inputProps}
          {...textInputProps}
          aria-label={label}
          returnKeyType={multiline ? undefined : 'done'}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          style={[
            tw.style(
              'min-h-touch min-w-0 flex-1 px-4 py-3 text-text',
              icon && 'pl-3',
              multiline && 'max-h-40 py-4',
              multiline && value.length > LONG_TEXT_LENGTH && 'min-h-32',
            ),
            {
              fontFamily,
              fontSize,
              outlineStyle: 'solid',
              outlineWidth: 0,
              verticalAlign: multiline ? 'top' : 'middle',
            },
          ]}
        />
        {action}
        <View
          style={[
            tw.style(
              'absolute inset-0 rounded-input border border-outline',
              isFocused && 'border-2 border-primary',
              error !== undefined && 'border-2 border-dangerAccent',
            ),
            { pointerEvents: 'none' },
          ]}
        />
      </View>
    </Field>
  );
}
