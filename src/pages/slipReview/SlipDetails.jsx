import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors, sizes, spacing } from '../../shared/theme';

/** The amount, time and note of the slip `entry`, as a button that calls `onEdit`. */
export function SlipDetails({ entry, onEdit }) {
  const today = useToday();
  const { formatAmount, formatRelativeDateTime } = useFormatters();

  return (
    <Card
      accessibilityHint="Edits the amount, time and note"
      gap="xs"
      onPress={onEdit}
      style={styles.card}
    >
      <Row>
        <Row fill wrap gap="sm" align="baseline">
          <Text variant="bodyStrong">{formatAmount(entry.amount, entry.unit)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDateTime(entry.at, today, entry.utcOffsetMinutes)}
          </Text>
        </Row>
        <Pencil size={sizes.smallIcon} color={colors.textSecondary} />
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
});
