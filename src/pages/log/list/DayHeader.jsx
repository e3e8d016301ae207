import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { HourAxis } from '../../../shared/components/charts/HourAxis';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { Text } from '../../../shared/components/Text';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, radii, spacing } from '../../../shared/theme';
import { buildDayLayers } from './buildDayLayers';
import { SkyHeading } from './SkyHeading';

const NOUNS_BY_KIND = { craving: 'craving', sos: 'SOS mission', win: 'win', slip: 'slip' };

// Regrouping creates new `items` arrays that hold the same items.
function arePropsEqual(previous, next) {
  return previous.date === next.date && shallow(previous.items, next.items);
}

/**
 * The top of a day's card: its date, its counts by kind and its chart. An earlier day with only a
 * dose total has the date alone.
 */
export const DayHeader = memo(function DayHeader({ date, items }) {
  const { formatCount, formatRelativeDate } = useFormatters();
  const today = useToday();
  const title = formatRelativeDate(date, today);
  const countTexts = Object.entries(NOUNS_BY_KIND).flatMap(([kind, noun]) => {
    const count = items.filter(item => item.kind === kind).length;
    return count === 0 ? [] : [formatCount(count, noun)];
  });
  const hasCounts = countTexts.length > 0;

  if (!hasCounts && date !== today) {
    return (
      <View style={[styles.header, styles.compactHeader]}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <Landscape {...buildDayLayers(items)} isHighlighted={date === today}>
        <SkyHeading title={title} details={hasCounts ? countTexts : ['No cravings logged']} />
      </Landscape>
      <View aria-hidden style={styles.axis}>
        <HourAxis />
      </View>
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
  compactHeader: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  // The 1-point overlap hides the seam below a chart of fractional height.
  axis: { marginTop: -1, paddingBottom: spacing.sm, backgroundColor: colors.surface },
});
