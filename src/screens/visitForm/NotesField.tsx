import type { ReactNode } from 'react';

import { changeFields, type FormControls } from './formControls';
import { TextField } from '../../components/form/TextField';
import { INSPECTION_FIELD_LABELS } from '../../domain/labels';

export function NotesField({
  controls: { form, errors, applyEdit },
}: {
  controls: FormControls;
}): ReactNode {
  const { kind, notes } = form.inspection;
  return (
    <TextField
      label={INSPECTION_FIELD_LABELS.notes}
      isLabelHidden
      multiline
      placeholder={
        kind === 'full' ? 'Notes, or what to bring next time' : INSPECTION_FIELD_LABELS.notes
      }
      value={notes}
      onChangeText={(text) => applyEdit(changeFields({ notes: text }))}
      error={errors.notes}
    />
  );
}
