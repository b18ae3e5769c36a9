import type { Flow } from './flow';

export const RECORD_FLOWS: Flow[] = [
  {
    name: 'settings',
    async run(app, capture) {
      await app.tapButtons(/^Clover/, 'Hive record');
      await capture('hive-record', 'Period');
      await app.tapButtons('Go back', 'Go back', 'Menu', 'Settings');
      await capture('top', 'Display');
      await app.scrollBy(4000);
      await capture('end', 'About');
      await app.tapButtons('Reminder time');
      await capture('reminder-time', 'Minute');
      await app.tapButtons('Cancel', 'Export a spreadsheet');
      await capture('spreadsheet', 'Save CSV');
      await app.tapButtons('Go back', 'Treatment record');
      await capture('treatment-record', 'Share PDF');
      await app.tapButtons('All hives');
      await capture('treatment-filter', 'Yard');
    },
  },
  {
    name: 'backup',
    async run(app, capture) {
      await app.tapButtons('Menu', 'Settings', 'Backup and restore');
      await capture('overview', 'Save backup');
      const backupPath = await app.downloadFile('Save backup');
      await capture('saved', 'Backup saved');
      await app.tapButtons('Restore a backup');
      await capture('choose-file', 'Choose file');
      await app.chooseFile({ name: 'a.json', mimeType: 'text/plain', buffer: Buffer.from('{"f') });
      await capture('refused', 'This backup is cut short or damaged');
      await app.chooseFile(backupPath);
      await capture('preview', 'In the backup');
      await app.tapButtons('Restore');
      await capture('restored', 'Logbook restored');
      await app.tapButtons('Done', 'Menu', 'Settings', 'Backup and restore', 'Undo last restore');
      await capture('undo-preview', 'In the safety copy');
    },
  },
];
