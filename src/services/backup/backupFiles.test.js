import { buildBackupText } from '../../../test/factories/backups';
import { NOW } from '../../../test/factories/time';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { createTestServices } from '../../../test/support/createTestStore';
import { exportRawValues, pickBackup } from './backupFiles';

describe('pickBackup', () => {
  test('accepts a backup of exactly 50 MB', async () => {
    const services = await createTestServices();
    services.fileSystem.setPickedFile({ text: buildBackupText({}), byteCount: 50_000_000 });

    expect(await pickBackup(services)).toMatchObject({ ok: true });
  });

  test('refuses a backup over 50 MB', async () => {
    const services = await createTestServices();
    services.fileSystem.setPickedFile({ text: buildBackupText({}), byteCount: 50_000_001 });

    expect(await pickBackup(services)).toEqual({ ok: false, reason: 'tooLarge' });
  });

  test('refuses a file that cannot be read', async () => {
    const services = await createTestServices();
    services.fileSystem.failCalls();

    expect(await pickBackup(services)).toEqual({ ok: false, reason: 'readFailed' });
  });
});

describe('exportRawValues', () => {
  test('saves every stored text unchanged', async () => {
    const initialValues = { profile: '{"version":1,"da', unknownKey: '{"version":2,"data":"é"}' };
    const services = await createTestServices({ storage: createFakeStorage({ initialValues }) });

    await exportRawValues(services);

    expect(JSON.parse(services.fileSystem.savedFiles[0].text)).toEqual({
      format: 'landfall-raw-export',
      exportedAt: NOW,
      values: initialValues,
    });
  });

  test.each([
    ['an isDeviceOnly record type', 'beaconDevice'],
    ['a slip index', 'logEntries/2027-01/slips'],
  ])('omits %s', async (description, key) => {
    const initialValues = { profile: '{', [key]: '{"version":1}' };
    const services = await createTestServices({ storage: createFakeStorage({ initialValues }) });

    await exportRawValues(services);

    expect(JSON.parse(services.fileSystem.savedFiles[0].text).values).toEqual({ profile: '{' });
  });

  test('names the file after the local date', async () => {
    const services = await createTestServices({ now: Date.parse('2027-01-09T03:00:00Z') });

    await exportRawValues(services);

    expect(services.fileSystem.savedFiles[0].fileName).toBe('landfall-raw-data-2027-01-08.json');
  });

  test.each(['storage', 'fileSystem'])('reports "writeFailed" when %s rejects', async name => {
    const services = await createTestServices();
    services[name].failCalls();

    expect(await exportRawValues(services)).toEqual({ ok: false, reason: 'writeFailed' });
  });
});
