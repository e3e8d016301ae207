import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../shared/components/Stack';
import { createRange } from '../../../shared/domain/arrays';
import { HOURS_PER_DAY } from '../../../shared/domain/calendar';
import { colors, radii } from '../../../shared/theme';
import { ChartLabel } from '../ChartLabel';
import { HourAxis } from '../HourAxis';

const MARKER_LABEL = 'Now';
const MARKER_WIDTH = 40;

function CurrentHourMarker({ hour }) {
  const left = `${((hour + 0.5) / HOURS_PER_DAY) * 100}%`;
  return (
    <View style={[styles.marker, { left }]}>
      <ChartLabel color="text">{MARKER_LABEL}</ChartLabel>
      <View style={styles.markerDot} />
    </View>
  );
}

/**
 * The hours of a day with those of `forecast` raised, and a marker on the current hour. It is
 * hidden from screen readers, so the caller states the periods in text.
 */
export function ForecastTimeline({ forecast: { hours, currentHour, isTomorrow } }) {
  return (
    <Stack aria-hidden gap="xs">
      {!isTomorrow && <CurrentHourMarker hour={currentHour} />}
      <Row align="flex-end" style={styles.hours}>
        {createRange(HOURS_PER_DAY).map(hour => (
          <View
            key={hour}
            style={[
              styles.bar,
              hours.includes(hour) && styles.forecastBar,
              !isTomorrow && hour < currentHour && styles.pastBar,
            ]}
          />
        ))}
      </Row>
      <HourAxis />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hours: { gap: 3 },
  marker: { width: MARKER_WIDTH, marginLeft: -MARKER_WIDTH / 2, alignItems: 'center' },
  markerDot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  bar: { flex: 1, height: 12, borderRadius: 3, backgroundColor: colors.track },
  forecastBar: { height: 20, backgroundColor: colors.amber },
  pastBar: { opacity: 0.5 },
});
