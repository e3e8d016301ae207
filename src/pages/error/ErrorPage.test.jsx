import { useRoute } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { openLog } from '../../../test/flows/openLog';
import { pressButton, pressRadio } from '../../../test/userActions';

function ThrowingDatePicker() {
  throw new Error('Injected failure in DatePicker');
}

function GradientThrowingInSos() {
  if (useRoute().name === 'Sos') {
    throw new Error('Injected failure in LinearGradient');
  }
  return null;
}

/** React logs each error that a boundary catches, which would fail the test. */
function ignoreNextConsoleError() {
  console.error.mockImplementationOnce(() => {});
}

async function openThrowingPage() {
  await openLog({}, { nativeComponents: { DatePicker: ThrowingDatePicker } });
  await pressButton('Log a win');
  await pressRadio('Other');
  ignoreNextConsoleError();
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

test('opens the helplines when SOS itself throws', async () => {
  await openLog({}, { nativeComponents: { LinearGradient: GradientThrowingInSos } });
  ignoreNextConsoleError();
  await pressButton('SOS');
  expect(screen.getByText(/breathe slowly/)).toBeOnTheScreen();

  await pressButton('Talk to a person');

  expect(screen.getByRole('heading', { name: 'Talk to a person' })).toBeOnTheScreen();
});
