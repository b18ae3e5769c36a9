import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { STEP_IDS, type StepId } from '../../domain/wizardSteps';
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
