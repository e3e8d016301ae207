import { useContext, useState } from 'react';

import { StoreContext, useAppStore } from '../../services/store/hooks/useAppStore';
import { previewProfileCreation } from '../../shared/domain/profile/profileEditPreview';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useServices } from '../../shared/hooks/useServices';
import { useNotificationPermission } from '../common/notifications/useNotificationPermission';
import { DistantQuitSheet } from './DistantQuitSheet';

// A mistyped month or year moves the date at least this far, and its badges are never revoked.
const MIN_CONFIRMED_DAYS_OFF = 28;

/**
 * `finishSetup()` validates `form` and creates the profile. Render `confirmationSheet` in the page:
 * it asks first if the quit date is in the distant past.
 */
export function useSetupCompletion(form) {
  const store = useContext(StoreContext);
  const { clock, generateId } = useServices();
  const createProfile = useAppStore(state => state.createProfile);
  const playHaptic = useHaptics();
  const { requestPermissionIfUndetermined } = useNotificationPermission();
  const [preview, setPreview] = useState(null);
  const closePreview = () => setPreview(null);

  async function saveProfile(fields) {
    const { ok } = await createProfile(fields);
    if (!ok) {
      return;
    }
    playHaptic('success');
    await requestPermissionIfUndetermined();
  }

  async function reviewProfile(fields) {
    const context = { now: clock.getTimestamp(), generateId };
    const nextPreview = previewProfileCreation(store.getState().records, fields, context);
    if (nextPreview.daysOff < MIN_CONFIRMED_DAYS_OFF) {
      await saveProfile(fields);
    } else {
      setPreview(nextPreview);
    }
  }

  const [finishSetup, isFinishing] = useAsyncAction(form.handleSubmit(reviewProfile));
  const [confirmSetup, isConfirming] = useAsyncAction(form.handleSubmit(saveProfile, closePreview));

  return {
    finishSetup,
    isFinishing,
    confirmationSheet: preview && (
      <DistantQuitSheet
        preview={preview}
        isLoading={isConfirming}
        onConfirm={confirmSetup}
        onCancel={closePreview}
      />
    ),
  };
}
