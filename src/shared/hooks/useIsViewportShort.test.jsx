import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/records';
import { openPaywall } from '../../../test/flows/openPaywall';
import { queryButton } from '../../../test/queries';
import { renderApp, SMALL_WINDOW } from '../../../test/renderApp';
import { completeSosSteps, startSosMission } from '../../../test/sosActions';
import { pressButton } from '../../../test/userActions';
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
