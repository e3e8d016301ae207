import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '../../../shared/components/charts/ChartLabel';
import { HourAxis } from '../../../shared/components/charts/HourAxis';
import { Landscape } from '../../../shared/components/landscape/Landscape';
import { StarrySky } from '../../../shared/components/landscape/StarrySky';
import { Stack } from '../../../shared/components/Stack';
import { colors, radii, spacing } from '../../../shared/theme';
import { HOURS_PER_DAY } from '../../../shared/utils/calendar';

const MARKER_LABEL = 'Now';
// A longer period has a larger peak.
const PEAK_INTENSITY_BY_HOUR_COUNT = { 1: 5, 2: 8, 3: 10 };

function createPeak({ startHour, endHour }) {
  return {
    xFraction: (startHour + endHour) / 2 / HOURS_PER_DAY,
    intensity: PEAK_INTENSITY_BY_HOUR_COUNT[endHour - startHour],
  };
}

/** A line in the middle of `hour`, with its label on the side that has more room. */
function CurrentHourMarker({ hour }) {
  const percent = ((hour + 0.5) / HOURS_PER_DAY) * 100;
  const position =
    percent < 50
      ? { left: `${percent}%`, flexDirection: 'row' }
      : { right: `${100 - percent}%`, flexDirection: 'row-reverse' };

  return (
    <View style={[styles.marker, position]}>
      <View style={styles.markerLine} />
      <ChartLabel variant="label" color="text">
        {MARKER_LABEL}
      </ChartLabel>
    </View>
  );
}

/**
 * A day with a peak for each period of `forecast`. It is hidden from screen readers, so the caller
 * states the periods in text.
 */
export function ForecastLandscape({ forecast: { periods, currentHour, isTomorrow } }) {
  return (
    <Stack aria-hidden gap="none">
      <View style={styles.frame}>
        <Landscape peaks={periods.map(createPeak)} peakColor="amber">
          <StarrySky />
        </Landscape>
        {!isTomorrow && <CurrentHourMarker hour={currentHour} />}
      </View>
      <HourAxis />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, overflow: 'hidden' },
  marker: { position: 'absolute', top: spacing.lg, bottom: spacing.xs, gap: spacing.sm },
  markerLine: { width: 2, borderRadius: radii.pill, backgroundColor: colors.text },
});
