import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/records';
import { openPaywall } from '../../../test/flows/openPaywall';
import { completeSosSteps, startSosMission } from '../../../test/flows/sosActions';
import { queryButton } from '../../../test/support/queries';
import { renderApp, SMALL_WINDOW } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { FREE_FEATURES_TEXT } from '../content/premium';

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.children.join(''));
}

test.each([
  { window: {}, expected: [FREE_FEATURES_TEXT, 'Yearly'] },
  { window: SMALL_WINDOW, expected: ['Yearly', FREE_FEATURES_TEXT] },
])('the paywall orders its prices for the window $window', async ({ window, expected }) => {
  await openPaywall({ window });

  expect(listTexts(new RegExp(`^(Yearly|${FREE_FEATURES_TEXT})$`))).toEqual(expected);
});

test('Slip Review offers its adjustment on a small phone', async () => {
  const app = await renderApp({ records: { profile: buildProfile() }, window: SMALL_WINDOW });
  await startSosMission('Buy-urge');
  await completeSosSteps(app);

  await pressButton('I slipped');

  expect(queryButton(/^Pin “/)).toBeOnTheScreen();
});
