import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

test('opens SOS without a profile', async () => {
  await renderApp();

  await pressButton('Craving right now? Open SOS');

  expect(screen.getByRole('button', { name: /^Not sure/ })).toBeOnTheScreen();
});
