import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIsFeedUnreachable } from '../../../services/store/slices/beaconSlice';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { ActionRow } from '../ActionRow';

/** While the feed is unreachable, the primary button retries, since a post would fail. */
export function FeedActions() {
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

  const primaryProps =
    isUnreachable || isRetrying
      ? { label: 'Try again', isLoading: isRetrying, onPress: handleRetry }
      : { label: 'Send a signal', onPress: openComposer };

  return (
    <ActionRow
      secondaryProps={{
        label: 'Talk to a person',
        onPress: () => navigation.navigate('Helplines'),
      }}
      primaryProps={primaryProps}
    />
  );
}
