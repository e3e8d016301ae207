import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar with a row of actions above it, and a footer of two buttons.
const BOTTOM_OFFSET = 148;

const SetToastContext = createContext(null);
const ToastStateContext = createContext(null);

/**
 * Returns `showToast({ message, actionLabel?, onAction? })`, which replaces the current toast. If
 * `onAction` resolves to `{ ok: false }`, its toast returns after the error's, for another attempt.
 */
export function useToast() {
  return useContext(SetToastContext);
}

export function ToastProvider({ children }) {
  const [latestToast, setLatestToast] = useState(null);
  const [retryToast, setRetryToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const toast = latestToast ?? retryToast;
  const setVisibleToast = latestToast === null ? setRetryToast : setLatestToast;

  async function runAction() {
    setVisibleToast(null);
    const result = await toast.onAction();
    if (result?.ok === false) {
      setRetryToast(toast);
    }
  }

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs = toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timeoutId = setTimeout(() => setVisibleToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, setVisibleToast]);

  return (
    <SetToastContext value={setLatestToast}>
      <ToastStateContext value={{ toast, runAction, topOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
        <ToastOutlet />
      </ToastStateContext>
    </SetToastContext>
  );
}

/**
 * Displays the current toast. A native Modal covers the root outlet, so each Modal has its own, and
 * only the most recently mounted outlet renders.
 */
export function ToastOutlet() {
  const { toast, runAction, topOutletId, setOutletIds } = useContext(ToastStateContext);
  const insets = useSafeAreaInsets();
  const outletId = useId();

  useEffect(() => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, [outletId, setOutletIds]);

  if (toast === null || outletId !== topOutletId) {
    return null;
  }

  return (
    <FadeIn
      style={[
        styles.toast,
        !toast.onAction && styles.nonInteractive,
        { bottom: Math.max(insets.bottom, spacing.md) + BOTTOM_OFFSET },
      ]}
    >
      <Text role="alert" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onAction && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="primary">
            {toast.actionLabel}
          </Text>
        </Touchable>
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.track,
    boxShadow: `0 2px 14px ${colors.scrim}`,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
