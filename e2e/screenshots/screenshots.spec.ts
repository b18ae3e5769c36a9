import { copyFileSync } from 'node:fs';

import { test } from '../support/fixtures';
import { DEVICES, runTour, TOURS } from '../tours/runTour';

/** Long enough for a fade to end and for a list to render the rows that scrolled into view. */
const SETTLE_MS = 400;

const VARIANTS = {
  phone: { device: DEVICES.phone },
  'phone-long-text': { device: DEVICES.phone, scenario: 'long-text' },
  'phone-large-text': { device: DEVICES.phone, fontScale: 2 },
  small: { device: DEVICES.small, scenario: 'long-text' },
  tablet: { device: DEVICES.tablet, scenario: 'long-text' },
};

const README_IMAGES = {
  'phone-light/apiary/all': 'apiary',
  'phone-light/wizard/brood': 'brood',
  'phone-dark/wizard/finish': 'finish',
  'phone-dark/hive/detail': 'hive',
};

test.use({ deviceScaleFactor: 2 });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const directoryName = `${variantName}-${colorScheme}`;
    for (const tour of TOURS) {
      test(`${directoryName} ${tour.name}`, async ({ app, page }) => {
        await page.emulateMedia({ colorScheme });
        await runTour(app, tour, variant, async (stateName, stateIndex) => {
          const fileName = `${tour.name}-${String(stateIndex).padStart(2, '0')}-${stateName}.png`;
          const path = `dist/screenshots/${directoryName}/${fileName}`;
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path });

          const readmeImage = README_IMAGES[`${directoryName}/${tour.name}/${stateName}`];
          if (readmeImage) copyFileSync(path, `docs/images/${readmeImage}.png`);
        });
      });
    }
  }
}
