import { StyleSheet } from 'react-native';

import { FormScreen, FormSection } from '../../../shared/components/FormScreen';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { spacing } from '../../../shared/theme';
import { AmountField } from './AmountField';
import { CravingArtwork, SlipArtwork, WinArtwork } from './entryArtwork';
import { IntensityField, NoteField, TriggersField } from './EntryFields';
import { EntryTimeField } from './EntryTimeField';
import { useEntryActions } from './useEntryActions';
import { useEntryForm } from './useEntryForm';
import { WinField } from './WinField';

/** `fields` holds a component for each form value, in display order. */
const LAYOUTS_BY_KIND = {
  craving: {
    Artwork: CravingArtwork,
    heading: { title: 'How strong is it?' },
    fields: {
      intensity: IntensityField,
      triggerIds: TriggersField,
      at: EntryTimeField,
      note: NoteField,
    },
  },
  win: {
    Artwork: WinArtwork,
    heading: { title: 'What went well?', message: 'Each win puts a star in your sky.' },
    fields: { note: WinField, at: EntryTimeField },
  },
  slip: {
    Artwork: SlipArtwork,
    heading: { title: 'Note it and fly on', message: 'A slip doesn’t reset your days off.' },
    fields: { amount: AmountField, triggerIds: TriggersField, at: EntryTimeField, note: NoteField },
  },
};

/** Logs a new entry of `kind`, or edits `entry` when it is given. */
export function EntryForm({ kind, entry }) {
  const form = useEntryForm({ kind, entry });
  const { leavePage, discardSheet } = useDiscardGuard(form.formState.isDirty);
  const { saveEntry, deleteEntry } = useEntryActions({ kind, entry, leavePage });
  const { Artwork, heading, fields } = LAYOUTS_BY_KIND[kind];

  return (
    <FormScreen
      form={form}
      title={entry ? `Edit ${kind}` : `Log a ${kind}`}
      heroProps={{ ...(!entry && heading), artwork: <Artwork control={form.control} /> }}
      submitLabel={entry ? 'Save changes' : `Save ${kind}`}
      deleteLabel={`Delete ${kind}`}
      onSubmit={saveEntry}
      onDelete={entry && deleteEntry}
    >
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
  field: { paddingBottom: spacing.xl },
});
