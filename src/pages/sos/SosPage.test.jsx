import { screen } from '@testing-library/react-native';

import { buildCraving } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSosSessions } from '../../../test/factories/sosSessions';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { completeSosSteps, pressProtocolTile } from '../../../test/flows/sosActions';
import { queryButton } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

async function openSos({ pinnedProtocolIds = [], ...records } = {}) {
  const profile = buildProfile({ nicotineType: 'pouch', pinnedProtocolIds });
  const app = await renderApp({ records: { profile, ...records } });
  await pressButton('SOS');
  return app;
}

function getFirstTile() {
  return screen.getAllByRole('button', { name: /, \d min/ })[0];
}

test('offers only the protocols of the user’s nicotine type', async () => {
  await openSos();

  expect(screen.getByText('Reaching for a pouch')).toBeOnTheScreen();
  expect(screen.queryByText('Just one hit')).not.toBeOnTheScreen();
});

test('moves a protocol to the top when it is pinned', async () => {
  await openSos();

  await pressButton('Pin Brain fog');

  expect(getFirstTile()).toHaveAccessibleName('Brain fog, 4 min');
});

test('restores the default order when a protocol is unpinned', async () => {
  await openSos({ pinnedProtocolIds: ['brain-fog'] });

  await pressButton('Unpin Brain fog');

  expect(getFirstTile()).toHaveAccessibleName('Withdrawal wave, 5 min');
});

test('features the best protocol with its counts', async () => {
  await openSos({ sosSessions: buildSosSessions('empty-mouth', { passed: 2, slipped: 1 }) });

  expect(getFirstTile()).toHaveAccessibleName(
    'Empty mouth, Works best for you, 3 min, Passed 2 of 3',
  );
});

test('marks the best protocol when another is pinned above it', async () => {
  await openSos({
    pinnedProtocolIds: ['brain-fog'],
    sosSessions: buildSosSessions('empty-mouth', { passed: 3 }),
  });

  expect(screen.getByRole('button', { name: /^Empty mouth, / })).toHaveTextContent(/Works best$/);
});

test('ignores the pins and sessions of another nicotine type', async () => {
  await openSos({
    pinnedProtocolIds: ['just-one-hit'],
    sosSessions: buildSosSessions('just-one-hit', { passed: 3 }),
  });

  expect(getFirstTile()).toHaveAccessibleName('Withdrawal wave, 5 min');
});

test('starts the protocol for the recent trigger when the user is not sure', async () => {
  await openSos({ logEntries: [buildCraving({ triggerIds: ['brain-fog'] })] });

  await pressButton('Not sure, pick for me');

  expect(screen.getByRole('heading', { name: 'Brain fog' })).toBeOnTheScreen();
});

test('opens the helplines', async () => {
  await openSos();

  await pressButton('Talk to a person');

  expect(screen.getByRole('heading', { name: 'Talk to a person' })).toBeOnTheScreen();
});

describe('before onboarding', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton(/Open SOS/);
  });

  test('offers protocols', () => {
    expect(getFirstTile()).toHaveAccessibleName('Withdrawal wave, 5 min');
  });

  test('offers no pinning', () => {
    expect(queryButton(/^Pin /)).not.toBeOnTheScreen();
  });
});

describe('a mission from the recovery page', () => {
  async function completeMission() {
    const storage = createFakeStorage({ initialValues: { profile: 'not JSON' } });
    const app = await renderApp({ storage });
    await pressButton('Open SOS');
    await pressProtocolTile('Stress spike');
    await completeSosSteps(app);
    await pressButton('It passed');
    return storage;
  }

  test('reaches its result', async () => {
    await completeMission();

    expect(screen.getByRole('heading', { name: 'You rode it out' })).toBeOnTheScreen();
  });

  test('writes nothing to storage', async () => {
    const storage = await completeMission();

    expect(storage.getValues()).toEqual({ profile: 'not JSON' });
  });
});
