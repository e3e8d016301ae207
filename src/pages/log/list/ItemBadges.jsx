import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { applyOpacity, colors, sizes } from '../../../shared/theme';

const SIZE = 42;
const RING_WIDTH = 3;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A ring around `children` that is filled up to `fraction`. */
export function RingBadge({ fraction, color, children }) {
  return (
    <View style={styles.badge}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={getCenteredViewBox(SIZE)}
        fill="none"
        strokeWidth={RING_WIDTH}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={RING_RADIUS} stroke={colors.track} />
        <Circle
          r={RING_RADIUS}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
          transform="rotate(-90)"
        />
      </Svg>
      {children}
    </View>
  );
}

export function IconBadge({ icon: Icon, color }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      <Icon size={sizes.icon} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
});
