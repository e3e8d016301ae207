async function openUnreadable(app) {
  await app.page.evaluate(() => window.previewControls.overwriteStoredValue('settings', '{'));
  await app.waitForText('Your data won’t open');
}

async function openNewerVersion(app) {
  await app.page.evaluate(() =>
    window.previewControls.overwriteStoredValue('settings', '{"version":999}'),
  );
  await app.waitForText('Landfall needs an update');
}

async function openReadFailed(app) {
  await openUnreadable(app);
  await app.page.evaluate(() => window.previewControls.services.storage.failCalls());
  await app.pressButton('Try again');
  await app.waitForText('Storage isn’t responding');
}

async function pickFile(app, file) {
  await openUnreadable(app);
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(/^Restore from a backup/),
  ]);
  await fileChooser.setFiles(file);
  await app.waitForText('Cancel');
}

async function pickOwnBackup(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.page.evaluate(() => window.previewControls.downloadBackup()),
  ]);
  await pickFile(app, await download.path());
}

function pickTruncatedBackup(app) {
  const buffer = Buffer.from('{"format":"landfall-backup","vers');
  return pickFile(app, { name: 'backup.json', mimeType: 'application/json', buffer });
}

async function openResetSheet(app) {
  await openUnreadable(app);
  await app.pressButton(/^Delete all data/);
}

export const SCENARIOS = [
  { name: 'recovery-unreadable', fixture: 'day-0', run: openUnreadable },
  { name: 'recovery-newer-version', fixture: 'day-0', run: openNewerVersion },
  { name: 'recovery-read-failed', fixture: 'day-0', run: openReadFailed },
  { name: 'recovery-restore-summary', fixture: 'five-years', run: pickOwnBackup },
  { name: 'recovery-restore-refused', fixture: 'day-0', run: pickTruncatedBackup },
  { name: 'recovery-reset', fixture: 'day-0', run: openResetSheet },
];
