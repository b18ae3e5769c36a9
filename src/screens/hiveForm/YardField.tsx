import { useState, type ReactNode } from 'react';

import { ChoiceGroup } from '../../components/form/ChoiceGroup';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Yard } from '../../domain/types';
import { useTheme } from '../../theme/ThemeProvider';

const NEW_YARD = 'New yard';

interface YardFieldProps {
  yards: Yard[];
  yardName: string;
  onChange: (yardName: string) => void;
  error?: string;
}

export function YardField({ yards, yardName, onChange, error }: YardFieldProps): ReactNode {
  const { tw } = useTheme();
  /** While a new name is being typed, the selection to which cancelling returns. */
  const [previousYardName, setPreviousYardName] = useState<string | null>(null);
  const hasYards = yards.length > 0;

  if (previousYardName !== null) {
    const cancelNewYard = (): void => {
      onChange(previousYardName);
      setPreviousYardName(null);
    };
    return (
      <TextField
        label={NEW_YARD}
        isOptional
        autoFocus
        placeholder="Home orchard"
        value={yardName}
        onChangeText={onChange}
        action={<IconButton icon="close" label="Cancel new yard" onPress={cancelNewYard} />}
        error={error}
      />
    );
  }

  function startNewYard(): void {
    setPreviousYardName(yardName);
    onChange('');
  }

  return (
    <ChoiceGroup
      label="Yard"
      isOptional
      variant="chip"
      options={yards.map(({ name }) => ({ value: name, label: name }))}
      value={yardName}
      onChange={onChange}
      onClear={() => onChange('')}
      action={
        <Touchable
          label={NEW_YARD}
          onPress={startNewYard}
          style={tw.style(
            'flex-row items-center justify-center gap-2 rounded-choice bg-surfaceRaised',
            hasYards ? 'grow' : 'px-4',
          )}
        >
          <Icon name="plus" />
          {!hasYards && <Text variant="label">{NEW_YARD}</Text>}
        </Touchable>
      }
    />
  );
}
