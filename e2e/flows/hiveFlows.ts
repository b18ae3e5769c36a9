import type { Flow } from './flow';

export const HIVE_FLOWS: Flow[] = [
  {
    name: 'first-run',
    scenario: '',
    async run(app, capture) {
      await capture('apiary', 'No hives yet');
      await app.tapButtons('Menu');
      await capture('menu', 'Settings');
      await app.tapButtons('Archived hives');
      await capture('no-archived-hives', 'No archived hives');
      await app.tapButtons('Go back', 'Menu', 'Settings', 'Treatment record');
      await capture('no-treatments', 'No treatments yet');
      await app.tapButtons('Go back', 'Export a spreadsheet');
      await capture('no-visits', 'No visits yet');
      await app.tapButtons('Go back', 'Go back', 'Add hive');
      await capture('add-hive', 'New yard');
      await app.getField('Name').fill('Hive A');
      await app.tapButtons('New yard');
      await capture('new-yard', 'New yard');
      await app.tapButtons('Save');
      await capture('one-hive', 'No inspections');
      await app.tapButtons('Hive A');
      await capture('new-hive', 'No check planned');
      await app.tapButtons('Edit hive', 'Archive');
      await app.tapRadio('Reason', 'Sold');
      await app.tapButtons('Archive');
      for (const name of ['Hive A', 'Hive B', 'Hive C', 'Hive D']) {
        await app.tapButtons('Add hive');
        await app.getField('Name').fill(name);
        await app.tapButtons('Save');
      }
      await app.tapRadio('Filter hives', 'Due 0');
      await capture('nothing-due', 'Nothing is due');
      await app.tapRadio('Filter hives', 'Attention 0');
      await capture('nothing-flagged', 'Nothing flagged');
      await app.tapButtons('Menu', 'Archived hives', 'Restore Hive A');
      await capture('restore-name-in-use', 'Choose a new name');
    },
  },
  {
    name: 'apiary',
    async run(app, capture) {
      await capture('all', 'All 6');
      await app.scrollBy(2000);
      await capture('scrolled', 'Resume');
      await app.tapButtons('Add hive');
      await app.getField('Name').fill('x'.repeat(43));
      await app.tapRadio('Yard', /^Home orchard/);
      await capture('add-hive-error', /^Too long/);
      await app.tapButtons('Cancel');
      await capture('discard-changes', 'Discard changes?');
      await app.tapButtons('Discard', /^Home orchard.*rename yard/);
      await capture('rename-yard', 'Rename yard');
      await app.tapButtons('Cancel', /^Resume Thistle/);
      await capture('draft-prompt', 'Unfinished inspection');
      await app.tapButtons('Cancel');
      await app.pressPanelButton('+1 day');
      await app.tapButtons(/^Resume Thistle/, 'Resume');
      await capture('draft-date-prompt', 'Which date?');
      await app.tapButtons('Cancel', 'Menu', 'Archived hives');
      await app.pressPanelButton('Fail writes');
      await app.tapButtons(/^Restore Bramble/);
      await capture('archived-failed-write', 'Retry');
      await app.tapButtons(/^Bramble/);
      await capture('archived-hive', 'Archived');
    },
  },
  {
    name: 'many-hives',
    scenario: 'baseline',
    async run(app, capture) {
      await capture('search-and-backup-prompt', 'Back up');
      await app.getField('Search hives').fill('zz');
      await capture('no-match', 'No hives found');
    },
  },
  {
    name: 'hive',
    async run(app, capture) {
      await app.tapButtons(/^Linden/);
      await capture('detail', 'Building up');
      await app.scrollBy(600);
      await capture('mite-chart', 'Mite rate');
      await app.scrollBy(600);
      await capture('history', '1:1 syrup, 2 L');
      await app.tapButtons(/^Next check in/);
      await capture('next-check', 'Pick a date');
      await app.tapButtons('Cancel', 'Edit hive');
      await capture('edit', "Queen's year");
      await app.tapButtons('Delete');
      await capture('delete', 'Archive instead');
      await app.tapButtons('Archive instead');
      await capture('archive', 'Absconded');
    },
  },
  {
    name: 'visit',
    async run(app, capture) {
      await app.pressPanelButton('Denied');
      await app.scrollBy(4000);
      await app.tapButtons(/^Thistle/);
      await capture('one-inspection-alerts-off', 'Trends appear after two inspections');
      await app.tapButtons('Go back');
      await app.scrollBy(4000);
      await app.tapButtons(/^Willow/);
      await capture('running-treatment', 'Storing honey');
      await app.tapButtons(/^Friday, Jun 11/);
      await capture('detail', 'Queen status');
      await app.scrollBy(4000);
      await capture('detail-end', 'Notes');
      await app.tapButtons('Delete');
      await capture('delete', 'Keep it');
      await app.tapButtons('Keep it', 'Edit');
      await capture('edit', 'Save changes');
    },
  },
];
