import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { STEP_IDS, STEP_TITLES, type StepId } from '../../domain/wizardSteps';
import { useTheme } from '../../theme/ThemeProvider';

export function StepHeading({ stepId }: { stepId: StepId }): ReactNode {
  const { tw } = useTheme();
  const title = STEP_TITLES[stepId];
  const position = `${STEP_IDS.indexOf(stepId) + 1} of ${STEP_IDS.length}`;
  useAnnouncement(`${title}, step ${position}`);
  return (
    <View style={tw`flex-row items-baseline gap-3`}>
      <Text role="heading" variant="headline" classes="flex-1">
        {title}
      </Text>
      <Text variant="caption" color="textMuted">
        {position}
      </Text>
    </View>
  );
}
