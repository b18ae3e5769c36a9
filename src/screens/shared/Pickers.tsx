import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDependencies } from '../../context/DependencyContext';
import { toCalendarDate, toLocalInstant } from '../../domain/dates';
import { DATE_LIMITS } from '../../domain/limits';
import type { CalendarDate } from '../../domain/types';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useTheme } from '../../theme/ThemeProvider';

interface PickerProps extends Omit<
  DateTimePickerProps,
  'colorScheme' | 'accentColor' | 'renderDialog'
> {
  title: string;
}

/** The device's date or time picker. It is open for as long as it is mounted. */
export function Picker({ title, ...pickerProps }: PickerProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const { colorScheme, colors } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DateTimePicker
      {...pickerProps}
      colorScheme={colorScheme}
      accentColor={colors.infoAccent}
      renderDialog={(picker, onDone) => (
        <Dialog title={title} onDismiss={pickerProps.onDismiss}>
          {picker}
          <ButtonRow>
            <Button label="Cancel" variant="secondary" flex={1} onPress={pickerProps.onDismiss} />
            <Button label="Done" flex={1} onPress={onDone} />
          </ButtonRow>
        </Dialog>
      )}
    />
  );
}

interface DatePickerProps {
  title: string;
  date: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onPick: (date: CalendarDate) => void;
  /** Called whether or not a date was picked. */
  onClose: () => void;
}

export function DatePicker({
  title,
  date,
  minDate = DATE_LIMITS.min,
  maxDate = DATE_LIMITS.max,
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const [, dateInRange = date] = [minDate, date, maxDate].sort();
  return (
    <Picker
      title={title}
      mode="date"
      value={toLocalInstant(dateInRange, 12)}
      minimumDate={toLocalInstant(minDate)}
      maximumDate={toLocalInstant(maxDate, 23, 59)}
      onConfirm={(instant) => {
        onClose();
        onPick(toCalendarDate(instant));
      }}
      onDismiss={onClose}
    />
  );
}
