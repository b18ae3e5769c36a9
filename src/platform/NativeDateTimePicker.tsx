import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import type { DateTimePickerProps } from '../services/dateTimePicker';

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      // The deprecated `onChange` also fires on cancel, with the original date.
      onValueChange: (_event, pickedValue) => onConfirm(pickedValue),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    // Dismissing rejects when the dialog's activity is already gone.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

function IosPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onConfirm,
  renderDialog,
}: DateTimePickerProps): ReactNode {
  const [pickedValue, setPickedValue] = useState(value);
  return renderDialog(
    // The calendar has a fixed width, for which it needs the dialog's side padding too.
    <View style={{ alignItems: 'center', marginHorizontal: -20 }}>
      <InlinePicker
        testID="inline-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, nextValue) => setPickedValue(nextValue)}
      />
    </View>,
    () => onConfirm(pickedValue),
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
