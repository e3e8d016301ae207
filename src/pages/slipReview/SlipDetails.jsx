import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors, sizes, spacing } from '../../shared/theme';

/** The heading of the triggers, with the amount, time and note of the slip `entry`. */
export function SlipDetails({ entry, onEdit }) {
  const today = useToday();
  const { formatAmount, formatRelativeDateTime } = useFormatters();
  const amountText = formatAmount(entry.amount, entry.unit);
  const timeText = formatRelativeDateTime(entry.at, today, entry.utcOffsetMinutes);

  return (
    <>
      <Row>
        <Text role="heading" variant="bodyStrong" style={styles.heading}>
          What set it off?
        </Text>
        <Touchable
          accessibilityHint="Edits the amount, time and note"
          onPress={onEdit}
          style={styles.editButton}
        >
          <View style={styles.summary}>
            <Text variant="captionStrong">{amountText}</Text>
            <Text variant="caption" color="textSecondary" align="right">
              {timeText}
            </Text>
          </View>
          <Pencil size={sizes.smallIcon} color={colors.primary} />
        </Touchable>
      </Row>
      {entry.note !== '' && (
        <Text color="textSecondary" numberOfLines={3} style={styles.note}>
          {entry.note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '50%' },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  note: { marginBottom: spacing.md },
});
