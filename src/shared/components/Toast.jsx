import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAutoDismiss } from '../hooks/useAutoDismiss';
import { colors, radii, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { useOverlayLayout } from './OverlayLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_UNDO_MS = 8000;

const ShowToastContext = createContext(null);
const ToastStateContext = createContext(null);

/**
 * Returns `showToast({ message, isError?, onUndo? })`, which replaces the current toast. If
 * `onUndo` resolves to `{ ok: false }`, its toast returns after the error's, for another attempt.
 */
export function useToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }) {
  const [latestToast, setLatestToast] = useState(null);
  const [retryToast, setRetryToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const toast = latestToast ?? retryToast;
  const setVisibleToast = latestToast === null ? setRetryToast : setLatestToast;
  const { footerHeight } = useOverlayLayout();

  const showToast = useCallback(nextToast => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setLatestToast(nextToast);
    // A later change, such as deleting all data, can make the failed undo invalid.
    if (!nextToast.isError) {
      setRetryToast(null);
    }
  }, []);

  /** Returns a function that unregisters the outlet. */
  const registerOutlet = useCallback(outletId => {
    // An earlier confirmation would cover the last row of the Sheet that is opening.
    setLatestToast(current => (current?.isError || current?.onUndo ? current : null));
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  async function runUndo() {
    setVisibleToast(null);
    const result = await toast.onUndo();
    if (result?.ok === false) {
      setRetryToast(toast);
    }
  }

  useAnnouncement(toast?.onUndo ? `${toast.message} Undo is available.` : toast?.message);
  useAutoDismiss({
    content: toast,
    durationMs: toast?.onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS,
    onDismiss: () => setVisibleToast(null),
  });

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={{ toast, runUndo, topOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        <ToastOutlet bottom={footerHeight} />
      </ToastStateContext>
    </ShowToastContext>
  );
}

/**
 * Displays the current toast above the offset `bottom` of its parent. A native Modal covers the root
 * outlet, so each Modal has its own, and only the most recently mounted outlet renders.
 */
export function ToastOutlet({ bottom }) {
  const { toast, runUndo, topOutletId, registerOutlet } = useContext(ToastStateContext);
  const outletId = useId();

  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet]);

  if (toast === null || outletId !== topOutletId) {
    return null;
  }

  return (
    <FadeIn style={[styles.toast, !toast.onUndo && styles.nonInteractive, { bottom }]}>
      <View aria-hidden>
        {toast.isError ? (
          <CircleAlert size={sizes.icon} color={colors.amber} />
        ) : (
          <CircleCheck size={sizes.icon} color={colors.primary} />
        )}
      </View>
      <Text role="alert" style={styles.message}>
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Touchable onPress={runUndo} style={styles.action}>
          <Text variant="bodyStrong" color="primary">
            Undo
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
    marginBottom: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.track,
    boxShadow: `0 2px 14px ${colors.scrim}`,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.md + 2 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
});
