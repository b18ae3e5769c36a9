import type { ReactNode } from 'react';

/** A picker opens when it is mounted and calls exactly one of `onConfirm` and `onDismiss`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
  /**
   * Wraps an inline picker in the app's dialog, whose Done button calls `onDone` and whose Cancel
   * button calls `onDismiss`. A picker that has a system dialog of its own does not call it.
   */
  renderDialog: (picker: ReactNode, onDone: () => void) => ReactNode;
}
