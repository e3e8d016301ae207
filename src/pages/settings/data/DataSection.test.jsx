import { screen } from '@testing-library/react-native';

import { deleteAllData, openDataSettings } from '../../../../test/flows/openDataSettings';
import { pressButton } from '../../../../test/support/userActions';

describe.each([
  [
    /^Export a backup/,
    { fileName: 'landfall-backup-2027-01-08.json', mimeType: 'application/json' },
  ],
  [/^Export your log/, { fileName: 'landfall-log-2027-01-08.csv', mimeType: 'text/csv' }],
])('the row %s', (rowName, expectedFile) => {
  test('saves a dated file', async () => {
    const { services } = await openDataSettings();

    await pressButton(rowName);

    expect(services.fileSystem.savedFiles).toMatchObject([expectedFile]);
  });

  test('reports a failure', async () => {
    const { services } = await openDataSettings();
    services.fileSystem.failCalls();

    await pressButton(rowName);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export/);
  });
});

test('the exported log contains trigger labels', async () => {
  const { services } = await openDataSettings();

  await pressButton(/^Export your log/);

  expect(services.fileSystem.savedFiles[0].text).toContain('craving,6,Coffee');
});

describe('the delete-all confirmation', () => {
  test('keeps the stored values when the user cancels', async () => {
    const { services } = await openDataSettings();
    const previousValues = services.storage.getValues();

    await pressButton(/^Delete all data/);
    await pressButton('Cancel');

    expect(services.storage.getValues()).toEqual(previousValues);
  });

  test('offers a backup first', async () => {
    const { services } = await openDataSettings();

    await pressButton(/^Delete all data/);
    await pressButton('Export first');

    expect(JSON.parse(services.fileSystem.savedFiles[0].text).format).toBe('landfall-backup');
  });

  test('says that a subscription is not cancelled', async () => {
    await openDataSettings();

    await pressButton(/^Delete all data/);

    expect(screen.getByText(/doesn’t cancel a Premium subscription/)).toBeOnTheScreen();
  });

  test('stays open when the write fails', async () => {
    const { services } = await openDataSettings();
    services.storage.failCalls(['setMany']);

    await deleteAllData();

    expect(screen.getByRole('heading', { name: 'Delete all data?' })).toBeOnTheScreen();
  });

  test('shows an error when the write fails', async () => {
    const { services } = await openDataSettings();
    services.storage.failCalls(['setMany']);

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});
