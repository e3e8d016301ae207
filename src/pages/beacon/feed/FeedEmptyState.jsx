import WifiOff from 'lucide-react-native/icons/wifi-off';

import { selectFeedStatus } from '../../../services/store/beaconSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Row } from '../../../shared/components/Stack';
import { TowerIllustration } from '../TowerIllustration';
import { FeedSkeleton } from './FeedSkeleton';
import { RetryButton } from './RetryButton';

export function FeedEmptyState() {
  const status = useAppStore(selectFeedStatus);

  if (status === 'refreshing' || status === 'loadingOlder') {
    return <FeedSkeleton />;
  }
  if (status === 'refreshFailed' || status === 'loadOlderFailed') {
    return (
      <EmptyState
        icon={WifiOff}
        color="amber"
        title="Beacon unreachable"
        message="Check your connection and try again. SOS and your log work without it."
      >
        <Row justify="center">
          <RetryButton />
        </Row>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<TowerIllustration isTransmitting />}
      title="All quiet out here"
      message="No signals yet. Send the first one for the next pilot to find."
    />
  );
}
