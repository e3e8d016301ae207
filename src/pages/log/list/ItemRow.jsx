import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/theme';

const MAX_NOTE_LINE_COUNT = 4;

/**
 * A row of a day's card. The last row closes the card. `badgeText` states the value of `badge` for
 * screen readers.
 */
export function ItemRow({
  badge,
  badgeText,
  title,
  timeText,
  description,
  note = '',
  isLast,
  ...touchableProps
}) {
  const label = [title, badgeText, timeText, description, note].filter(Boolean).join(', ');

  return (
    <View style={[styles.card, isLast && styles.cardEnd]}>
      <Touchable aria-label={label} style={styles.row} {...touchableProps}>
        {badge}
        <Stack fill justify="center" style={styles.text}>
          <Row gap="sm" align="baseline">
            <Text fill variant="bodyStrong">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {timeText}
            </Text>
          </Row>
          <Stack gap="sm">
            {description !== '' && (
              <Text variant="caption" color="textSecondary">
                {description}
              </Text>
            )}
            {note !== '' && <Text numberOfLines={MAX_NOTE_LINE_COUNT}>{note}</Text>}
          </Stack>
        </Stack>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  cardEnd: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { gap: 2 },
});
