import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** The body, which does its own scrolling: a `ScrollBody` or a `List`. */
  children: ReactNode;
}

/** A fixed header and footer around a body, clear of the system bars and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { tw } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <View
        style={[
          tw`w-full max-w-content flex-1 self-center`,
          {
            paddingTop: Math.max(top, 8),
            paddingRight: right,
            paddingBottom: footer ? Math.max(bottom, 12) : bottom,
            paddingLeft: left,
          },
        ]}
      >
        {header}
        <View style={tw`flex-1`}>{children}</View>
        {footer && <View style={tw`gap-2 px-4 pt-2`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
