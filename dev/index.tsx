import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { openSettingsDialog, PreviewPanel } from './panel/PreviewPanel';
import { createPreviewDevice } from './previewDevice';
import { previewOptions } from './previewOptions';
import { browserFileAccess } from './standIns/browserFileAccess';
import { applyFontScale } from './standIns/fontScale';
import { openPreviewDatabase } from './standIns/previewDatabase';
import { PreviewDateTimePicker } from './standIns/PreviewDateTimePicker';
import type { AppDependencies } from '../src/services/appDependencies';

const device = createPreviewDevice();

const dependencies: AppDependencies = {
  openDatabase: async () =>
    device.storage.attachConnection(await openPreviewDatabase(device.getCurrentTime())),
  reminderScheduler: device.scheduler,
  fileAccess: browserFileAccess,
  DateTimePicker: PreviewDateTimePicker,
  getCurrentTime: device.getCurrentTime,
  openSystemSettings: openSettingsDialog,
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  isScreenReaderEnabled: () => Promise.resolve(false),
  getFontScale: () => previewOptions.fontScale,
  setSystemAppearance: (appearance) => {
    document.body.style.colorScheme = appearance === 'system' ? '' : appearance;
  },
};

applyFontScale(previewOptions.fontScale);
registerRootComponent(() => <App dependencies={dependencies} />);
createRoot(document.body.appendChild(document.createElement('div'))).render(
  <PreviewPanel device={device} />,
);
