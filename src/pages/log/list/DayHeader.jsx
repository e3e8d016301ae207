import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Landscape } from '../../../shared/components/landscape/Landscape';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToday } from '../../../shared/hooks/useNow';
import { colors, radii, spacing } from '../../../shared/theme';
import { ENTRY_KINDS } from '../entryKinds';
import { buildDayLayers } from './buildDayLayers';

const AXIS_HOURS = [6, 12, 18];

function HourAxis() {
  const { formatHour } = useFormatters();
  return (
    <Row aria-hidden gap="none" justify="center" style={styles.axis}>
      {AXIS_HOURS.map(hour => (
        <Text
          key={hour}
          variant="tiny"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.hour}
        >
          {formatHour(hour)}
        </Text>
      ))}
    </Row>
  );
}

// Regrouping creates new `entries` arrays that hold the same entries.
function arePropsEqual(previous, next) {
  return previous.date === next.date && shallow(previous.entries, next.entries);
}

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
      <Landscape {...buildDayLayers(entries)} isHighlighted={date === today}>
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
      </Landscape>
      <HourAxis />
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  header: {
    marginTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.md + 2 },
  // The 1-point overlap hides the seam below a chart of fractional height.
  axis: { marginTop: -1, paddingBottom: spacing.sm, backgroundColor: colors.surface },
  hour: { width: '25%' },
});
