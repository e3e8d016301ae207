import { screen } from '@testing-library/react-native';

import { buildSosSessions } from '../../../test/factories/sosSessions';
import { DEVICE_USAGE, LIQUID_USAGE } from '../../../test/factories/taper';
import { renderAppWithTaper } from '../../../test/flows/openTaper';
import {
  completeSosSteps,
  pressProtocolTile,
  startSosMission,
} from '../../../test/flows/sosActions';
import { queryButton } from '../../../test/support/queries';
import { renderApp, renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton, pressCheckbox } from '../../../test/support/userActions';

test.each([
  ['pouches', { nicotineType: 'pouch' }, /^We counted 1 pouch\./],
  ['devices', DEVICE_USAGE, /^We counted 1 puff\./],
  ['liquid', LIQUID_USAGE, /^We counted 1 puff \(0\.1 ml is about 30 puffs\)\./],
])('states the amount added to a taper of %s', async (_, usage, expectedText) => {
  const app = await renderAppWithTaper({ taper: { usage } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a tip when the added amount exceeds the limit', async () => {
  const app = await renderAppWithTaper({ taper: { doses: [10] } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByText(/^Above plan today/)).toBeOnTheScreen();
});

test('starts a plan for the trigger of the session', async () => {
  const app = await renderAppOnDay(-3);
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);
  await pressButton('Add what set it off');
  await pressCheckbox('Coffee');
  await pressButton('I used');

  await pressButton(/^Make an if-then plan/);

  expect(screen.getByRole('radio', { name: 'Coffee' })).toBeChecked();
});

test('counts the completed sessions of either outcome', async () => {
  const sosSessions = buildSosSessions('buy-urge', { passed: 2, slipped: 1 });
  const app = await renderAppOnDay(-3, { records: { sosSessions } });
  await startSosMission('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByLabelText('4 cravings faced')).toBeOnTheScreen();
});

test('offers no plan before onboarding', async () => {
  const app = await renderApp();
  await pressButton(/Open SOS$/);
  await pressProtocolTile('Withdrawal wave');
  await completeSosSteps(app);

  await pressButton('I used');

  expect(screen.getByRole('heading', { name: 'That was still practice' })).toBeOnTheScreen();
  expect(queryButton(/^Make an if-then plan/)).not.toBeOnTheScreen();
});
