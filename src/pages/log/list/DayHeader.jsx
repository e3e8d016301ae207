import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../../shared/components/GradientFill';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToday } from '../../../shared/hooks/useNow';
import { radii, spacing } from '../../../shared/theme';
import { ENTRY_KINDS } from '../entryKinds';
import { DayChart } from './DayChart';

const TODAY_SKY = ['#1F1B5C', '#4B2E86', '#A9558A'];
const PAST_SKY = ['#1A1F47', '#242561', '#43307F'];
const SKY_END = { x: 0, y: 1 };

/** The top of a day's card: its date, its counts by kind and its chart. */
export const DayHeader = memo(function DayHeader({ date, entries }) {
  const { formatCount, formatRelativeDate } = useFormatters();
  const today = useToday();
  const title = formatRelativeDate(date, today);
  const countTexts = Object.keys(ENTRY_KINDS).flatMap(kind => {
    const count = entries.filter(entry => entry.kind === kind).length;
    return count === 0 ? [] : [formatCount(count, kind)];
  });

  return (
    <View style={styles.header}>
      <GradientFill colors={date === today ? TODAY_SKY : PAST_SKY} end={SKY_END} />
      <View
        accessible
        role="heading"
        aria-label={`${title}: ${countTexts.join(', ')}`}
        style={styles.text}
      >
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="textOnGradient">
          {countTexts.join(' · ')}
        </Text>
      </View>
      <DayChart entries={entries} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.md + 2 },
});
