import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { BULK_TIMEOUT_MS, WIDE_VIEWPORT } from '../support/Preview';

function listHiveRows(app) {
  return app.page.getByRole('button', { name: /, (Inspected|No inspections)/ }).allTextContents();
}

/** Returns the values that a progress bar showed while `runOperation` ran. */
async function recordProgress(page, runOperation) {
  const valuesHandle = await page.evaluateHandle(() => {
    const values = new Set();
    new MutationObserver(() => {
      const value = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
      if (value > 0 && value < 100) values.add(value);
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
    return values;
  });
  await runOperation();
  return valuesHandle.evaluate((values) => [...values]);
}

test('a backup restored into a fresh install has the same hives and pending reminders', async ({
  app,
  page,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await app.open('?scenario=sample');
  await expect(app.getReminders('Pending')).toHaveCount(4);
  await expect.poll(() => listHiveRows(app)).toHaveLength(6);
  const originalRows = await listHiveRows(app);
  const originalReminders = await app.getReminders('Pending').allTextContents();
  await app.tapButtons('Menu', 'Settings', 'Backup and restore');
  const backupPath = await app.downloadFile('Save backup');

  await app.open();
  await app.tapButtons('Restore a backup');
  await app.chooseFile(backupPath);
  await app.tapButtons('Restore', 'Done');

  await expect.poll(() => listHiveRows(app)).toEqual(originalRows);
  await expect(app.getReminders('Pending')).toHaveText(originalReminders);
});

test.describe('the large scenario', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('?scenario=large');
    await app.tapButtons('Menu', 'Settings');
  });

  test('backs up with visible progress', async ({ app, page }) => {
    await app.tapButtons('Backup and restore');

    const progressValues = await recordProgress(page, () => app.downloadFile('Save backup'));

    expect(progressValues.length).toBeGreaterThan(5);
  });

  test('restores with visible progress', async ({ app, page }) => {
    test.slow();
    await app.tapButtons('Backup and restore');
    const backupPath = await app.downloadFile('Save backup');
    await app.tapButtons('Restore a backup');
    await app.chooseFile(backupPath);
    await expect(app.getText('In the backup')).toBeVisible({ timeout: BULK_TIMEOUT_MS });

    const progressValues = await recordProgress(page, async () => {
      await app.tapButtons('Restore');
      await expect(app.getText('250 hives and 25,000 visits')).toBeVisible({
        timeout: BULK_TIMEOUT_MS,
      });
    });

    expect(progressValues.length).toBeGreaterThan(5);
  });

  test('exports every visit with visible progress', async ({ app, page }) => {
    await app.tapButtons('Export a spreadsheet');
    let csvPath;

    const progressValues = await recordProgress(page, async () => {
      csvPath = await app.downloadFile('Save CSV');
    });

    expect(progressValues.length).toBeGreaterThan(5);
    expect(readFileSync(csvPath, 'utf8').trim().split('\r\n')).toHaveLength(25_001);
  });
});
