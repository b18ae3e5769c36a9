import { useState, type ReactNode } from 'react';

import { SaveErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import { formatDate, formatTime } from '../../domain/formatting';
import type { CalendarDate, Inspection } from '../../domain/types';
import { STEP_IDS, STEP_TITLES } from '../../domain/wizardSteps';
import { useSaveAction } from '../../hooks/useSaveAction';
import { discardDraft, moveDraftToNow } from '../../services/draftService';

function describeDraft(
  { inspectedOn, inspectedAt, stepIndex }: Inspection,
  today: CalendarDate,
): string {
  const day = inspectedOn === today ? 'today' : `on ${formatDate(inspectedOn, today)}`;
  const stepId = STEP_IDS[stepIndex];
  const step = stepId ? `step ${stepIndex + 1}, ${STEP_TITLES[stepId]}` : 'the summary';
  return `You started one ${day} at ${formatTime(inspectedAt)} and reached ${step}.`;
}

interface DraftPromptProps {
  draft: Inspection;
  onOpenWizard: () => void;
  onDismiss: () => void;
}

export function DraftPrompt({ draft, onOpenWizard, onDismiss }: DraftPromptProps): ReactNode {
  const services = useServices();
  const today = useToday();
  const [isAskingForDate, setIsAskingForDate] = useState(false);
  const { runSave, hasFailed, retrySave } = useSaveAction();
  const draftDate = formatDate(draft.inspectedOn, today);
  const commonActions = (
    <>
      <Button label="Cancel" variant="plain" onPress={onDismiss} />
      {hasFailed && <SaveErrorBanner onRetry={retrySave} />}
    </>
  );

  if (isAskingForDate) {
    return (
      <Dialog
        icon="calendar-blank-outline"
        title="Which date?"
        message={`This inspection is dated ${draftDate}.`}
        onDismiss={onDismiss}
      >
        <Button label={`Keep ${draftDate}`} size="footer" onPress={onOpenWizard} />
        <Button
          label="Use today"
          variant="secondary"
          onPress={() => runSave(() => moveDraftToNow(services, draft).then(onOpenWizard))}
        />
        {commonActions}
      </Dialog>
    );
  }
  return (
    <Dialog
      icon={TOPIC_ICONS.draft}
      title="Unfinished inspection"
      message={describeDraft(draft, today)}
      onDismiss={onDismiss}
    >
      <Button
        label="Resume"
        size="footer"
        onPress={draft.inspectedOn < today ? () => setIsAskingForDate(true) : onOpenWizard}
      />
      <Button
        label="Discard"
        variant="danger"
        onPress={() => runSave(() => discardDraft(services, draft.id).then(onOpenWizard))}
      />
      {commonActions}
    </Dialog>
  );
}
