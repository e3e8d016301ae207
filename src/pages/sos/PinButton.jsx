import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { useToast } from '../../shared/components/Toast';
import { Touchable } from '../../shared/components/Touchable';
import { colors, sizes, spacing } from '../../shared/theme';

/** Pins or unpins `protocol`, in its parent's top right corner. Pinning requires a profile. */
export function PinButton({ protocol, isPinned, color }) {
  const hasProfile = useAppStore(state => selectProfile(state) !== null);
  const pinProtocols = useAppStore(state => state.pinProtocols);
  const unpinProtocol = useAppStore(state => state.unpinProtocol);
  const showToast = useToast();

  if (!hasProfile) {
    return null;
  }

  // The pinned tile moves to the top, which may be outside the viewport.
  async function pinProtocol() {
    const { ok } = await pinProtocols([protocol.id]);
    if (ok) {
      showToast({ message: `“${protocol.title}” is now first.` });
    }
  }

  return (
    <Touchable
      aria-label={`${isPinned ? 'Unpin' : 'Pin'} ${protocol.title}`}
      onPress={isPinned ? () => unpinProtocol(protocol.id) : pinProtocol}
      style={styles.button}
    >
      <Pin size={sizes.smallIcon} color={colors[color]} fill={isPinned ? colors[color] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
