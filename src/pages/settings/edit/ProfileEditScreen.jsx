import { StackActions, useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { StoreContext, useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/Toast';
import { previewProfileEdit } from '../../../shared/domain/profile/profileEditPreview';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import { EditEffects } from './EditEffects';
import { listEditEffects } from './listEditEffects';

const DEFAULT_CONFIRMATION = {
  title: 'Here’s what changes',
  message: 'You keep your log and your badges.',
  confirmLabel: 'Save changes',
};

/** Returns a function from an edit to its `previewProfileEdit` result, with `effects`. */
function useEditPreview() {
  const store = useContext(StoreContext);
  const { clock, generateId } = useServices();
  const formatters = useFormatters();

  return edit => {
    const context = { now: clock.getTimestamp(), generateId };
    const preview = previewProfileEdit(store.getState().records, edit, context);
    return { ...preview, effects: listEditEffects(preview, formatters) };
  };
}

/**
 * The frame of a `form` that outputs the fields of a `getProfileEditChanges` edit of `kind`. It asks
 * for confirmation if the edit has an effect, which `Effects` displays; `confirmation` overrides
 * the sheet's texts. After saving, it shows `successMessage` and leaves with `leaveAction`.
 */
export function ProfileEditScreen({
  title,
  kind,
  form,
  canSubmitDefaults = false,
  confirmation,
  Effects = EditEffects,
  leaveAction = StackActions.pop(),
  successMessage = 'Changes saved.',
  children,
}) {
  const navigation = useNavigation();
  const editProfile = useAppStore(state => state.editProfile);
  const previewEdit = useEditPreview();
  const [preview, setPreview] = useState(null);
  const { isDirty } = form.formState;
  const { discardSheet, leavePage } = useDiscardGuard(isDirty);
  const showToast = useToast();
  const closePreview = () => setPreview(null);

  async function saveEdit(fields) {
    const { ok } = await editProfile({ kind, ...fields });
    closePreview();
    if (ok) {
      // `leaveAction` could also remove a page that opened during the write, such as SOS.
      leavePage(navigation.isFocused() ? leaveAction : StackActions.pop());
      showToast({ message: successMessage });
    }
  }

  async function reviewEdit(fields) {
    if (!isDirty && !canSubmitDefaults) {
      showToast({ message: 'You haven’t changed anything yet.' });
      return;
    }
    Keyboard.dismiss();
    const nextPreview = previewEdit({ kind, ...fields });
    if (nextPreview.effects.length === 0) {
      await saveEdit(fields);
    } else {
      setPreview(nextPreview);
    }
  }

  const [submitForm, isSubmitting] = useAsyncAction(form.handleSubmit(reviewEdit));
  // Validates again, so that "Right now" is the time of confirmation.
  const [confirmEdit, isConfirming] = useAsyncAction(form.handleSubmit(saveEdit, closePreview));

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title={title} />}
      footer={<Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Stack gap="xl">{children}</Stack>
      {preview && (
        <ConfirmSheet
          {...DEFAULT_CONFIRMATION}
          {...confirmation}
          isLoading={isConfirming}
          onConfirm={confirmEdit}
          onCancel={closePreview}
        >
          <Effects {...preview} />
        </ConfirmSheet>
      )}
      {discardSheet}
    </Screen>
  );
}
