import { useEffect } from 'react';

import { Banner } from '../../../shared/components/Banner';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAutoDismiss } from '../../../shared/hooks/useAutoDismiss';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useHaptics } from '../../../shared/hooks/useHaptics';
import { AnimatedEmblem } from './AnimatedEmblem';
import { formatAchievement } from './badgeTexts';

const DURATION_MS = 6000;
const EMBLEM_SIZE = 48;

function getBannerTexts([badge, ...otherBadges], formatters) {
  if (otherBadges.length === 0) {
    return {
      heading: 'New badge',
      detail: `You ${formatAchievement(badge, formatters)}.`,
      label: 'View new badge',
    };
  }
  return {
    heading: `${otherBadges.length + 1} new badges`,
    detail: `and ${otherBadges.length === 1 ? otherBadges[0].name : `${otherBadges.length} more`}`,
    label: 'View new badges',
  };
}

/** Presents the first of `badges` and counts the rest. Calls `onDismiss` after DURATION_MS. */
export function BadgeBanner({ badges, onPress, onDismiss }) {
  const playHaptic = useHaptics();
  const [badge] = badges;
  const { heading, detail, label } = getBannerTexts(badges, useFormatters());

  useAnnouncement(`${heading}: ${badge.name}, ${detail}`);
  useEffect(() => {
    playHaptic('success');
  }, [playHaptic]);
  useAutoDismiss({ content: badges, durationMs: DURATION_MS, onDismiss });

  return (
    <Banner
      color="amber"
      artwork={<AnimatedEmblem badge={badge} size={EMBLEM_SIZE} />}
      heading={heading}
      title={badge.name}
      detail={detail}
      aria-label={label}
      accessibilityHint={badge.name}
      onPress={onPress}
      dismissLabel="Hide badge banner"
      onDismiss={onDismiss}
    />
  );
}
