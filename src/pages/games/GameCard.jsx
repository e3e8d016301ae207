import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { IconTile } from '../../shared/components/IconTile';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme';
import { StarTotal } from './StarRating';
import { formatStarCount } from './starTexts';

export function GameCard({ title, description, status, starCount, levelCount, cover, onPress }) {
  return (
    <Card
      aria-label={`${title}, ${description}, ${status}, ${formatStarCount(starCount, levelCount)}`}
      gap="none"
      isPadded={false}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.cover}>{cover}</View>
      <Row aria-hidden style={styles.details}>
        <Stack fill gap="xs">
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
          <Row wrap style={styles.status}>
            <StarTotal starCount={starCount} levelCount={levelCount} />
            <Text variant="captionStrong" color="primary">
              {status}
            </Text>
          </Row>
        </Stack>
        <IconTile icon={Play} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { flexGrow: 1, minHeight: 116, overflow: 'hidden' },
  details: { padding: spacing.lg },
  status: { marginTop: spacing.xs, rowGap: spacing.xs },
});
