import type { Flow } from './flow';
import { Preview } from '../support/Preview';

export const FAULT_FLOWS: Flow[] = [
  {
    name: 'storage',
    async run(app, capture) {
      await app.pressPanelButton('Fail writes');
      await app.tapButtons(/^Inspect Clover/);
      await app.tapRadio('Queen status', 'Queen seen');
      await capture('failed-autosave', 'Retry');
      await app.tapButtons('Close', 'Discard', 'Add hive');
      await app.getField('Name').fill('Hazel');
      await app.tapButtons('Save');
      await capture('failed-dialog', 'Retry');
      await app.tapButtons('Cancel', 'Discard');
      await app.pressPanelButton('Stall');
      await app.tapButtons('Menu', 'Archived hives');
      await app.page.getByLabel('Loading').waitFor();
      await capture('loading', 'Archived hives');
      await app.pressPanelButton('Fail reads');
      await capture('failed-read', "Couldn't read your records");
      await app.pressPanelButton('Working');
      await app.tapButtons('Go back', 'Menu', 'Settings', 'Backup and restore');
      await app.getButton('Save backup').waitFor();
      await app.pressPanelButton('Stall');
      await app.tapButtons('Save backup');
      await capture('progress', 'Backup in progress');
    },
  },
  {
    name: 'start-up',
    scenario: '',
    async run(app, capture) {
      const url = app.page.url();
      await app.page.goto(`${url}&fault=newer-database`);
      await capture('newer-database', 'Update Broodbook');
      await app.page.goto(`${url}&fault=disk-full`);
      await capture('disk-full', /^Free some space/);
      await app.page.goto(`${url}&fault=render-error`);
      await app.tapButtons('Menu', 'Settings', 'Reminder time');
      await capture('render-error', 'Something went wrong');
      // A second tab holds the database's file lock, so this one cannot open it.
      await app.page.goto('about:blank');
      await new Preview(await app.page.context().newPage()).open();
      await app.page.bringToFront();
      await app.page.goto(url);
      await capture('unreadable', "Couldn't open your logbook");
    },
  },
];
