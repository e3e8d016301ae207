import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { MAX_BACKUP_MEGABYTES } from '../../../services/backup/backupFiles';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Notice } from '../../../shared/components/Notice';
import { BackupSummary } from './BackupSummary';
import { SentSignalsNote } from './SentSignalsNote';

const REFUSALS = {
  foreign: {
    title: 'Not a Landfall backup',
    message: 'Look for the .json file that you exported from Landfall.',
  },
  rawExport: {
    title: 'Not a backup file',
    message:
      'This is a copy of data that Landfall couldn’t open, so it can’t be restored. Look for an earlier backup.',
  },
  truncated: {
    title: 'Incomplete backup',
    message:
      'Part of this file is missing or damaged. Download or copy it again, then choose the new copy.',
  },
  invalid: {
    title: 'Damaged backup',
    message:
      'Some records in this file are missing or invalid. Try an unedited copy or an earlier backup.',
  },
  newerVersion: {
    title: 'Update Landfall first',
    message: 'A newer version of Landfall made this backup. Update the app, then restore it.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
  },
  readFailed: {
    title: 'Couldn’t read the file',
    message:
      'Check that it’s a Landfall backup and that it has finished downloading to this phone.',
  },
};

/** After a failed load, storage can hold records although memory has none. */
const selectHasStoredData = state =>
  state.records.profile !== null || state.loadStatus !== 'loaded';

/**
 * Shows a valid or refused `pickResult` of `pickBackup`. Both branches return a ConfirmSheet, so
 * React keeps one Modal: iOS cannot present a Modal while it dismisses another.
 */
export function RestoreSheet({ pickResult, onRestore, onPickAgain, ...sheetProps }) {
  const hasStoredData = useAppStore(selectHasStoredData);

  if (!pickResult.ok) {
    return (
      <ConfirmSheet
        {...REFUSALS[pickResult.reason]}
        confirmLabel="Choose another file"
        onConfirm={onPickAgain}
        {...sheetProps}
      >
        <Notice icon={ShieldCheck} color="primary" message="Nothing on this phone has changed." />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      title="Restore this backup?"
      message={
        hasStoredData
          ? 'It replaces the progress saved on this phone. This can’t be undone.'
          : 'You’ll pick up where you left off.'
      }
      confirmVariant={hasStoredData ? 'destructive' : 'primary'}
      confirmLabel="Restore"
      onConfirm={onRestore}
      {...sheetProps}
    >
      <BackupSummary backup={pickResult.backup} />
      <SentSignalsNote beaconActivity={pickResult.backup.records.beaconActivity} />
    </ConfirmSheet>
  );
}
