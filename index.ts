// `uuid` needs this polyfill to be loaded before it.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AccessibilityInfo, Appearance, PixelRatio } from 'react-native';

import { App } from './App';
import { openDatabase } from './src/platform/expoDatabase';
import { expoFileAccess } from './src/platform/expoFileAccess';
import { createExpoReminderScheduler } from './src/platform/expoReminderScheduler';
import { NativeDateTimePicker } from './src/platform/NativeDateTimePicker';
import type { AppDependencies } from './src/services/appDependencies';

const dependencies: AppDependencies = {
  openDatabase,
  reminderScheduler: createExpoReminderScheduler(),
  fileAccess: expoFileAccess,
  DateTimePicker: NativeDateTimePicker,
  getCurrentTime: () => new Date(),
  openSystemSettings: openSettings,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  getFontScale: () => PixelRatio.getFontScale(),
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
