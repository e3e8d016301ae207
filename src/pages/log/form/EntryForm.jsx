import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { FormScrollView } from '../../../shared/components/FormScrollView';
import { IconButton } from '../../../shared/components/IconButton';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useScrollToError } from '../../../shared/hooks/useScrollToError';
import { spacing } from '../../../shared/theme';
import { AmountField } from './AmountField';
import { IntensityField, NoteField, TriggersField } from './EntryFields';
import { EntryTimeField } from './EntryTimeField';
import { useEntryActions } from './useEntryActions';
import { useEntryForm } from './useEntryForm';
import { WinField } from './WinField';

/** `fields` holds a component for each form value, in display order. */
const LAYOUTS_BY_KIND = {
  craving: {
    glow: 'violet',
    heading: { title: 'How strong is it?' },
    fields: {
      intensity: IntensityField,
      triggerIds: TriggersField,
      at: EntryTimeField,
      note: NoteField,
    },
  },
  win: {
    glow: 'violet',
    heading: { title: 'What went well?', description: 'Each win puts a star in that day’s sky.' },
    fields: { note: WinField, at: EntryTimeField },
  },
  slip: {
    glow: 'blue',
    heading: { title: 'Note it and fly on', description: 'A slip doesn’t reset your days off.' },
    fields: { amount: AmountField, triggerIds: TriggersField, at: EntryTimeField, note: NoteField },
  },
};

/** Logs a new entry of `kind`, or edits `entry` when it is given. */
export function EntryForm({ kind, entry }) {
  const { control, formState, handleSubmit } = useEntryForm({ kind, entry });
  const { leavePage, discardSheet } = useDiscardGuard(formState.isDirty);
  const { saveEntry, deleteEntry } = useEntryActions({ kind, entry, leavePage });
  const { scrollRef, recordFieldLayout, scrollToError } = useScrollToError();
  const [handleSave, isSaving] = useAsyncAction(handleSubmit(saveEntry, scrollToError));
  const [handleDelete, isDeleting] = useAsyncAction(deleteEntry);
  const { glow, heading, fields } = LAYOUTS_BY_KIND[kind];

  return (
    <Screen
      glow={glow}
      header={
        <ScreenHeader
          title={entry ? `Edit ${kind}` : `Log a ${kind}`}
          leadingButton="close"
          action={
            entry && (
              <IconButton
                icon={Trash}
                label={`Delete ${kind}`}
                disabled={isSaving}
                onPress={handleDelete}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={entry ? 'Save changes' : `Save ${kind}`}
          isLoading={isSaving}
          disabled={isDeleting}
          onPress={handleSave}
        />
      }
      renderList={listProps => (
        <FormScrollView {...listProps} ref={scrollRef}>
          {!entry && <PageHeading {...heading} />}
          {Object.entries(fields).map(([name, EntryField]) => (
            <View
              key={name}
              onLayout={event => recordFieldLayout(name, event)}
              style={styles.field}
            >
              <EntryField control={control} name={name} entry={entry} />
            </View>
          ))}
          {discardSheet}
        </FormScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
