import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectUnseenBadges } from '../../../services/store/slices/badgeSlice';
import { BadgeBanner } from './BadgeBanner';
import { BadgeSheet } from './BadgeSheet';

/**
 * Celebrates unseen badges, and renders `fallback` when there are none. It renders nothing unless its
 * route is focused, so it never covers a page above the tabs.
 */
export function BadgeCelebration({ fallback }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const badges = useAppStore(selectUnseenBadges);
  const markBadgesSeen = useAppStore(state => state.markBadgesSeen);
  // Hides the banner without waiting for the write, and even if the write fails.
  const [dismissedBadges, setDismissedBadges] = useState(null);
  const [openBadge, setOpenBadge] = useState(null);

  function dismissBanner() {
    setDismissedBadges(badges);
    markBadgesSeen(badges.map(badge => badge.id));
  }

  function showBadges() {
    dismissBanner();
    if (badges.length === 1) {
      setOpenBadge(badges[0]);
    } else {
      navigation.navigate('Tabs', { screen: 'Timeline', params: { section: 'badges' } });
    }
  }

  if (!isFocused) {
    return null;
  }
  if (openBadge !== null) {
    return <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />;
  }
  if (badges.length === 0 || badges === dismissedBadges) {
    return fallback;
  }
  return (
    <BadgeBanner
      key={badges[0].id}
      badges={badges}
      onPress={showBadges}
      onDismiss={dismissBanner}
    />
  );
}
