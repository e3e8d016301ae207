import { screen } from '@testing-library/react-native';

import { parseBackup } from '../../src/services/backup/backupFormat';
import { RECORD_TYPES } from '../../src/shared/domain/records/recordTypes';
import { createFakeStorage } from '../fakes/createFakeStorage';
import BACKUP from '../fixtures/version1/backup.json';
import STORED_VALUES from '../fixtures/version1/storedValues.json';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedRecords';
import { pressButton } from '../support/userActions';

// The fixtures are what version 1 wrote to users' phones. If a test fails, change the app, not them.

const STORED_NAMES = [...new Set(Object.keys(STORED_VALUES).map(key => key.split('/')[0]))];
const DEVICE_ONLY_NAMES = STORED_NAMES.filter(name => !(name in BACKUP.records));

const createVersion1Storage = () => createFakeStorage({ initialValues: STORED_VALUES });

describe('version 1 stored values', () => {
  test('cover every record type', () => {
    expect(new Set(STORED_NAMES)).toEqual(new Set(Object.keys(RECORD_TYPES)));
  });

  test('load with every field of the backup that was exported from them', async () => {
    expect(await readStoredRecords(createVersion1Storage())).toMatchObject(BACKUP.records);
  });

  test.each(DEVICE_ONLY_NAMES)('load with every field of %s', async name => {
    const records = await readStoredRecords(createVersion1Storage());

    expect(records).toMatchObject({ [name]: JSON.parse(STORED_VALUES[name]).data });
  });

  test('open on the home page', async () => {
    await renderApp({ storage: createVersion1Storage() });

    expect(screen.getByText('Day 12')).toBeOnTheScreen();
  });
});

describe('a version 1 backup', () => {
  test('parses with every field', () => {
    expect(parseBackup(JSON.stringify(BACKUP)).backup.records).toMatchObject(BACKUP.records);
  });

  test('opens on the home page after a restore', async () => {
    const { services } = await renderApp();
    services.fileSystem.setPickedFile({ text: JSON.stringify(BACKUP) });

    await pressButton('Restore backup');
    await pressButton('Restore');

    expect(screen.getByText('Day 12')).toBeOnTheScreen();
  });
});
