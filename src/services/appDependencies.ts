import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { FileAccess } from './fileAccess';
import type { ReminderScheduler } from './reminderScheduler';
import type { SqlConnection } from '../db/database';
import type { Appearance } from '../domain/types';

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
  openDatabase: () => Promise<SqlConnection>;
  reminderScheduler: ReminderScheduler;
  fileAccess: FileAccess;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getCurrentTime: () => Date;
  openSystemSettings: () => Promise<void>;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** The system text size as a multiple of the default. */
  getFontScale: () => number;
  /** Makes the keyboard, system dialogs and system bars follow the appearance setting. */
  setSystemAppearance: (appearance: Appearance) => void;
}
