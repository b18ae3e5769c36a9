import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from './useHasElapsed';
import { DOUBLE_TAP_MS } from '../theme/timing';

/** Briefly covers its parent, so the second half of a double tap hits nothing that just opened. */
export function DoubleTapGuard(): ReactNode {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MS);
  return hasElapsed ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
