import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useActiveTaper } from '../../../services/store/hooks/useActiveTaper';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { Row } from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme';
import { DoseCounter } from '../../common/taper/DoseCounter';
import { OverLimitNotice } from '../../common/taper/OverLimitNotice';
import { ENTRY_KINDS } from '../entryKinds';

function QuickAction({ variant = 'secondary', ...buttonProps }) {
  return <Button isCompact variant={variant} icon={Plus} style={styles.action} {...buttonProps} />;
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
          {/* The sheet grows upward, so a notice below the counter would move its buttons. */}
          <OverLimitNotice taper={taper} />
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
    <Row wrap gap="sm">
      <EntryAction kind="craving" variant="primary" onSelect={onSelect} />
      <EntryAction kind="win" onSelect={onSelect} />
      {hasQuit && <EntryAction kind="slip" onSelect={onSelect} />}
      {taper !== null && <DoseAction taper={taper} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minHeight: 52, paddingHorizontal: spacing.sm },
});
