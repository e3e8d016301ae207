// Results of `fileSystem.pickTextFile`. recovery.mjs has the truncated backup.
const REFUSED_FILES = {
  foreign: { status: 'read', text: 'date,kind' },
  'raw-export': { status: 'read', text: '{"format":"landfall-raw-export"}' },
  invalid: { status: 'read', text: '{"format":"landfall-backup","version":1}' },
  'newer-version': { status: 'read', text: '{"format":"landfall-backup","version":999}' },
  'too-large': { status: 'tooLarge' },
  'read-failed': { status: 'readFailed' },
};

const openSettings = app => app.pressButton('Settings');

async function openDeleteSheet(app) {
  await openSettings(app);
  await app.pressButton(/^Delete all data/);
}

async function confirmDeletion(app) {
  await app.pressButton('Delete everything');
  await app.waitForText('Get started');
}

async function deleteOffline(app) {
  await app.setOnline(false);
  await app.pressButton('Beacon');
  await app.pressButton('Back');
  await openDeleteSheet(app);
  await confirmDeletion(app);
}

/** Exports a backup from the open delete-all sheet and returns its path. */
async function exportBackup(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export first'),
  ]);
  return download.path();
}

async function pickBackupAfterDeletion(app) {
  await openDeleteSheet(app);
  const path = await exportBackup(app);
  await confirmDeletion(app);
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Restore backup'),
  ]);
  await fileChooser.setFiles(path);
  await app.waitForText('Restore this backup?');
  await app.page.getByRole('alert').waitFor({ state: 'detached' });
}

async function pickRefusedFile(app, file) {
  await app.page.evaluate(result => {
    window.previewControls.services.fileSystem.pickTextFile = async () => result;
  }, file);
  await app.pressButton('Restore backup');
  await app.waitForText('Choose another file');
}

async function failExport(app) {
  await app.page.evaluate(() => {
    window.previewControls.services.fileSystem.saveTextFile = () =>
      Promise.reject(new Error('No space left on device'));
  });
  await openSettings(app);
  await app.pressButton(/^Export a backup/);
}

export const SCENARIOS = [
  {
    name: 'data-section',
    fixture: 'vape-day-12',
    run: openSettings,
    scrollToText: 'Export your log',
  },
  { name: 'data-delete', fixture: 'vape-day-12', run: openDeleteSheet },
  { name: 'data-deletion-pending', fixture: 'vape-day-12', run: deleteOffline },
  { name: 'data-restore', fixture: 'vape-day-12', run: pickBackupAfterDeletion },
  { name: 'data-restore-signals', fixture: 'settings-sent-signals', run: pickBackupAfterDeletion },
  {
    name: 'data-export-failed',
    fixture: 'settings-sent-signals',
    run: failExport,
    scrollToText: 'Delete all data',
  },
  ...Object.entries(REFUSED_FILES).map(([name, file]) => ({
    name: `data-refused-${name}`,
    fixture: 'new-install',
    run: app => pickRefusedFile(app, file),
  })),
];
