import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';
import { getIntensityName } from '../../../shared/components/RatingScale';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, radii, spacing } from '../../../shared/theme';
import { ENTRY_KINDS } from '../entryKinds';
import { EntryBadge } from './EntryBadge';

const MAX_NOTE_LINE_COUNT = 4;

function getEntryTitle({ kind, intensity, amount, unit }, formatAmount) {
  const { label } = ENTRY_KINDS[kind];
  if (kind === 'slip') {
    return `${label}, ${formatAmount(amount, unit)}`;
  }
  return intensity > 0 ? `${getIntensityName(intensity)} craving` : label;
}

/** A row of a day's card that opens `entry` for editing. The last row closes the card. */
export const EntryRow = memo(function EntryRow({ entry, isLast }) {
  const navigation = useNavigation();
  const labelsById = useAppStore(selectTriggerLabels);
  const { formatAmount, formatTimeAt } = useFormatters();

  const title = getEntryTitle(entry, formatAmount);
  const timeText = formatTimeAt(entry.at, entry.utcOffsetMinutes);
  const triggerLabels = entry.triggerIds.map(id => labelsById[id]);
  const intensityText = entry.intensity === null ? '' : `${entry.intensity} of ${MAX_INTENSITY}`;
  const labelParts = [title, intensityText, timeText, ...triggerLabels, entry.note];

  return (
    <View style={[styles.card, isLast && styles.cardEnd]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint="Edit or delete this entry"
        onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
        style={styles.row}
      >
        <EntryBadge kind={entry.kind} intensity={entry.intensity} />
        <Stack fill justify="center" style={styles.text}>
          <Row gap="sm" align="baseline">
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {timeText}
            </Text>
          </Row>
          {triggerLabels.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {triggerLabels.join(', ')}
            </Text>
          )}
          {entry.note !== '' && <Text numberOfLines={MAX_NOTE_LINE_COUNT}>{entry.note}</Text>}
        </Stack>
      </Touchable>
    </View>
  );
});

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
  title: { flex: 1 },
});
