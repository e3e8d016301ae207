import { screen } from '@testing-library/react-native';

import { openLog } from '../../../test/openLog';
import { pressButton, pressRadio } from '../../../test/userActions';

function ThrowingDatePicker() {
  throw new Error('Injected failure in DatePicker');
}

async function openThrowingPage() {
  await openLog({}, { nativeComponents: { DatePicker: ThrowingDatePicker } });
  await pressButton('Log a win');
  await pressRadio('Other');
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});
  await pressButton('Date, Today');
}

test('replaces a page that throws while rendering', async () => {
  await openThrowingPage();

  expect(screen.getByRole('heading', { name: 'This screen hit a fault' })).toBeOnTheScreen();
});

test('opens SOS', async () => {
  await openThrowingPage();

  await pressButton('Open SOS');

  expect(screen.getByRole('button', { name: /^Not sure/ })).toBeOnTheScreen();
});

test('renders the page again after "Try again"', async () => {
  await openThrowingPage();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Log a win' })).toBeOnTheScreen();
});

test('goes back to the previous page, which still renders', async () => {
  await openThrowingPage();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Your flight log' })).toBeOnTheScreen();
});
