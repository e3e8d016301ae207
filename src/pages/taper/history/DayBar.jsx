import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../shared/theme';

const BAR_HEIGHT = 8;
const TICK_HEIGHT = 16;
const TICK_WIDTH = 2;

/** Draws the dose of `day` with a tick at its limit. `maxDose` takes the full width. */
export function DayBar({ day: { planned, actual, overLimit }, maxDose }) {
  const toPercentage = dose => `${(100 * dose) / maxDose}%`;
  const trackStyle = actual === null ? styles.unloggedTrack : styles.track;

  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.bar, trackStyle, { width: toPercentage(planned) }]} />
      {overLimit && <View style={[styles.bar, styles.excess, { width: toPercentage(actual) }]} />}
      {actual > 0 && (
        <View
          style={[styles.bar, styles.dose, { width: toPercentage(Math.min(actual, planned)) }]}
        />
      )}
      <View style={[styles.tick, { left: toPercentage(planned) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: TICK_HEIGHT, marginRight: TICK_WIDTH },
  bar: {
    position: 'absolute',
    top: (TICK_HEIGHT - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
  },
  track: { backgroundColor: colors.track },
  unloggedTrack: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  dose: { backgroundColor: colors.primary },
  excess: { backgroundColor: colors.amber },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    height: TICK_HEIGHT,
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.violet,
  },
});
