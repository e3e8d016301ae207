import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIsFeedUnreachable } from '../../../services/store/slices/beaconSlice';
import { Button } from '../../../shared/components/Button';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';

/** The feed's primary button. While the feed is unreachable it retries, since a post would fail. */
export function FeedAction() {
  const navigation = useNavigation();
  const hasAcceptedRules = useAppStore(state => state.records.hasAcceptedBeaconRules);
  const isUnreachable = useAppStore(selectIsFeedUnreachable);
  const refreshSignals = useAppStore(state => state.refreshSignals);
  const [handleRetry, isRetrying] = useAsyncAction(refreshSignals);

  function openComposer() {
    if (hasAcceptedRules) {
      navigation.navigate('SignalComposer');
    } else {
      navigation.navigate('BeaconRules', { requiresAcceptance: true });
    }
  }

  return isUnreachable || isRetrying ? (
    <Button label="Try again" isLoading={isRetrying} onPress={handleRetry} />
  ) : (
    <Button label="Send a signal" onPress={openComposer} />
  );
}
