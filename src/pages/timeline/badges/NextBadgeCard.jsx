import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/RowContent';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { gradients, spacing } from '../../../shared/theme';
import { BadgeEmblem } from '../../common/badges/BadgeEmblem';
import { formatProgress, formatRequirement } from '../../common/badges/badgeTexts';

const EMBLEM_SIZE = 80;

export function NextBadgeCard({ badge, onPress }) {
  const formatters = useFormatters();

  return (
    <Card gradient={gradients.accent} onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <BadgeEmblem badge={badge} size={EMBLEM_SIZE} isTinted />
        <Stack fill gap="xs">
          <Text variant="label" color="textOnGradient">
            Next badge
          </Text>
          <RowContent
            title={badge.name}
            titleVariant="headline"
            description={formatRequirement(badge, formatters)}
            trailingIcon={ChevronRight}
          />
          {badge.threshold > 1 && (
            <Stack gap="xs" style={styles.progress}>
              <ProgressBar fraction={badge.value / badge.threshold} />
              <Text variant="captionStrong" color="primary">
                {formatProgress(badge, formatters)}
              </Text>
            </Stack>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, paddingLeft: spacing.sm },
  progress: { marginTop: spacing.xs },
});
