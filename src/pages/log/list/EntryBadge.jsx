import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { Text } from '../../../shared/components/Text';
import { MAX_INTENSITY } from '../../../shared/domain/records/fieldSchemas';
import { applyOpacity, colors, sizes } from '../../../shared/theme';
import { ENTRY_KINDS } from '../entryKinds';

const SIZE = 42;
const RING_WIDTH = 3;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function IntensityRing({ intensity, color }) {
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
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * intensity) / MAX_INTENSITY, RING_LENGTH]}
          transform="rotate(-90)"
        />
      </Svg>
      <Text variant="headline" maxFontSizeMultiplier={1.2}>
        {intensity}
      </Text>
    </View>
  );
}

/** The entry's intensity as a ring, or the icon of its `kind` when `intensity` is null. */
export function EntryBadge({ kind, intensity }) {
  const { icon: Icon, color } = ENTRY_KINDS[kind];

  if (intensity !== null) {
    return <IntensityRing intensity={intensity} color={colors[color]} />;
  }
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
