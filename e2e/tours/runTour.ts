import { expect } from '@playwright/test';

import { HIVE_TOURS } from './hiveTours';
import { RECORD_TOURS } from './recordTours';
import type { Tour } from './tour';
import { VISIT_TOURS } from './visitTours';
import type { Preview } from '../support/Preview';

export const TOURS = [...HIVE_TOURS, ...VISIT_TOURS, ...RECORD_TOURS];

export const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export async function runTour(
  app: Preview,
  tour: Tour,
  { device, scenario = 'sample', fontScale = 1 },
  handleState: (stateName: string, stateIndex: number) => Promise<unknown>,
) {
  await app.page.setViewportSize(device.viewport);
  await app.setSafeArea(device.insets);
  await app.open(`?fontScale=${fontScale}&scenario=${tour.scenario ?? scenario}`);
  let stateIndex = 0;
  await tour.run(app, async (stateName, visibleText) => {
    await expect(app.getText(visibleText)).toBeVisible();
    await handleState(stateName, stateIndex++);
  });
}
