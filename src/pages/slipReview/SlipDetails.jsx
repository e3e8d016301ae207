import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useToday } from '../../shared/hooks/useNow';
import { spacing } from '../../shared/theme';

/** The amount, time and note of the slip `entry`, as a button that calls `onEdit`. */
export function SlipDetails({ entry, onEdit }) {
  const today = useToday();
  const { formatAmount, formatRelativeDateTime } = useFormatters();
  const amountText = formatAmount(entry.amount, entry.unit);
  const timeText = formatRelativeDateTime(entry.at, today, entry.utcOffsetMinutes);

  return (
    <Card
      accessibilityHint="Edits the amount, time and note"
      gap="xs"
      onPress={onEdit}
      style={styles.card}
    >
      <Row>
        <View style={styles.summary}>
          <Text variant="bodyStrong">{amountText}</Text>
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        </View>
        <Text variant="bodyStrong" color="primary">
          Edit
        </Text>
      </Row>
      {entry.note !== '' && (
        <Text color="textSecondary" numberOfLines={3}>
          {entry.note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
