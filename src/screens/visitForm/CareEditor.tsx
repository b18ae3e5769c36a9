import { useState, type ReactNode } from 'react';

import { FeedingEditor } from './FeedingEditor';
import { changeFields, type FormControls } from './formControls';
import { TreatmentEditor } from './TreatmentEditor';
import { removeItem, upsertItem } from '../../domain/collections';
import { createTreatment } from '../../domain/treatment';
import type { Inspection } from '../../domain/types';

/** An id that the visit does not have yet stands for a new entry. */
export interface CareEntry {
  kind: 'feeding' | 'treatment';
  id: string;
}

interface CareEditorProps {
  entry: CareEntry;
  controls: Pick<FormControls, 'form' | 'applyEdit'>;
  onClose: () => void;
}

/**
 * Replaces the visit's own view, within its route, while a feeding or treatment is edited. Each
 * valid state of the entry goes into the visit at once, so that a draft autosaves it.
 */
export function CareEditor({ entry, controls, onClose }: CareEditorProps): ReactNode {
  const [inspection] = useState(controls.form.inspection);
  const { feedings, treatments } = inspection;

  function applyChanges(changes: Partial<Inspection>): void {
    controls.applyEdit(changeFields(changes));
  }

  function applyAndClose(changes: Partial<Inspection>): void {
    applyChanges(changes);
    onClose();
  }

  const actions = { onSave: onClose, onCancel: () => applyAndClose({ feedings, treatments }) };

  if (entry.kind === 'feeding') {
    const savedFeeding = feedings.find(({ id }) => id === entry.id);
    return (
      <FeedingEditor
        {...actions}
        savedFeeding={savedFeeding}
        onChange={(values) =>
          applyChanges({
            feedings: upsertItem(feedings, {
              id: entry.id,
              inspectionId: inspection.id,
              ...values,
            }),
          })
        }
        onRemove={
          savedFeeding && (() => applyAndClose({ feedings: removeItem(feedings, entry.id) }))
        }
      />
    );
  }
  const savedTreatment = treatments.find(({ id }) => id === entry.id);
  return (
    <TreatmentEditor
      {...actions}
      initialTreatment={savedTreatment ?? createTreatment(entry.id, inspection)}
      onChange={(treatment) => applyChanges({ treatments: upsertItem(treatments, treatment) })}
      onRemove={
        savedTreatment && (() => applyAndClose({ treatments: removeItem(treatments, entry.id) }))
      }
    />
  );
}
