import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { STEP_IDS, STEP_TITLES, type StepId } from '../../domain/wizardSteps';
import { useTheme } from '../../theme/ThemeProvider';

export function StepProgress({ stepId }: { stepId: StepId }): ReactNode {
  const { tw } = useTheme();
  const stepIndex = STEP_IDS.indexOf(stepId);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Inspection progress"
      aria-valuemin={0}
      aria-valuemax={STEP_IDS.length}
      aria-valuenow={stepIndex + 1}
      style={tw`flex-row gap-1 px-4 pb-3`}
    >
      {STEP_IDS.map((id, index) => (
        <View key={id} style={tw`h-1.5 flex-1 rounded-full bg-divider`}>
          {index <= stepIndex && <FadeIn style={tw`flex-1 rounded-full bg-primary`} />}
        </View>
      ))}
    </View>
  );
}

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
