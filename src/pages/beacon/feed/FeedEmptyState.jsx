import { useAppStore } from '../../../services/store/hooks/useAppStore';
import {
  selectFeedStatus,
  selectIsFeedUnreachable,
} from '../../../services/store/slices/beaconSlice';
import { EmptyState } from '../../../shared/components/EmptyState';
import { TowerIllustration } from '../TowerIllustration';
import { FeedSkeleton } from './FeedSkeleton';

export function FeedEmptyState() {
  const status = useAppStore(selectFeedStatus);
  const isUnreachable = useAppStore(selectIsFeedUnreachable);

  if (status === 'refreshing' || status === 'loadingOlder') {
    return <FeedSkeleton />;
  }
  if (isUnreachable) {
    return (
      <EmptyState
        illustration={<TowerIllustration lampState="off" />}
        title="Beacon unreachable"
        message="Check your connection and try again. SOS and your log work without it."
      />
    );
  }
  return (
    <EmptyState
      illustration={<TowerIllustration lampState="transmitting" />}
      title="All quiet out here"
      message="No signals yet. Send the first one for the next pilot to find."
    />
  );
}
