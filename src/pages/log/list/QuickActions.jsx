import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgress } from '../../../services/store/progressHooks';
import { Button } from '../../../shared/components/Button';
import { GradientFill } from '../../../shared/components/GradientFill';
import { Sheet } from '../../../shared/components/Sheet';
import { Row } from '../../../shared/components/Stack';
import { applyOpacity, colors, sizes, spacing } from '../../../shared/theme';
import { DoseCounter } from '../../common/taper/DoseCounter';
import { useActiveTaper } from '../../common/taper/useActiveTaper';
import { ENTRY_KINDS } from '../entryKinds';

const FADE_HEIGHT = spacing.xxl;
const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background];
const FADE_END = { x: 0, y: 1 };

function QuickAction({ variant = 'secondary', ...buttonProps }) {
  return (
    <Button
      isCompact
      variant={variant}
      icon={Plus}
      style={[styles.action, variant === 'secondary' && styles.secondaryAction]}
      {...buttonProps}
    />
  );
}

function EntryAction({ kind, variant, onSelect }) {
  return (
    <QuickAction
      variant={variant}
      label={ENTRY_KINDS[kind].label}
      aria-label={`Log a ${kind}`}
      onPress={() => onSelect(kind)}
    />
  );
}

function DoseAction({ taper }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <QuickAction label="Dose" aria-label="Log a dose" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Log a dose"
          onClose={closeSheet}
          footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
        >
          <DoseCounter taper={taper} />
        </Sheet>
      )}
    </>
  );
}

/** The buttons between the list and the tab bar. `onSelect` receives the kind to log. */
export function QuickActions({ onSelect }) {
  const { hasQuit } = useProgress();
  const taper = useActiveTaper();

  return (
    <View>
      <View style={styles.fade}>
        <GradientFill colors={FADE_COLORS} end={FADE_END} />
      </View>
      <Row wrap gap="sm" style={styles.actions}>
        <EntryAction kind="craving" variant="primary" onSelect={onSelect} />
        <EntryAction kind="win" onSelect={onSelect} />
        {hasQuit && <EntryAction kind="slip" onSelect={onSelect} />}
        {taper !== null && <DoseAction taper={taper} />}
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
