import { useRoute } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { openLog, openNewEntry } from '../../../test/flows/openLog';
import { queryButton } from '../../../test/support/queries';
import { renderAppOnDay } from '../../../test/support/renderApp';
import { pressButton, pressRadio, pressTab } from '../../../test/support/userActions';
import { gradients } from '../../shared/theme';

function ThrowingDatePicker() {
  throw new Error('Injected failure in DatePicker');
}

/** Throws in the featured SOS tile only, because the error page draws gradients too. */
function GradientThrowingInSos({ colors }) {
  if (useRoute().name === 'Sos' && colors === gradients.sos) {
    throw new Error('Injected failure in LinearGradient');
  }
  return null;
}

function GradientThrowingInLog() {
  if (useRoute().name === 'Log') {
    throw new Error('Injected failure in LinearGradient');
  }
  return null;
}

/** React logs each error that a boundary catches, which would fail the test. */
function ignoreNextConsoleError() {
  console.error.mockImplementationOnce(() => {});
}

async function openThrowingPage() {
  await openNewEntry('win', { nativeComponents: { DatePicker: ThrowingDatePicker } });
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

test('leaves SOS to the tab bar when a tab throws', async () => {
  await renderAppOnDay(10, { nativeComponents: { LinearGradient: GradientThrowingInLog } });
  ignoreNextConsoleError();

  await pressTab('Log');

  expect(queryButton('Try again')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /SOS/ })).toHaveLength(1);
});

test('opens the helplines when the SOS tiles throw', async () => {
  await openLog({ nativeComponents: { LinearGradient: GradientThrowingInSos } });
  ignoreNextConsoleError();
  await pressButton('SOS');

  await pressButton('Talk to a person');

  expect(screen.getByRole('heading', { name: 'Talk to a person' })).toBeOnTheScreen();
});

test('offers the helplines when an SOS mission throws', async () => {
  const app = await openLog();
  app.services.keepAwake.activate = () => {
    throw new Error('Injected failure in keepAwake.activate');
  };
  ignoreNextConsoleError();

  await app.openLink('landfall://sos');

  expect(queryButton('Talk to a person')).toBeOnTheScreen();
});
