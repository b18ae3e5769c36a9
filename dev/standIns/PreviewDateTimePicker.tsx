import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { previewOptions } from '../previewOptions';
import { Calendar } from './Calendar';
import { StepButton } from '../../src/components/form/StepButton';
import { Text } from '../../src/components/Text';
import { formatTime } from '../../src/domain/formatting';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { useTheme } from '../../src/theme/ThemeProvider';

const TIME_UNITS = [
  { label: 'Hour', minuteCount: 60 },
  { label: 'Minute', minuteCount: 1 },
];

function TimeSteppers({
  value,
  onChange,
}: {
  value: Date;
  onChange: (value: Date) => void;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3 pb-3`}>
      <Text variant="display" classes="text-center tabular-nums">
        {formatTime(value.toISOString())}
      </Text>
      {TIME_UNITS.map(({ label, minuteCount }) => {
        const stepTime = (direction: 1 | -1): void =>
          onChange(addMinutes(value, direction * minuteCount));
        return (
          <View key={label} style={tw`flex-row items-center justify-between`}>
            <StepButton fieldLabel={label} direction={-1} onStep={stepTime} />
            <Text variant="label">{label}</Text>
            <StepButton fieldLabel={label} direction={1} onStep={stepTime} />
          </View>
        );
      })}
    </View>
  );
}

export function PreviewDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  renderDialog,
}: DateTimePickerProps): ReactNode {
  const [pickedValue, setPickedValue] = useState(value);
  if (previewOptions.fault === 'render-error') throw new Error('Simulated render error');

  const picker =
    mode === 'date' ? (
      <Calendar
        value={pickedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setPickedValue}
      />
    ) : (
      <TimeSteppers value={pickedValue} onChange={setPickedValue} />
    );
  return renderDialog(picker, () => onConfirm(pickedValue));
}
