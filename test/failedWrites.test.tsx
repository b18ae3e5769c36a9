import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { parseLocalTime } from './support/time';
import { chooseOption, enterText, pressButtons, SAVE_ERROR } from './support/user';
import {
  buildDraft,
  buildHive,
  buildInspection,
  buildYard,
  REQUIRED_VALUES,
} from '../dev/scenarios/records';

const yard = buildYard('Orchard');
const ash = buildHive('Ash', { yardId: yard.id });
const logbook = {
  yards: [yard],
  hives: [ash, buildHive('Bramble', { archivedOn: '2027-02-20' })],
  inspections: [
    buildInspection(ash, parseLocalTime('2027-06-17 09:00')),
    buildDraft(ash, parseLocalTime('2027-06-17 10:00'), { ...REQUIRED_VALUES, stepIndex: 7 }),
  ],
};

/**
 * `path` lists the buttons that open the screen, and `field` is a label with the text to enter.
 * `expectedRow` is a FROM clause that selects exactly one row after the write, and not before.
 */
const WRITES = [
  {
    name: 'adding a hive',
    path: ['Add hive'],
    field: ['Name', 'Oak'],
    submit: 'Save',
    expectedRow: "hives WHERE name = 'Oak'",
  },
  {
    name: 'editing a hive',
    path: ['Ash', 'Edit hive'],
    field: ['Name', 'Oak'],
    submit: 'Save',
    expectedRow: "hives WHERE name = 'Oak'",
  },
  {
    name: 'archiving a hive',
    path: ['Ash', 'Edit hive', 'Archive'],
    submit: 'Archive',
    expectedRow: "hives WHERE archivedOn = '2027-06-17'",
  },
  {
    name: 'restoring a hive',
    path: ['Menu', 'Archived hives'],
    submit: 'Restore Bramble',
    expectedRow: "hives WHERE name = 'Bramble' AND status = 'active'",
  },
  {
    name: 'deleting a hive',
    path: ['Ash', 'Edit hive', 'Delete'],
    field: ["Type the hive's name to confirm", 'Ash'],
    submit: 'Delete',
    expectedRow: 'hives',
  },
  {
    name: 'renaming a yard',
    path: ['Orchard'],
    field: ['Name', 'Field'],
    submit: 'Save',
    expectedRow: "yards WHERE name = 'Field'",
  },
  {
    name: 'moving the next check',
    path: ['Ash', 'No check planned'],
    submit: '3 days',
    expectedRow: "hives WHERE nextCheckAt = '2027-06-20'",
  },
  {
    name: 'discarding a draft',
    path: ['Resume Ash'],
    submit: 'Discard',
    expectedRow: 'inspections',
  },
  {
    name: 'finishing an inspection',
    path: ['Resume Ash', 'Resume'],
    submit: '7 days',
    expectedRow: 'inspections WHERE reminderDays = 7',
  },
  {
    name: 'editing an inspection',
    path: ['Ash', 'Today', 'Notes'],
    field: ['Notes', 'Edited'],
    submit: 'Save changes',
    expectedRow: "inspections WHERE notes = 'Edited'",
  },
  {
    name: 'deleting an inspection',
    path: ['Ash', 'Today', 'Delete'],
    submit: 'Delete inspection',
    expectedRow: 'inspections',
  },
  {
    name: 'saving a quick visit',
    path: ['Quick visit'],
    field: ['Notes', 'Fed'],
    submit: 'Save visit',
    expectedRow: "inspections WHERE notes = 'Fed'",
  },
];

async function expectFailureThenRetry({ storage }, submitWrite, expectedRow) {
  storage.setWritesFailing(true);
  await submitWrite();
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(storage.countRows(expectedRow)).not.toBe(1);

  storage.setWritesFailing(false);
  await pressButtons('Retry');
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  expect(storage.countRows(expectedRow)).toBe(1);
}

describe('a failed write is reported, keeps the form and succeeds on retry', () => {
  test.each(WRITES)('when $name', async ({ path, field, submit, expectedRow }) => {
    const device = await renderApp(logbook);
    await pressButtons(...path);
    if (field) await enterText(...field);

    await expectFailureThenRetry(device, () => pressButtons(submit), expectedRow);
  });

  test('when changing a setting', async () => {
    const device = await renderApp(logbook);
    await pressButtons('Menu', 'Settings');

    await expectFailureThenRetry(
      device,
      () => chooseOption('Temperature', '°F'),
      "settings WHERE tempUnit = 'F'",
    );
  });
});
