import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../../../../test/factories/backups';
import { buildCraving } from '../../../../test/factories/logEntries';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo } from '../../../../test/factories/time';
import { createFakeStorage } from '../../../../test/fakes/createFakeStorage';
import { getHomeTab, queryButton } from '../../../../test/support/queries';
import { renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

const STORED_VALUES = { profile: '{' };
const LOG_ENTRIES = [buildCraving(), buildCraving()];
const BACKUP_TEXT = buildBackupText({
  profile: buildProfile({ nicotineType: 'snus', quitAt: getTimestampDaysAgo(12) }),
  logEntries: LOG_ENTRIES,
});

async function pickFile(file) {
  const app = await renderApp({ storage: createFakeStorage({ initialValues: STORED_VALUES }) });
  app.services.fileSystem.setPickedFile(file);
  await pressButton(/^Restore from a backup/);
  return app;
}

test('summarizes the backup', async () => {
  await pickFile({ text: BACKUP_TEXT });

  expect(screen.getByLabelText('Backed up, Jan 8, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quitting, Snus')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quit date, Dec 27, 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Log entries, 2')).toBeOnTheScreen();
});

test('shows the day number and savings at the time of export', async () => {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(12) });

  await pickFile({ text: buildBackupText({ profile }, { exportedAt: getTimestampDaysAgo(2) }) });

  expect(screen.getByText('Day 10')).toBeOnTheScreen();
  expect(screen.getByText('$50.00 saved')).toBeOnTheScreen();
});

test('says that sent signals can be deleted only from their device', async () => {
  const beaconActivity = { postCount: 1, supportCount: 0 };

  await pickFile({ text: buildBackupText({ profile: buildProfile(), beaconActivity }) });

  expect(screen.getByText(/only be deleted from the phone that sent them/)).toBeOnTheScreen();
});

test('warns that the stored data is replaced', async () => {
  await pickFile({ text: BACKUP_TEXT });

  expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen();
});

test('omits the warning on a new installation', async () => {
  const app = await renderApp({ storage: createFakeStorage() });
  app.services.fileSystem.setPickedFile({ text: BACKUP_TEXT });

  await pressButton('Restore backup');

  expect(screen.getByText('You’ll pick up where you left off.')).toBeOnTheScreen();
});

test('changes nothing when the user declines the summary', async () => {
  const app = await pickFile({ text: BACKUP_TEXT });

  await pressButton('Cancel');

  expect(app.services.storage.getValues()).toEqual(STORED_VALUES);
});

test('stores the records of a confirmed backup', async () => {
  const app = await pickFile({ text: BACKUP_TEXT });

  await pressButton('Restore');

  expect((await app.readRecords()).logEntries).toEqual(LOG_ENTRIES);
});

test('opens the home page after restoring', async () => {
  await pickFile({ text: BACKUP_TEXT });

  await pressButton('Restore');

  expect(getHomeTab()).toBeSelected();
});

test('keeps the summary open when the write fails', async () => {
  const app = await pickFile({ text: BACKUP_TEXT });
  app.services.storage.failCalls(['setMany']);

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
});

test('shows no sheet when the user closes the file dialog', async () => {
  await pickFile(null);

  expect(queryButton('Cancel')).not.toBeOnTheScreen();
});

test.each([
  ['Incomplete backup', { text: BACKUP_TEXT.slice(0, 200) }],
  ['Not a Landfall backup', { text: '{"contacts":[]}' }],
  ['Not a backup file', { text: '{"format":"landfall-raw-export"}' }],
  ['Damaged backup', { text: buildBackupText({ profile: {} }) }],
  ['Update Landfall first', { text: buildBackupText({}, { version: 2 }) }],
  ['This file is too large', { text: BACKUP_TEXT, byteCount: 50_000_001 }],
])('names the cause of a refusal: %s', async (expectedTitle, file) => {
  await pickFile(file);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('accepts another file after a refusal', async () => {
  const app = await pickFile({ text: '' });
  app.services.fileSystem.setPickedFile({ text: BACKUP_TEXT });

  await pressButton('Choose another file');

  expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
});
