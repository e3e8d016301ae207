import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { selectSignals } from '../../../services/beacon/createSignalFeed';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectBeaconActivity, selectFeedStatus } from '../../../services/store/slices/beaconSlice';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { colors } from '../../../shared/theme';
import { FeedEmptyState } from './FeedEmptyState';
import { FeedFooter } from './FeedFooter';
import { FeedHeader } from './FeedHeader';
import { SignalCard } from './SignalCard';
import { SignalOptionsSheet } from './SignalOptionsSheet';

// Each card has a drawing, and FlatList's default of 21 screens would keep about 100 mounted.
const MOUNTED_SCREEN_COUNT = 7;

/** The feed, which it refreshes on mount. Its props are those of Screen's `renderList`. */
export function SignalList({ ref: listRef, ...listProps }) {
  const signals = useAppStore(selectSignals);
  const status = useAppStore(selectFeedStatus);
  const { postCount } = useAppStore(selectBeaconActivity);
  const refreshSignals = useAppStore(state => state.refreshSignals);
  const loadOlderSignals = useAppStore(state => state.loadOlderSignals);
  const resetBeaconFeed = useAppStore(state => state.resetBeaconFeed);
  const [handlePull, isPullRefreshing] = useAsyncAction(refreshSignals);
  const [selectedSignal, setSelectedSignal] = useState(null);
  const isFocused = useIsFocused();
  const revealedPostCountRef = useRef(postCount);
  const hasSignals = signals.length > 0;

  useEffect(() => {
    refreshSignals();
    return resetBeaconFeed;
  }, [refreshSignals, resetBeaconFeed]);

  // Reveals the signal that the user has just posted, once the composer has closed.
  useEffect(() => {
    if (isFocused && postCount !== revealedPostCountRef.current) {
      revealedPostCountRef.current = postCount;
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isFocused, listRef, postCount]);

  return (
    <>
      <FlatList
        {...listProps}
        ref={listRef}
        // ScrollView does not map aria-label.
        accessibilityLabel="Signals"
        data={signals}
        windowSize={MOUNTED_SCREEN_COUNT}
        renderItem={({ item }) => <SignalCard signal={item} onOpenOptions={setSelectedSignal} />}
        ListHeaderComponent={hasSignals ? FeedHeader : null}
        ListFooterComponent={hasSignals ? FeedFooter : null}
        ListEmptyComponent={FeedEmptyState}
        // After a failure the footer changes height, which would otherwise retry in a loop.
        onEndReached={status === 'loaded' ? loadOlderSignals : null}
        refreshControl={
          <RefreshControl
            refreshing={isPullRefreshing}
            onRefresh={handlePull}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
      />
      {selectedSignal !== null && (
        <SignalOptionsSheet signal={selectedSignal} onClose={() => setSelectedSignal(null)} />
      )}
    </>
  );
}
