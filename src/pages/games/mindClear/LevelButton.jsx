import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/theme';
import { StarRating } from '../StarRating';
import { formatStarCount } from '../starTexts';

const SIZE = 54;
const LOCK_MARK_SIZE = 22;

/** A level on the map, centered on `position`. `best` is undefined until the level is cleared. */
export function LevelButton({ level, best, isSuggested, isLocked, position, color, onPress }) {
  const status = best
    ? `${formatStarCount(best.starCount)}, best ${best.score} moves`
    : 'not cleared';

  return (
    <Touchable
      aria-label={`Level ${level}, ${status}${isLocked ? ', needs Premium' : ''}`}
      onPress={onPress}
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
        {isLocked && (
          <View style={styles.lockMark}>
            <Lock size={12} strokeWidth={2.5} color={colors.amber} />
          </View>
        )}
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
  lockMark: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    width: LOCK_MARK_SIZE,
    height: LOCK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LOCK_MARK_SIZE / 2,
    backgroundColor: colors.track,
  },
});
