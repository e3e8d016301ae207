import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/RowContent';
import { Sheet } from '../../../shared/components/Sheet';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { BADGE_FAMILIES } from '../../../shared/content/badges';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../../shared/hooks/useIsViewportShort';
import { colors, gradients, spacing } from '../../../shared/theme';
import { AnimatedEmblem } from './AnimatedEmblem';
import { BadgeEmblem } from './BadgeEmblem';
import { formatProgress, formatRequirement } from './badgeTexts';
import { ShareBadgeButton } from './ShareBadgeButton';

const EMBLEM_SIZE = 184;
const COMPACT_EMBLEM_SIZE = 132;

function formatStatus(badge, formatters) {
  if (badge.isEarned) {
    return `Earned ${formatters.formatDateAt(badge.unlockedAt, 'full')}`;
  }
  return badge.threshold > 1 ? formatProgress(badge, formatters) : 'Not earned yet';
}

/** The details of an item of `listBadges`. */
export function BadgeSheet({ badge, onClose }) {
  const formatters = useFormatters();
  const emblemSize = useIsViewportShort() ? COMPACT_EMBLEM_SIZE : EMBLEM_SIZE;
  const family = BADGE_FAMILIES.find(({ id }) => id === badge.familyId);

  return (
    <Sheet
      title={badge.name}
      footer={badge.isEarned && <ShareBadgeButton badge={badge} />}
      onClose={onClose}
    >
      <Card gradient={badge.isEarned ? gradients.accent : undefined} style={styles.card}>
        <Stack gap="sm" align="center" style={styles.presentation}>
          {badge.isEarned ? (
            <>
              <AnimatedEmblem badge={badge} size={emblemSize} />
              <Text align="center">{badge.description}</Text>
            </>
          ) : (
            <BadgeEmblem badge={badge} size={emblemSize} isTinted />
          )}
        </Stack>
      </Card>
      <Card accessible style={styles.card}>
        <RowContent
          icon={badge.isEarned ? Check : Lock}
          iconColor={badge.isEarned ? 'primary' : 'amber'}
          title={formatRequirement(badge, formatters)}
          description={formatStatus(badge, formatters)}
        />
        {!badge.isEarned && badge.threshold > 1 && (
          <ProgressBar fraction={badge.value / badge.threshold} />
        )}
      </Card>
      <Text variant="caption" color="textSecondary">
        {family.note}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  presentation: { paddingBottom: spacing.sm },
});
