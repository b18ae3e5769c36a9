import { screen } from '@testing-library/react-native';

import { buildDraft, buildHive, buildQuickVisit, buildYard } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import { chooseOption, listLabels, pressButtons, queryButton } from '../../../test/support/user';

const yard = buildYard('Orchard');
const ash = buildHive('Ash', { yardId: yard.id });
const bramble = buildHive('Bramble', { archivedOn: '2027-02-20' });
const ASH_ENTRY = 'Formic Pro, Ash · Orchard';
const BRAMBLE_ENTRY = 'Formic Pro, Bramble (archived)';

async function openTreatmentRecord() {
  const values = { treatments: [{}] };
  const device = await renderApp({
    yards: [yard],
    hives: [ash, bramble],
    inspections: [
      buildQuickVisit(bramble, parseLocalTime('2024-12-31'), values),
      buildQuickVisit(ash, parseLocalTime('2026-01-01'), values),
      buildDraft(ash, parseLocalTime('2027-06-17'), values),
    ],
  });
  await pressButtons('Menu', 'Settings', 'Treatment record');
  return device;
}

async function chooseFilter(filterName, option) {
  await pressButtons(new RegExp(`change ${filterName}`, 'i'));
  await chooseOption(filterName, option);
}

test('lists the saved treatments of active and archived hives, newest first', async () => {
  await openTreatmentRecord();

  expect(listLabels('button', /^Formic Pro/)).toEqual([ASH_ENTRY, BRAMBLE_ENTRY]);
});

test('offers the years that have saved treatments', async () => {
  await openTreatmentRecord();

  await pressButtons('All time');

  expect(listLabels('radio')).toEqual(['All time', '2026', '2024']);
});

test.each([
  ['Year', '2024', BRAMBLE_ENTRY],
  ['Yard', 'Orchard', ASH_ENTRY],
])('filters by %s', async (filterName, option, expectedEntry) => {
  await openTreatmentRecord();

  await chooseFilter(filterName, option);

  expect(listLabels('button', /^Formic Pro/)).toEqual([expectedEntry]);
});

test('offers no export when the filters match nothing', async () => {
  await openTreatmentRecord();

  await chooseFilter('Year', '2024');
  await chooseFilter('Yard', 'Orchard');

  expect(screen.getByText('No treatments here')).toBeOnTheScreen();
  expect(queryButton('Share PDF')).toBeNull();
});

test.each([
  ['Save CSV', 'savedFiles', 'text'],
  ['Share PDF', 'sharedFiles', 'html'],
  ['Print', 'printedDocuments', 'html'],
])('%j exports only the filtered treatments', async (button, destination, contentField) => {
  const { fileAccess } = await openTreatmentRecord();
  await chooseFilter('Yard', 'Orchard');

  await pressButtons(button);

  expect(fileAccess[destination][0][contentField].match(/Ash|Bramble/g)).toEqual(['Ash']);
});
