import Star from 'lucide-react-native/icons/star';
import { Animated } from 'react-native';

import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MAX_STAR_COUNT } from '../../shared/domain/records/gameRecords';
import { useEntranceProgress } from '../../shared/hooks/useEntranceProgress';
import { colors } from '../../shared/theme';
import { createRange } from '../../shared/utils/arrays';
import { formatStarCount } from './starTexts';

const RESULT_STAR_SIZES = [38, 52, 38];
const ENTRANCE_DURATION_MS = 1200;

function StarIcon({ isEarned, size }) {
  return (
    <Star
      size={size}
      strokeWidth={1.75}
      color={isEarned ? colors.amber : colors.outline}
      fill={isEarned ? colors.amber : 'none'}
    />
  );
}

/** Decorative: the label of the enclosing element states `starCount`. */
export function StarRating({ starCount, size = 14 }) {
  return (
    <Row aria-hidden gap="xs">
      {createRange(MAX_STAR_COUNT).map(index => (
        <StarIcon key={index} isEarned={index < starCount} size={size} />
      ))}
    </Row>
  );
}

/** The stars earned across `levelCount` levels. */
export function StarTotal({ starCount, levelCount }) {
  return (
    <Row accessible role="img" aria-label={formatStarCount(starCount, levelCount)} gap="xs">
      <StarIcon isEarned size={16} />
      <Text variant="captionStrong">{`${starCount} / ${levelCount * MAX_STAR_COUNT}`}</Text>
    </Row>
  );
}

/** Large stars that appear one after another. */
export function ResultStars({ starCount }) {
  const progress = useEntranceProgress(ENTRANCE_DURATION_MS);

  return (
    <Row accessible role="img" aria-label={formatStarCount(starCount)} gap="sm" align="flex-end">
      {RESULT_STAR_SIZES.map((size, index) => {
        const scale = progress.interpolate({
          inputRange: [index, index + 0.7, index + 1].map(step => step / MAX_STAR_COUNT),
          outputRange: [0, 1.25, 1],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View key={index} style={{ transform: [{ scale }] }}>
            <StarIcon isEarned={index < starCount} size={size} />
          </Animated.View>
        );
      })}
    </Row>
  );
}
