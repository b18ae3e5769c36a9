import { screen } from '@testing-library/react-native';

import { buildHive, buildInspection, buildYard } from '../../../dev/scenarios/records';
import { parseLocalTime } from '../../../test/support/time';
import { getControl, pressButtons, queryButton } from '../../../test/support/user';
import { fillRequiredSteps, linden, renderWizardStep } from '../../../test/support/wizard';

const yard = buildYard('Orchard');
const [ash, maple, oak] = ['Ash', 'Maple', 'Oak'].map((name) =>
  buildHive(name, { yardId: yard.id }),
);

async function finishLinden(hivesInspectedToday) {
  await renderWizardStep('finish', {
    yards: [yard],
    hives: [ash, { ...linden, yardId: yard.id }, maple, buildHive('Nuc in no yard'), oak],
    inspections: hivesInspectedToday.map((hive) =>
      buildInspection(hive, parseLocalTime('2027-06-17 09:00')),
    ),
  });
  await pressButtons('7 days');
}

test("one tap starts the yard's next hive not yet inspected today", async () => {
  await finishLinden([maple]);

  await pressButtons('Next hive: Oak');

  expect(getControl('heading', 'Oak')).toBeOnTheScreen();
  expect(screen.getByText('1 of 7')).toBeOnTheScreen();
});

test('the offer wraps around to the start of the yard', async () => {
  await finishLinden([maple, oak]);

  expect(queryButton('Next hive: Ash')).toBeOnTheScreen();
});

test('no hive is offered once the yard is done', async () => {
  await finishLinden([ash, maple, oak]);

  expect(queryButton(/^Next hive/)).toBeNull();
});

test('Apiary stays one step back during a round', async () => {
  await finishLinden([]);
  await pressButtons('Next hive: Maple');
  await fillRequiredSteps();

  await pressButtons('7 days', 'Go back');

  expect(getControl('heading', 'Apiary')).toBeOnTheScreen();
});
