import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/theme';
import { formatStarCount, StarRating } from '../StarRating';
import { useOpenLevel } from './useOpenLevel';

const SIZE = 54;

/** A level on the map, centered on `position`. `best` is undefined until the level is cleared. */
export function LevelButton({ level, best, isSuggested, position, color }) {
  const openLevel = useOpenLevel();
  const status = best
    ? `${formatStarCount(best.starCount)}, best ${best.score} moves`
    : 'not cleared';

  return (
    <Touchable
      aria-label={`Level ${level}, ${status}`}
      onPress={() => openLevel(level)}
      style={[styles.button, { left: position.x - SIZE / 2, top: position.y - SIZE / 2 }]}
    >
      <View
        style={[
          styles.circle,
          best && { borderColor: color },
          isSuggested && { borderColor: colors.text, backgroundColor: color },
        ]}
      >
        <Text variant="headline" color={isSuggested ? 'background' : 'text'}>
          {level}
        </Text>
      </View>
      {best && <StarRating starCount={best.starCount} size={13} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', gap: spacing.xs },
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: SIZE / 2,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
});
