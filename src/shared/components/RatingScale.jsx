import { StyleSheet } from 'react-native';

import { createRange } from '../domain/arrays';
import { MAX_INTENSITY } from '../domain/records/fieldSchemas';
import { useHaptics } from '../hooks/useHaptics';
import { applyOpacity, colors, radii, sizes } from '../theme';
import { Field } from './Field';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Eleven 44-point targets do not fit one row of a phone.
const RATINGS = createRange(MAX_INTENSITY + 1);
const RATING_ROWS = [RATINGS.slice(0, 6), RATINGS.slice(6)];

const INTENSITY_NAMES = [
  { maximum: 0, name: 'None' },
  { maximum: 3, name: 'Mild' },
  { maximum: 6, name: 'Moderate' },
  { maximum: 8, name: 'Strong' },
  { maximum: MAX_INTENSITY, name: 'Very strong' },
];

export function getIntensityName(intensity) {
  return INTENSITY_NAMES.find(({ maximum }) => intensity <= maximum).name;
}

/** Rates a craving from 0 to 10 with one tap. `value` is null until the user rates it. */
export function RatingScale({ label, error, value, onChange }) {
  const playHaptic = useHaptics();

  function selectRating(rating) {
    playHaptic('selection');
    onChange(rating);
  }

  const valueName = (
    <Text variant="caption" color={value === null ? 'textSecondary' : 'primary'}>
      {value === null ? '0 none · 10 strongest' : getIntensityName(value)}
    </Text>
  );

  return (
    <Field label={label} labelAccessory={valueName} error={error}>
      <Stack role="radiogroup" aria-label={label} style={styles.grid}>
        {RATING_ROWS.map(ratings => (
          <Row key={ratings[0]} style={styles.grid}>
            {ratings.map(rating => (
              <Touchable
                key={rating}
                role="radio"
                aria-label={`${label}: ${rating}`}
                aria-checked={rating === value}
                onPress={() => selectRating(rating)}
                style={[
                  styles.cell,
                  value !== null && rating < value && styles.belowValue,
                  rating === value && styles.selected,
                ]}
              >
                <Text variant="headline" color={rating === value ? 'textOnPrimary' : 'text'}>
                  {rating}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
  belowValue: { backgroundColor: applyOpacity(colors.primary, 0.2) },
  selected: { backgroundColor: colors.primary },
});
