import { expect } from '@playwright/test';

import { FAULT_FLOWS } from './faultFlows';
import type { Flow } from './flow';
import { HIVE_FLOWS } from './hiveFlows';
import { RECORD_FLOWS } from './recordFlows';
import { VISIT_FLOWS } from './visitFlows';
import type { Preview } from '../support/Preview';

export const FLOWS = [...HIVE_FLOWS, ...VISIT_FLOWS, ...RECORD_FLOWS, ...FAULT_FLOWS];

export const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export async function runFlow(
  app: Preview,
  flow: Flow,
  { device, scenario = 'sample', fontScale = 1 },
  handleState: (stateName: string, stateIndex: number) => Promise<unknown>,
) {
  await app.page.setViewportSize(device.viewport);
  await app.setSafeArea(device.insets);
  await app.open(`?fontScale=${fontScale}&scenario=${flow.scenario ?? scenario}`);
  let stateIndex = 0;
  await flow.run(app, async (stateName, visibleText) => {
    await expect(app.getText(visibleText)).toBeVisible();
    await handleState(stateName, stateIndex++);
  });
}
