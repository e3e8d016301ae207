import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectLogEntries } from '../../services/store/slices/logSlice';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { findLogEntry } from '../../shared/domain/log/logEntries';
import { EntryForm } from './form/EntryForm';

function ExistingEntryForm({ entryId, onClose }) {
  const logEntries = useAppStore(selectLogEntries);
  // Read once, so that the form stays on screen between deleting the entry and leaving the page.
  const [entry] = useState(() => findLogEntry(logEntries, entryId));

  if (entry === undefined) {
    return (
      <Screen glow="violet" footer={<Button label="Close" onPress={onClose} />}>
        <EmptyState
          icon={SearchX}
          title="This entry was deleted"
          message="The rest of your log is unchanged."
        />
      </Screen>
    );
  }
  return <EntryForm kind={entry.kind} entry={entry} />;
}

/** `route.params` is `{ kind }` for a new entry, or `{ entryId }` to edit one. */
export function LogEntryPage({ navigation, route }) {
  const { kind, entryId } = route.params;

  // Navigating to the open page replaces its params, and the key then resets the form.
  return entryId === undefined ? (
    <EntryForm key={kind} kind={kind} />
  ) : (
    <ExistingEntryForm key={entryId} entryId={entryId} onClose={navigation.goBack} />
  );
}
