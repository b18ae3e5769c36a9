import type { ReactNode } from 'react';

import { SaveErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useServices } from '../../context/DependencyContext';
import { INSPECTION_KIND_LABELS } from '../../domain/labels';
import type { Inspection } from '../../domain/types';
import { useSaveAction } from '../../hooks/useSaveAction';
import { deleteInspection } from '../../services/inspectionService';

interface DeleteVisitDialogProps {
  visit: Inspection;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteVisitDialog({
  visit,
  onDeleted,
  onDismiss,
}: DeleteVisitDialogProps): ReactNode {
  const services = useServices();
  const { runSaveOnce, hasFailed, retrySave } = useSaveAction();
  const subject = INSPECTION_KIND_LABELS[visit.kind].toLowerCase();
  const hasCare = visit.feedings.length + visit.treatments.length > 0;
  return (
    <Dialog
      icon={TOPIC_ICONS.delete}
      topic="danger"
      title={`Delete this ${subject}?`}
      message={`${hasCare ? 'Its feedings and treatments go with it. ' : ''}This can't be undone.`}
      onDismiss={onDismiss}
    >
      <Button label="Keep it" size="footer" onPress={onDismiss} />
      <Button
        label={`Delete ${subject}`}
        variant="danger"
        onPress={() => runSaveOnce(() => deleteInspection(services, visit.id).then(onDeleted))}
      />
      {hasFailed && <SaveErrorBanner onRetry={retrySave} />}
    </Dialog>
  );
}
