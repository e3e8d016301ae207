import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../../services/store/progressHooks';
import { Button } from '../../../shared/components/Button';
import { GradientFill } from '../../../shared/components/GradientFill';
import { Row } from '../../../shared/components/Stack';
import { applyOpacity, colors, sizes, spacing } from '../../../shared/theme';
import { ENTRY_KINDS } from '../entryKinds';

const FADE_HEIGHT = spacing.xxl;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background];
const FADE_END = { x: 0, y: 1 };

function QuickAction({ kind, variant = 'secondary', onSelect }) {
  return (
    <Button
      isCompact
      variant={variant}
      icon={Plus}
      label={ENTRY_KINDS[kind].label}
      aria-label={`Log a ${kind}`}
      onPress={() => onSelect(kind)}
      style={[styles.action, variant === 'secondary' && styles.secondaryAction]}
    />
  );
}

/** The buttons between the list and the tab bar. `onSelect` receives the kind to log. */
export function QuickActions({ onSelect }) {
  const { hasQuit } = useProgress();

  return (
    <View>
      <View style={styles.fade}>
        <GradientFill colors={FADE_COLORS} end={FADE_END} />
      </View>
      <Row wrap gap="sm" style={styles.actions}>
        <QuickAction kind="craving" variant="primary" onSelect={onSelect} />
        <QuickAction kind="win" onSelect={onSelect} />
        {hasQuit && <QuickAction kind="slip" onSelect={onSelect} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' },
  // The bottom padding clears the raised SOS button.
  actions: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs, paddingBottom: 28 },
  action: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.md },
  secondaryAction: { backgroundColor: colors.track },
});
