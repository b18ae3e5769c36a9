import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ChoiceGroup, type ChoiceOption } from '../../components/form/ChoiceGroup';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';

interface FilterButtonProps<Value> {
  title: string;
  selectedLabel: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterButton<Value extends string | number>({
  title,
  selectedLabel,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactNode {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Touchable
        label={`${selectedLabel}, change ${title.toLowerCase()}`}
        onPress={() => setIsOpen(true)}
        style={tw`max-w-full grow flex-row items-center justify-between gap-2 rounded-[28px] bg-surfaceRaised py-2 pl-5 pr-3`}
      >
        <Text variant="label" classes="shrink">
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <Dialog title={title} onDismiss={() => setIsOpen(false)}>
          <ChoiceGroup
            label={title}
            isLabelHidden
            variant="chip"
            columnCount={1}
            options={options}
            value={value}
            onChange={chooseValue}
          />
          <Button label="Cancel" variant="plain" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
