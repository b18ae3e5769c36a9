import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from './Button';
import { HexagonIcon } from './illustrations/HexagonIcon';
import { MessageView } from './MessageView';
import { useHasElapsed } from './useHasElapsed';
import { useTheme } from '../theme/ThemeProvider';

/** Most reads finish sooner, and a spinner that flashes for one frame looks like a fault. */
const SPINNER_DELAY_MS = 300;

export interface LoadStatusProps {
  hasFailed: boolean;
  reload: () => void;
}

function DelayedSpinner(): ReactNode {
  const { tw, colors } = useTheme();
  const isVisible = useHasElapsed(SPINNER_DELAY_MS);
  return (
    <View style={tw`min-h-40 grow items-center justify-center`}>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.text} />}
    </View>
  );
}

/** Stands where the content will be while it loads, or after loading has failed. */
export function LoadStatus({ hasFailed, reload }: LoadStatusProps): ReactNode {
  if (!hasFailed) return <DelayedSpinner />;
  return (
    <MessageView
      illustration={<HexagonIcon name="alert-circle-outline" topic="danger" />}
      title="Couldn't read your records"
      message="Nothing has been changed."
    >
      <Button label="Retry" icon="refresh" onPress={reload} />
    </MessageView>
  );
}
