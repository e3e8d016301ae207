import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useContentWidth } from '../../../shared/hooks/useContentWidth';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { toLocalDate } from '../../../shared/utils/calendar';
import { BadgeEmblem } from '../../common/badges/BadgeEmblem';
import { formatProgress, formatRequirement } from '../../common/badges/badgeTexts';

const MAX_EMBLEM_SIZE = 108;

function formatCaption(badge, today, formatters) {
  if (badge.isEarned) {
    return formatters.formatShortDate(toLocalDate(badge.unlockedAt), today);
  }
  return badge.threshold > 1
    ? formatProgress(badge, formatters)
    : formatRequirement(badge, formatters);
}

export function BadgeTile({ badge, columnCount, onPress }) {
  const caption = formatCaption(badge, useToday(), useFormatters());
  const columnWidth = useContentWidth() / columnCount;

  return (
    <Touchable
      aria-label={`${badge.name}, ${badge.isEarned ? 'earned' : 'not earned'}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <BadgeEmblem badge={badge} size={Math.min(columnWidth - spacing.xs, MAX_EMBLEM_SIZE)} />
      <Text variant="captionStrong" align="center">
        {badge.name}
      </Text>
      <Text variant="tiny" color="textSecondary" align="center">
        {caption}
      </Text>
      {!badge.isEarned && badge.value > 0 && (
        <View style={styles.progress}>
          <ProgressBar fraction={badge.value / badge.threshold} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingBottom: spacing.md },
  progress: { width: 48, marginTop: spacing.xs },
});
