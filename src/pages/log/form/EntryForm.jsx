import { StyleSheet } from 'react-native';

import { FormScreen, FormSection } from '../../../shared/components/FormScreen';
import { PageHeading } from '../../../shared/components/PageHeading';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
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
  const form = useEntryForm({ kind, entry });
  const { leavePage, discardSheet } = useDiscardGuard(form.formState.isDirty);
  const { saveEntry, deleteEntry } = useEntryActions({ kind, entry, leavePage });
  const { glow, heading, fields } = LAYOUTS_BY_KIND[kind];

  return (
    <FormScreen
      form={form}
      glow={glow}
      title={entry ? `Edit ${kind}` : `Log a ${kind}`}
      submitLabel={entry ? 'Save changes' : `Save ${kind}`}
      deleteLabel={`Delete ${kind}`}
      onSubmit={saveEntry}
      onDelete={entry && deleteEntry}
    >
      {!entry && <PageHeading {...heading} />}
      {Object.entries(fields).map(([name, EntryField]) => (
        <FormSection key={name} name={name} style={styles.field}>
          <EntryField control={form.control} name={name} entry={entry} />
        </FormSection>
      ))}
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
