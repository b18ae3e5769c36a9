import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { TRANSITION_MS } from '../theme/timing';

/** Starts partly visible, so that the content can be read from the first frame. */
const INITIAL_OPACITY = 0.4;

export function FadeIn({ style, children }: { style: ViewStyle; children?: ReactNode }): ReactNode {
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(INITIAL_OPACITY));
  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: TRANSITION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);
  return <Animated.View style={[style, !isMotionReduced && { opacity }]}>{children}</Animated.View>;
}
