import { copyFileSync, rmSync } from 'node:fs';

import { DEVICES, runFlow, FLOWS } from '../flows/runFlow';
import { test } from '../support/fixtures';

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
    for (const flow of FLOWS) {
      test(`${directoryName} ${flow.name}`, async ({ app, page }) => {
        const outputDirectory = `dist/screenshots/${directoryName}/${flow.name}`;
        rmSync(outputDirectory, { recursive: true, force: true });
        await page.emulateMedia({ colorScheme });
        await runFlow(app, flow, variant, async (stateName, stateIndex) => {
          const path = `${outputDirectory}/${String(stateIndex).padStart(2, '0')}-${stateName}.png`;
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path });

          const readmeImage = README_IMAGES[`${directoryName}/${flow.name}/${stateName}`];
          if (readmeImage) copyFileSync(path, `docs/images/${readmeImage}.png`);
        });
      });
    }
  }
}
