import { screen } from '@testing-library/react-native';

import { buildInspection } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { chooseOption, pressButtons } from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const logbook = {
  hives: [linden],
  inspections: ['2026-08-01', '2027-06-10'].map((date) =>
    buildInspection(linden, parseLocalTime(date), { notes: `Note of ${date}` }),
  ),
};

test.each([
  ['Save CSV', 'savedFiles'],
  ['Share', 'sharedFiles'],
])('%j exports the spreadsheet of every visit', async (button, destination) => {
  const { fileAccess } = await renderApp(logbook);

  await pressButtons('Menu', 'Settings', 'Export a spreadsheet', button);

  expect(fileAccess[destination]).toMatchObject([
    { mimeType: 'text/csv', text: expect.stringMatching(/2026-08-01.*2027-06-10/s) },
  ]);
});

test.each([
  ['2026', ['Note of 2026']],
  ['All time', ['Note of 2026', 'Note of 2027']],
])('the hive record for %j is shared as a PDF', async (period, expectedNotes) => {
  const { fileAccess } = await renderApp(logbook);
  await pressButtons('Linden', 'Hive record');

  await chooseOption('Period', period);
  await pressButtons('Share PDF');

  expect(fileAccess.sharedFiles[0].html.match(/Note of \d+/g)).toEqual(expectedNotes);
});

test('a failed export is reported', async () => {
  const { fileAccess } = await renderApp(logbook);
  fileAccess.isDiskFull = true;

  await pressButtons('Linden', 'Hive record', 'Share PDF');

  expect(screen.getByText("Couldn't prepare the file")).toBeOnTheScreen();
});
