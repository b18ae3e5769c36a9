import { expect, test } from '../support/fixtures';
import { WIDE_VIEWPORT } from '../support/Preview';
import { enterMinimalVisit } from '../support/visits';

async function addAndInspectHive(app) {
  await app.tapButtons('Add hive');
  await app.getField('Name').fill('Hive 🐝');
  await app.tapButtons('Save', 'Hive 🐝', 'Start inspection');
  await enterMinimalVisit(app);
  await app.tapButtons('7 days');
}

test('a hive is added, inspected and opened from its reminder a week later', async ({
  app,
  page,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await app.open();
  await addAndInspectHive(app);
  await expect(app.getReminders('Pending')).toHaveText([/Time to check Hive 🐝Thu, Jun 24/]);
  await app.tapButtons('Go back');

  await app.pressPanelButton('+7 days');
  await app.getReminders('Delivered').click();

  await expect(app.getButton('Due today')).toBeVisible();
  await expect(app.getButton('Thursday, Jun 17')).toContainText('Strength 6');
});

test('the same flow works with the network cut', async ({ app, page, context }) => {
  await app.open();
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await addAndInspectHive(app);

  await expect(app.getControl('img', 'Colony strength, oldest first: 6')).toBeVisible();
  await expect(app.getControl('img', 'Honey stores, oldest first: 4')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('a reload in mid-wizard keeps the entered values and the step', async ({ app, page }) => {
  await app.open('?scenario=sample');
  await app.tapButtons('Inspect Linden');
  await app.tapRadio('Queen status', 'Queenless');
  await app.tapButtons('Next');
  await app.tapRadio('Brood frames', '7');
  await app.waitUntilStored();

  await page.reload();
  await app.tapButtons('Resume Linden', 'Resume');

  await expect(app.getField('Brood frames')).toHaveValue('7');
  await app.tapButtons('Back');
  await expect(app.getRadio('Queen status', 'Queenless')).toBeChecked();
});

test('an inspection whose every autosave failed is still saved on retry', async ({ app }) => {
  await app.open('?scenario=sample');
  await app.pressPanelButton('Fail writes');
  await app.tapButtons('Inspect Linden');
  await enterMinimalVisit(app);
  await app.tapButtons('7 days');
  await expect(app.getText("Couldn't save — storage may be full")).toBeVisible();

  await app.pressPanelButton('Working');
  await app.tapButtons('Retry');

  await expect(app.getButton('Next check in 7 days')).toBeVisible();
});

test('Apiary keeps its scroll position while a hive is open', async ({ app }) => {
  await app.open('?scenario=baseline');
  const row = app.getButton('Hive 22');
  await row.scrollIntoViewIfNeeded();
  const originalBox = await row.boundingBox();

  await app.tapButtons('Hive 22');
  await expect(app.getButton('Start inspection')).toBeVisible();
  await app.tapButtons('Go back');

  await expect.poll(() => row.boundingBox()).toEqual(originalBox);
});
