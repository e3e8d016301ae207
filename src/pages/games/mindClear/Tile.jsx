import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Drawing, getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { Touchable } from '../../../shared/components/Touchable';
import { colors } from '../../../shared/theme';
import { Conduit, TILE_UNITS } from './Conduit';
import { useTransitionValue } from './useTransitionValue';

const POWER_DELAY_PER_TILE_MS = 30;
const CORNER_RADIUS_RATIO = 0.18;
const VIEW_BOX = getCenteredViewBox(TILE_UNITS);

const AnimatedConduit = memo(function AnimatedConduit({ tile, powerDepth, color }) {
  const { kind, ports, turnCount } = tile;
  const isPowered = powerDepth !== undefined;
  const opacity = useTransitionValue(
    isPowered ? 1 : 0,
    isPowered ? powerDepth * POWER_DELAY_PER_TILE_MS : 0,
  );
  const rotate = useTransitionValue(turnCount).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '90deg'],
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.conduit, { transform: [{ rotate }] }]}>
      <Drawing viewBox={VIEW_BOX}>
        <Conduit kind={kind} ports={ports} isPowered={false} />
      </Drawing>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Drawing viewBox={VIEW_BOX}>
          <Conduit kind={kind} ports={ports} isPowered color={color} />
        </Drawing>
      </Animated.View>
    </Animated.View>
  );
});

/** `powerDepth` is the tile's distance from the source, or undefined if it has no power. */
export function Tile({ tile, label, size, color, powerDepth, isHighlighted, onPress }) {
  return (
    <Touchable
      aria-label={isHighlighted ? `${label}, outlined` : label}
      accessibilityHint="Turns the tile clockwise"
      onPress={onPress}
      style={{ width: size, height: size }}
    >
      <View
        style={[
          styles.background,
          powerDepth !== undefined && styles.powered,
          isHighlighted && styles.highlighted,
          { borderRadius: size * CORNER_RADIUS_RATIO },
        ]}
      />
      <AnimatedConduit tile={tile} powerDepth={powerDepth} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    margin: 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  powered: { backgroundColor: colors.surfaceRaised },
  highlighted: { borderWidth: 3, borderColor: colors.text, backgroundColor: colors.track },
  conduit: { pointerEvents: 'none' },
});
