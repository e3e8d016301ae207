import Lock from 'lucide-react-native/icons/lock';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Card } from '../../shared/components/Card';
import { EmptyState } from '../../shared/components/EmptyState';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { RowContent } from '../../shared/components/RowContent';
import {
  BEACON_LOCK_DURATION_MS,
  getBeaconUnlockTimestamp,
} from '../../shared/domain/beacon/beacon';
import { formatRemainingTime } from '../../shared/format/durations';
import { useNow } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { toLocalDate } from '../../shared/utils/calendar';
import { TowerIllustration } from './TowerIllustration';

function CountdownCard() {
  const unlockTimestamp = getBeaconUnlockTimestamp(useAppStore(selectProfile));
  const formatters = useFormatters();
  const now = useNow();
  const remainingMs = unlockTimestamp - now;

  return (
    <Card accessible>
      <RowContent
        icon={Lock}
        iconColor="amber"
        title={`Opens in ${formatRemainingTime(remainingMs, formatters)}`}
        titleVariant="headline"
        description={formatters.formatRelativeDateTime(unlockTimestamp, toLocalDate(now))}
      />
      <ProgressBar fraction={1 - remainingMs / BEACON_LOCK_DURATION_MS} color="amber" />
    </Card>
  );
}

export function LockedState() {
  return (
    <EmptyState
      illustration={<TowerIllustration lampState="warming" />}
      title="Beacon is warming up"
      message="Anonymous signals from others who are quitting reach you after two days here."
    >
      <CountdownCard />
    </EmptyState>
  );
}
