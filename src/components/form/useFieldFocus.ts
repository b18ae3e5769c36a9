import { use, useRef, useState, type RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { ScrollTargetContext } from '../ScrollBody';

interface FieldFocus {
  /** For the view that must stay above the keyboard while the input has focus. */
  fieldRef: RefObject<View | null>;
  isFocused: boolean;
  inputProps: TextInputProps;
}

export function useFieldFocus(): FieldFocus {
  const { colors, colorScheme } = useTheme();
  const scrollTargets = use(ScrollTargetContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  return {
    fieldRef,
    isFocused,
    inputProps: {
      keyboardAppearance: colorScheme,
      placeholderTextColor: colors.textMuted,
      cursorColor: colors.text,
      onFocus: () => {
        setIsFocused(true);
        scrollTargets?.setFocusedField(fieldRef.current);
      },
      onBlur: () => {
        setIsFocused(false);
        scrollTargets?.setFocusedField(null);
      },
    },
  };
}
