import { screen } from '@testing-library/react-native';

import { buildDraft, buildInspection, buildMiteWash } from '../../../dev/scenarios/records';
import { renderApp } from '../../../test/support/renderApp';
import { parseLocalTime } from '../../../test/support/time';
import {
  chooseOption,
  enterText,
  listLabels,
  pressButtons,
  queryButton,
} from '../../../test/support/user';
import { linden } from '../../../test/support/wizard';

const inspection = buildInspection(linden, parseLocalTime('2027-06-10'), {
  ...buildMiteWash(0),
  temperatureC: 0,
  notes: 'Quiet 🐝',
  feedings: [{ type: 'fondant', amount: 0.25, unit: 'kg' }],
  treatments: [{ dose: '2 strips' }],
});
const draft = buildDraft(linden, parseLocalTime('2027-06-17'), { strength: 2 });

async function openInspection(options) {
  const device = await renderApp({ hives: [linden], inspections: [inspection, draft], ...options });
  await pressButtons('Linden', 'Thursday, Jun 10');
  return device;
}

test('shows every field, with zero distinct from not recorded', async () => {
  await openInspection();

  expect(listLabels('button', /, /)).toEqual([
    'Queen, Queen status: Queen seen, Queen cells: 0',
    'Brood, Brood pattern: Solid, Brood frames: Not recorded',
    'Stores, Honey frames: 4, Pollen: Not recorded',
    'Strength, Strength score: 6, Frames covered with bees: Not recorded',
    'Varroa, Varroa method: Alcohol wash, Mites counted: 0, Bees in sample: 300, Infestation rate: 0.0%',
    'Feeding, Fondant: 0.25 kg',
    'Formic Pro, Dose: 2 strips, Start date: Jun 10, End date: No end date, Withdrawal period: Not recorded, Batch number: Not recorded, Supplier: Not recorded',
    'Temperament & weather, Temperament: Calm, Weather: Not recorded, Temperature: 0°C, Wind: Not recorded',
    'Notes, Quiet 🐝',
  ]);
});

describe('an edit', () => {
  test('starts at the step of the tapped section, and shows once saved', async () => {
    await openInspection();

    await pressButtons('Stores');
    await enterText('Honey frames', '9');
    await pressButtons('Save changes');

    expect(queryButton('Stores, Honey frames: 9')).toBeOnTheScreen();
  });

  test("changes neither the record nor the hive's draft until it is saved", async () => {
    const device = await openInspection();

    await pressButtons('Edit');
    await chooseOption('Queen status', 'Queenless');
    await pressButtons('Next');

    expect((await device.readLogbook()).inspections).toEqual([inspection, draft]);
  });

  test('offers "Save changes" on every step and on Finish', async () => {
    await openInspection();

    for (const button of ['Edit', ...Array(7).fill('Next')]) {
      await pressButtons(button);

      expect(queryButton('Save changes')).toBeOnTheScreen();
    }
  });

  test('returns to an invalid step instead of saving', async () => {
    await openInspection();
    await pressButtons('Stores');
    await enterText('Honey frames', '99');

    await pressButtons('Back', 'Save changes');

    expect(screen.getByText('Enter a number from 0 to 40.')).toBeOnTheScreen();
  });

  test('asks before unsaved changes are discarded', async () => {
    await openInspection();
    await pressButtons('Edit');
    await chooseOption('Queen status', 'Queenless');

    await pressButtons('Close', 'Discard');

    expect(queryButton('Queen, Queen status: Queen seen')).toBeOnTheScreen();
  });

  test('closes without a question when nothing changed', async () => {
    await openInspection();

    await pressButtons('Edit', 'Next', 'Close');

    expect(queryButton('Edit')).toBeOnTheScreen();
  });

  test('does not round a temperature that it leaves untouched', async () => {
    const device = await openInspection({
      inspections: [{ ...inspection, temperatureC: 190 / 9 }],
    });

    await pressButtons('Notes');
    await enterText('Notes', 'Corrected');
    await pressButtons('Save changes');

    expect((await device.readLogbook()).inspections[0].temperatureC).toBe(190 / 9);
  });
});

test.each([
  ['Delete inspection', [draft]],
  ['Keep it', [inspection, draft]],
])('Delete is decided by %j', async (button, expectedInspections) => {
  const device = await openInspection();

  await pressButtons('Delete', button);

  expect((await device.readLogbook()).inspections).toEqual(expectedInspections);
});
