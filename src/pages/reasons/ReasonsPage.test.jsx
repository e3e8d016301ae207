import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { renderApp } from '../../../test/support/renderApp';
import { advanceTimers } from '../../../test/support/timers';
import {
  enterText,
  pressButton,
  pressButtonWithoutWaiting,
} from '../../../test/support/userActions';

const FIELD_LABEL = 'Why you’re quitting';

async function openReasons(profileFields) {
  const app = await renderApp({ records: { profile: buildProfile(profileFields) } });
  await pressButton(/^(Your reasons|Why are you quitting)/);
  return { ...app, readReasons: async () => (await app.readRecords()).profile.reasons };
}

async function submitReason(buttonName, text) {
  await pressButton(buttonName);
  await enterText(FIELD_LABEL, text);
  await pressButton('Save');
}

async function removeReason(reason) {
  await pressButton(reason);
  await pressButton('Delete reason');
}

test('adds a suggestion for the nicotine type in one press', async () => {
  const app = await openReasons({ nicotineType: 'pouch' });

  await pressButton('To leave home without a can');

  expect(await app.readReasons()).toEqual(['To leave home without a can']);
});

test('saves both suggestions that are pressed during a slow write', async () => {
  const app = await openReasons({ nicotineType: 'pouch' });
  app.services.storage.setWriteLatency(1000);

  await pressButtonWithoutWaiting('To leave home without a can');
  await advanceTimers(500);
  await pressButtonWithoutWaiting('For the people I love');
  await advanceTimers(5000);

  expect(await app.readReasons()).toEqual(['To leave home without a can', 'For the people I love']);
});

test('does not suggest an existing reason', async () => {
  await openReasons({ reasons: ['To breathe easier'] });

  expect(screen.getAllByRole('button', { name: 'To breathe easier' })).toHaveLength(1);
});

test('adds a typed reason with normalized whitespace', async () => {
  const app = await openReasons();

  await submitReason('Write your own', '  To run\n again ');

  expect(await app.readReasons()).toEqual(['To run again']);
});

test('keeps the index of an edited reason', async () => {
  const app = await openReasons({ reasons: ['Sleep', 'Money'] });

  await submitReason('Sleep', 'Better sleep');

  expect(await app.readReasons()).toEqual(['Better sleep', 'Money']);
});

test.each([
  { text: '  ', expected: 'Write a few words.' },
  { text: 'sleep ', expected: 'That’s already one of your reasons.' },
  { text: 'a'.repeat(123), expected: 'Keep it to 120 characters. This is 3 over.' },
])('shows "$expected" at the field', async ({ text, expected }) => {
  await openReasons({ reasons: ['Sleep'] });

  await submitReason('Write your own', text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('keeps the typed text when the write fails', async () => {
  const app = await openReasons();
  app.services.storage.failCalls(['setMany']);

  await submitReason('Write your own', 'To run again');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('To run again');
});

test('removes a reason', async () => {
  const app = await openReasons({ reasons: ['Sleep', 'Money'] });

  await removeReason('Sleep');

  expect(await app.readReasons()).toEqual(['Money']);
});

test('undoes a removal without reverting a later addition', async () => {
  const app = await openReasons({ reasons: ['Sleep', 'Money'] });
  await removeReason('Sleep');
  await pressButton('To breathe easier');

  await pressButton('Undo');

  expect(await app.readReasons()).toEqual(['Sleep', 'Money', 'To breathe easier']);
});
