import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../shared/components/Stack';
import { createRange } from '../../../shared/domain/arrays';
import { HOURS_PER_DAY } from '../../../shared/domain/calendar';
import { colors, radii } from '../../../shared/theme';
import { HourAxis } from '../HourAxis';

/**
 * The hours of a day with those of `forecast` raised, and a marker on the current hour. It is
 * hidden from screen readers, so the caller states the periods in text.
 */
export function ForecastTimeline({ forecast: { hours, currentHour, isTomorrow } }) {
  return (
    <Stack aria-hidden gap="xs">
      <Row align="flex-end" style={styles.hours}>
        {createRange(HOURS_PER_DAY).map(hour => (
          <Stack key={hour} fill gap="xs">
            {!isTomorrow && hour === currentHour && <View style={styles.marker} />}
            <View
              style={[
                styles.bar,
                hours.includes(hour) && styles.forecastBar,
                !isTomorrow && hour < currentHour && styles.pastBar,
              ]}
            />
          </Stack>
        ))}
      </Row>
      <HourAxis />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hours: { gap: 3 },
  marker: {
    alignSelf: 'center',
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  bar: { height: 8, borderRadius: 3, backgroundColor: colors.track },
  forecastBar: { height: 22, backgroundColor: colors.amber },
  pastBar: { opacity: 0.5 },
});
