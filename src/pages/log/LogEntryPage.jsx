import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectLogEntries } from '../../services/store/slices/logSlice';
import { findLogEntry } from '../../shared/domain/log/logEntries';
import { EntryForm } from './form/EntryForm';

function ExistingEntryForm({ entryId }) {
  const logEntries = useAppStore(selectLogEntries);
  // Read once, so that the form stays on screen between deleting the entry and leaving the page.
  const [entry] = useState(() => findLogEntry(logEntries, entryId));

  return <EntryForm kind={entry.kind} entry={entry} />;
}

/** Params: `kind` for a new entry, or the `entryId` of an entry in the log to edit it. */
export function LogEntryPage({ route }) {
  const { kind, entryId } = route.params;

  // Navigating to the open page replaces its params, and the key then resets the form.
  return entryId === undefined ? (
    <EntryForm key={kind} kind={kind} />
  ) : (
    <ExistingEntryForm key={entryId} entryId={entryId} />
  );
}
