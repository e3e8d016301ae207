import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { getIntensityName } from '../content/intensityNames';
import { MAX_INTENSITY } from '../domain/records/fieldSchemas';
import { useHaptics } from '../hooks/useHaptics';
import { applyOpacity, colors, glowColors, radii, sizes } from '../theme';
import { createRange } from '../utils/arrays';
import { Field } from './Field';
import { Drawing } from './svg/Drawing';
import { buildPolylinePath } from './svg/pathData';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RATINGS = createRange(MAX_INTENSITY + 1);

// Eleven 44-point targets do not fit one row of a phone, so the ratings alternate between two rows
// that are offset by half a target. The value still increases from left to right.
const VIEW_BOX_WIDTH = 360;
const TARGET_WIDTH = VIEW_BOX_WIDTH / Math.ceil(RATINGS.length / 2);
const TARGET_HEIGHT = sizes.touchTarget;
const SCALE_HEIGHT = 2 * TARGET_HEIGHT;
const MIN_NODE_SIZE = 32;
const NODE_SIZE_PER_RATING = 1;
// The largest font scale at which a digit's line fits MIN_NODE_SIZE.
const MAX_DIGIT_SCALE = 1.2;

function getTargetOrigin(rating) {
  return { x: (rating * TARGET_WIDTH) / 2, y: rating % 2 === 0 ? TARGET_HEIGHT : 0 };
}

function toWidthPercentage(length) {
  return `${(100 * length) / VIEW_BOX_WIDTH}%`;
}

/** SVG part: the line through the nodes from 0 to `lastRating`. */
function ConnectingLine({ lastRating, color }) {
  const points = RATINGS.slice(0, lastRating + 1)
    .map(getTargetOrigin)
    .map(({ x, y }) => ({ x: x + TARGET_WIDTH / 2, y: y + TARGET_HEIGHT / 2 }));
  return <Path d={buildPolylinePath(points)} fill="none" stroke={color} strokeWidth={2.5} />;
}

function RatingOption({ label, rating, value, onSelect }) {
  const { x, y } = getTargetOrigin(rating);
  const nodeSize = MIN_NODE_SIZE + rating * NODE_SIZE_PER_RATING;
  const isSelected = rating === value;

  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${rating}`}
      aria-checked={isSelected}
      onPress={() => onSelect(rating)}
      style={[styles.target, { left: toWidthPercentage(x), top: y }]}
    >
      <View
        style={[
          styles.node,
          { width: nodeSize, height: nodeSize },
          value !== null && rating < value && styles.belowValue,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="headline"
          color={isSelected ? 'background' : 'text'}
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
        >
          {rating}
        </Text>
      </View>
    </Touchable>
  );
}

/** Rates a craving from 0 to 10 with one tap. `value` is null until the user rates it. */
export function RatingScale({ label, error, value, onChange }) {
  const playHaptic = useHaptics();
  const isRated = value !== null;

  function selectRating(rating) {
    playHaptic('selection');
    onChange(rating);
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
        <Drawing viewBox={`0 0 ${VIEW_BOX_WIDTH} ${SCALE_HEIGHT}`} preserveAspectRatio="none">
          <ConnectingLine lastRating={MAX_INTENSITY} color={colors.progressTrack} />
          {isRated && <ConnectingLine lastRating={value} color={colors.violet} />}
        </Drawing>
        {RATINGS.map(rating => (
          <RatingOption
            key={rating}
            label={label}
            rating={rating}
            value={value}
            onSelect={selectRating}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { height: SCALE_HEIGHT },
  target: {
    position: 'absolute',
    width: toWidthPercentage(TARGET_WIDTH),
    height: TARGET_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  belowValue: { borderColor: colors.violet, backgroundColor: glowColors.violet },
  selected: {
    width: TARGET_HEIGHT,
    height: TARGET_HEIGHT,
    borderColor: colors.text,
    backgroundColor: colors.violet,
    boxShadow: `0 0 18px ${applyOpacity(colors.violet, 0.7)}`,
  },
});
