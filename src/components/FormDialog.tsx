import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveErrorBanner } from './Banner';
import { Button, ButtonRow } from './Button';
import { DIALOG_CARD_CLASSES } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeProvider';

interface FormDialogProps {
  title: string;
  onCancel: () => void;
  /** Absent when each option in the body saves by itself. */
  submit?: { label: string; onPress: () => void; isDisabled?: boolean; isDestructive?: boolean };
  /** Present while the last write has failed. */
  onRetry?: () => void;
  submitCount?: number;
  children: ReactNode;
}

/**
 * The content of a `transparentModal` route. A `Modal` would not do: on Android it is a separate
 * window, which receives no keyboard events. The card is anchored at the top, and its buttons stay
 * outside the scrolling fields, so both remain above the keyboard.
 */
export function FormDialog({
  title,
  onCancel,
  submit,
  onRetry,
  submitCount,
  children,
}: FormDialogProps): ReactNode {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView testID="form-dialog" behavior="padding" style={tw`flex-1 bg-scrim`}>
      <View
        style={[tw`flex-1 px-4`, { paddingTop: top + 12, paddingBottom: Math.max(bottom, 12) }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={tw.style(DIALOG_CARD_CLASSES)}
        >
          <ScrollBody isInDialog submitCount={submitCount}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {children}
          </ScrollBody>
          <View style={tw`gap-2 px-5 pb-5 pt-1`}>
            {onRetry && <SaveErrorBanner onRetry={onRetry} />}
            <ButtonRow>
              <Button label="Cancel" variant="secondary" flex={1} onPress={onCancel} />
              {submit && (
                <Button
                  label={submit.label}
                  variant={submit.isDestructive ? 'danger' : 'primary'}
                  flex={1}
                  isDisabled={submit.isDisabled}
                  onPress={submit.onPress}
                />
              )}
            </ButtonRow>
          </View>
          <DoubleTapGuard />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
