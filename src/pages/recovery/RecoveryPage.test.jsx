import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../test/factories/profiles';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { getHomeTab } from '../../../test/support/queries';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

const UNREADABLE_VALUES = { profile: '{"version":1,"da' };

function renderAppWithValues(initialValues) {
  return renderApp({ storage: createFakeStorage({ initialValues }) });
}

async function renderAppWithFailingStorage() {
  const app = await renderApp({ records: { profile: buildProfile() } });
  app.services.storage.failCalls();
  await app.restartApp();
  return app;
}

describe('explanation', () => {
  test('reports an unreadable value', async () => {
    await renderAppWithValues(UNREADABLE_VALUES);

    expect(screen.getByRole('heading', { name: 'Your data won’t open' })).toBeOnTheScreen();
  });

  test('reports a value of a newer version', async () => {
    await renderAppWithValues({ profile: '{"version":2,"data":{}}' });

    expect(screen.getByRole('heading', { name: 'Landfall needs an update' })).toBeOnTheScreen();
  });

  test('reports a failed read', async () => {
    await renderAppWithFailingStorage();

    expect(screen.getByRole('heading', { name: 'Storage isn’t responding' })).toBeOnTheScreen();
  });
});

describe('retry', () => {
  test('opens the home page once storage can be read', async () => {
    const app = await renderAppWithFailingStorage();
    app.services.storage.clearFailures();

    await pressButton('Try again');

    expect(getHomeTab()).toBeSelected();
  });

  test('reports a repeated failure', async () => {
    await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(/Still can’t open your data/);
  });
});

describe('export', () => {
  test('saves the unreadable value', async () => {
    const app = await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton(/^Export your data/);

    const [file] = app.services.fileSystem.savedFiles;
    expect(JSON.parse(file.text).values).toEqual(UNREADABLE_VALUES);
  });

  test('reports a failure', async () => {
    const app = await renderAppWithValues(UNREADABLE_VALUES);
    app.services.fileSystem.failCalls();

    await pressButton(/^Export your data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export/);
  });

  test('reports nothing when the user cancels', async () => {
    const app = await renderAppWithValues(UNREADABLE_VALUES);
    app.services.fileSystem.cancelSaving();

    await pressButton(/^Export your data/);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('reset', () => {
  test('keeps the stored values when the user cancels', async () => {
    const app = await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton(/^Delete all data/);
    await pressButton('Cancel');

    expect(app.services.storage.getValues()).toEqual(UNREADABLE_VALUES);
  });

  test('offers an export before erasing', async () => {
    await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton(/^Delete all data/);
    await pressButton('Export first');

    expect(screen.getByRole('alert')).toHaveTextContent('Data exported.');
  });

  test('erases the stored values after confirmation', async () => {
    const app = await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton(/^Delete all data/);
    await pressButton('Delete everything');

    expect(app.services.storage.getValues()).toEqual({});
  });

  test('unregisters a readable Beacon device', async () => {
    const beaconDevice = '{"version":1,"data":{"anonId":"stored","isRegistered":true}}';
    const app = await renderAppWithValues({ ...UNREADABLE_VALUES, beaconDevice });

    await pressButton(/^Delete all data/);
    await pressButton('Delete everything');

    expect(app.services.pushGateway.listCalls('unregister')).toEqual([['stored']]);
  });

  test('opens the welcome page after confirmation', async () => {
    await renderAppWithValues(UNREADABLE_VALUES);

    await pressButton(/^Delete all data/);
    await pressButton('Delete everything');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
