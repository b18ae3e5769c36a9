import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { TextField } from '../../components/form/TextField';
import { FormDialog } from '../../components/FormDialog';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { AppNavigation } from '../../navigation/routes';

interface NameDialogProps {
  title: string;
  submitLabel: string;
  initialName: string;
  validateName: (name: string) => string | undefined;
  saveName: (name: string) => Promise<void>;
}

/** The content of a dialog route that asks for one name. */
export function NameDialog({
  title,
  submitLabel,
  initialName,
  validateName,
  saveName,
}: NameDialogProps): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [name, setName] = useState(initialName);
  const { runSaveOnce, hasFailed } = useSaveAction();
  const { requestClose, discardDialog } = useCloseGuard(name !== initialName, () =>
    navigation.pop(),
  );
  const error = validateName(name);

  function submitName(): void {
    if (error !== undefined) return;
    runSaveOnce(async () => {
      await saveName(name);
      navigation.pop();
    });
  }

  return (
    <>
      <FormDialog
        title={title}
        onCancel={requestClose}
        submit={{ label: submitLabel, onPress: submitName, isDisabled: error !== undefined }}
        onRetry={hasFailed ? submitName : undefined}
      >
        <TextField
          label="Name"
          autoFocus
          autoCorrect={false}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          error={error}
        />
      </FormDialog>
      {discardDialog}
    </>
  );
}
