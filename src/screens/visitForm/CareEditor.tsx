import type { ReactNode } from 'react';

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

/** Replaces the visit's own view, within its route, while a feeding or treatment is edited. */
export function CareEditor({ entry, controls, onClose }: CareEditorProps): ReactNode {
  const { inspection } = controls.form;
  const { feedings, treatments } = inspection;

  function applyAndClose(changes: Partial<Inspection>): void {
    controls.applyEdit(changeFields(changes));
    onClose();
  }

  if (entry.kind === 'feeding') {
    const savedFeeding = feedings.find(({ id }) => id === entry.id);
    return (
      <FeedingEditor
        savedFeeding={savedFeeding}
        onSave={(values) =>
          applyAndClose({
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
        onClose={onClose}
      />
    );
  }
  const savedTreatment = treatments.find(({ id }) => id === entry.id);
  return (
    <TreatmentEditor
      initialTreatment={savedTreatment ?? createTreatment(entry.id, inspection)}
      onSave={(treatment) => applyAndClose({ treatments: upsertItem(treatments, treatment) })}
      onRemove={
        savedTreatment && (() => applyAndClose({ treatments: removeItem(treatments, entry.id) }))
      }
      onClose={onClose}
    />
  );
}
