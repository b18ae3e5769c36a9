import type { ReactNode } from 'react';
import { View } from 'react-native';

import { summarizeSteps } from './stepSummaries';
import type { Wizard } from './useWizard';
import { Banner, SaveErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { playLightImpact } from '../../components/haptics';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import { formatDateOrToday } from '../../domain/formatting';
import { ACTION_LABELS, SCREEN_TITLES } from '../../domain/labels';
import type { Inspection } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';
import { IntervalButtons } from '../shared/IntervalButtons';

const TITLE = 'Finish';

interface FinishActionsProps {
  wizard: Wizard;
  isLatest: boolean;
}

function FinishActions({
  wizard: { state, isEditing, finishInspection, saveChanges },
  isLatest,
}: FinishActionsProps): ReactNode {
  const { tw } = useTheme();
  if (isEditing)
    return (
      <Button label={ACTION_LABELS.saveChanges} icon="check" size="footer" onPress={saveChanges} />
    );
  if (!isLatest) {
    return (
      <>
        <Banner
          icon="history"
          title="There is a later inspection"
          detail="The next check stays as it is."
        />
        <Button
          label="Save inspection"
          icon="check"
          size="footer"
          onPress={() => finishInspection(null)}
        />
      </>
    );
  }

  function finishWithoutReminder(): void {
    playLightImpact();
    finishInspection(null);
  }

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2 pl-1`}>
        <Text role="heading" variant="title">
          {SCREEN_TITLES.nextCheck}
        </Text>
        <Button label="No reminder" variant="secondary" onPress={finishWithoutReminder} />
      </View>
      <IntervalButtons startDate={state.form.inspection.inspectedOn} onChoose={finishInspection} />
    </>
  );
}

interface FinishViewProps extends FinishActionsProps {
  hiveName: string;
  previous: Inspection | null;
  onBack: () => void;
}

export function FinishView({
  wizard,
  hiveName,
  previous,
  isLatest,
  onBack,
}: FinishViewProps): ReactNode {
  const { tw, isStacked } = useTheme();
  const settings = useSettings();
  const today = useToday();
  const { inspection } = wizard.state.form;
  useAnnouncement(TITLE);

  const actions = <FinishActions wizard={wizard} isLatest={isLatest} />;
  const subtitle = (
    <View style={tw`mr-4 max-w-[45%] items-end`}>
      <Text variant="captionStrong" numberOfLines={1}>
        {hiveName}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatDateOrToday(inspection.inspectedOn, today)}
      </Text>
    </View>
  );
  // Nothing can be pressed where Next was, because a glove may tap it twice.
  const footer = (
    <>
      {wizard.retrySave && <SaveErrorBanner onRetry={wizard.retrySave} />}
      {!isStacked && actions}
      <View style={tw`flex-row items-center gap-2`}>
        <Button label="Back" variant="secondary" size="footer" flex={1} onPress={onBack} />
        <View style={{ flex: 2.36 }}>
          {isLatest && !wizard.isEditing && !isStacked && (
            <Text variant="caption" color="textMuted" classes="text-center">
              Your choice saves the visit
            </Text>
          )}
        </View>
      </View>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} onBack={onBack} action={subtitle} />}
      footer={footer}
    >
      <ScrollBody>
        {/* At this text size the actions are too tall for the footer, and the summary would hide them. */}
        {isStacked && actions}
        <RowGroup>
          {summarizeSteps({ inspection, previous, settings }).map((summary, stepIndex) => (
            <ListRow
              key={stepIndex}
              {...summary}
              onPress={() => wizard.dispatch({ type: 'openFromFinish', stepIndex })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
