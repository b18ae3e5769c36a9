import { createContext, use, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useTheme } from '../theme/ThemeProvider';

/** True inside a route that is itself presented modally. */
export const ModalRouteContext = createContext(false);

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer inside the safe area. The backdrop and Android's Back button dismiss it. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const content = (
    // A view that is collapsed out of the native tree would not receive the escape gesture.
    <View
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[tw`flex-1 bg-scrim px-4`, { paddingTop: top + 12, paddingBottom: bottom + 12 }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
      <DoubleTapGuard key={label} />
    </View>
  );

  // iOS can drop one of two simultaneous dismissals, so a modal route gets no second native modal.
  if (use(ModalRouteContext)) {
    return (
      <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
