import { StyleSheet, View } from 'react-native';

import { getIntensityName } from '../content/intensityNames';
import { MAX_INTENSITY } from '../domain/records/fieldSchemas';
import { useHaptics } from '../hooks/useHaptics';
import { applyOpacity, colors, radii } from '../theme';
import { interpolateNumber } from '../utils/numbers';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Eleven 44-point targets do not fit one row of a phone. Six do.
const RATING_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
// Inside the touch target, so that a tap between two circles still selects one.
const OPTION_PADDING = 4;

/** A higher rating has a stronger tint. */
function getOptionColor(rating) {
  return applyOpacity(colors.ratingTint, interpolateNumber(0.16, 0.5, rating / MAX_INTENSITY));
}

/** Rates a craving from 0 to 10 with one tap. `value` is null until the user rates it. */
export function RatingScale({ label, error, value, onChange }) {
  const playHaptic = useHaptics();
  const isRated = value !== null;

  function selectRating(rating) {
    playHaptic('selection');
    onChange(rating);
  }

  function renderOption(rating) {
    const isSelected = rating === value;
    const backgroundColor = isSelected ? colors.violet : getOptionColor(rating);

    return (
      <Touchable
        key={rating}
        role="radio"
        aria-label={`${label}: ${rating}`}
        aria-checked={isSelected}
        onPress={() => selectRating(rating)}
        style={styles.option}
      >
        <View style={[styles.circle, { backgroundColor }]}>
          <Text variant="headline" color={isSelected ? 'background' : 'text'}>
            {rating}
          </Text>
        </View>
      </Touchable>
    );
  }

  const valueName = (
    <Text
      variant={isRated ? 'captionStrong' : 'caption'}
      color={isRated ? 'violet' : 'textSecondary'}
    >
      {isRated ? getIntensityName(value) : '0 none · 10 strongest'}
    </Text>
  );

  return (
    <Field label={label} labelAccessory={valueName} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.scale}>
        {RATING_ROWS.map(ratings => (
          <View key={ratings[0]} style={styles.row}>
            {ratings.map(renderOption)}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { margin: -OPTION_PADDING },
  row: { flexDirection: 'row', justifyContent: 'center' },
  option: { width: `${100 / RATING_ROWS[0].length}%`, padding: OPTION_PADDING },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
