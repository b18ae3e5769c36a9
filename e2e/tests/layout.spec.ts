import { DEVICES, runFlow, FLOWS } from '../flows/runFlow';
import { expect, test } from '../support/fixtures';
import {
  findHorizontalOverflow,
  findSeriousViolations,
  findSmallTargets,
} from '../support/layoutChecks';
import { enterMinimalVisit, enterReferenceVisit } from '../support/visits';

const CHECKS = [
  ['has 56 dp targets at 390×844', findSmallTargets, { device: DEVICES.phone }],
  ['has no serious axe violation', findSeriousViolations, { device: DEVICES.phone }],
  [
    'has no horizontal overflow at 320',
    findHorizontalOverflow,
    { device: DEVICES.small, scenario: 'long-text' },
  ],
  [
    'has no horizontal overflow at 200% text',
    findHorizontalOverflow,
    { device: DEVICES.phone, fontScale: 2 },
  ],
];

// A dialog that is still fading in would be measured at a lower contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const flow of FLOWS) {
  for (const [description, findProblems, variant] of CHECKS) {
    test(`${flow.name} ${description}`, async ({ app, page }) => {
      await runFlow(app, flow, variant, async (stateName) => {
        expect.soft(await findProblems(page), stateName).toEqual([]);
      });
    });
  }
}

test('the name field and Save are visible in the space above a keyboard', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await app.open();

  await app.tapButtons('Add hive');

  await expect(app.getField('Name')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('the focused notes field scrolls clear of a keyboard', async ({ app, page }) => {
  await app.open('?scenario=sample');
  await app.tapButtons('Linden', 'Saturday, Jun 12', 'Notes');
  await app.tap(app.getField('Notes'));

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(app.getField('Notes')).toBeInViewport({ ratio: 1 });
});

test('Next scrolls to an error that is out of view', async ({ app, page }) => {
  await page.setViewportSize(DEVICES.small.viewport);
  await app.open('?scenario=sample');

  await app.tapButtons('Inspect Linden', 'Next');

  await expect(app.getText('Choose what you saw of the queen.')).toBeInViewport({ ratio: 1 });
});

test('a routine inspection needs no scrolling at 390×844', async ({ app }) => {
  await app.setSafeArea(DEVICES.phone.insets);
  await app.open('?scenario=sample');
  const hiddenHeights = [];
  const measureHiddenHeight = async () => {
    const scrollArea = await app.getScrollArea();
    hiddenHeights.push(await scrollArea.evaluate((area) => area.scrollHeight - area.clientHeight));
  };

  await app.tapButtons('Inspect Linden');
  await enterReferenceVisit(app, { onStepFilled: measureHiddenHeight });
  await measureHiddenHeight();

  expect(hiddenHeights).toEqual(Array(8).fill(0));
});

test('a double tap on the last Next sets no reminder', async ({ app }) => {
  await app.open('?scenario=sample');
  await app.tapButtons('Inspect Linden');
  await enterMinimalVisit(app);
  await app.tapButtons('Back');

  await app.getButton('Next').dblclick();
  await app.waitUntilStored();

  await expect(app.getHeading('Finish')).toBeVisible();
});
