import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { Landscape } from '../../shared/components/landscape/Landscape';
import {
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
} from '../../shared/components/landscape/landscapePaths';
import { Drawing } from '../../shared/components/svg/Drawing';
import { Glow } from '../../shared/components/svg/Glow';
import { Lander } from '../../shared/components/svg/Lander';
import { buildSparklesPath } from '../../shared/components/svg/pathData';
import { StarField } from '../../shared/components/svg/StarField';
import { colors, radii } from '../../shared/theme';

const SKY_HEIGHT = 106;
const PEAKS = [
  { xFraction: 0.72, intensity: 10 },
  { xFraction: 0.92, intensity: 5 },
];
const STAR_PATH = buildSparklesPath([[304, 36, 17]]);

/** A flight path that forks: dashes lead into a craving's peak, and a solid line to a win's star. */
export function FlightPathIllustration() {
  return (
    <View style={styles.frame}>
      <Landscape isHighlighted peaks={PEAKS}>
        <View style={styles.sky} />
      </Landscape>
      <Drawing
        viewBox={`0 0 ${LANDSCAPE_WIDTH} ${SKY_HEIGHT + LANDSCAPE_HEIGHT}`}
        fill="none"
        strokeLinecap="round"
      >
        <StarField width={LANDSCAPE_WIDTH} height={SKY_HEIGHT} />
        <Path d="M0 108Q40 104 84 106" stroke={colors.violet} strokeWidth={3} />
        <Path
          d="M84 106Q170 110 234 132"
          stroke={colors.violet}
          strokeWidth={2}
          strokeDasharray="2 8"
        />
        <Path d="M84 106Q180 104 280 50" stroke={colors.primary} strokeWidth={3} />
        <Circle cx={84} cy={106} r={12} fill={colors.violet} fillOpacity={0.25} />
        <Circle cx={84} cy={106} r={5.5} fill={colors.text} />
        <Glow x={304} y={36} radiusX={44} color={colors.amber} opacity={0.55} />
        <Path d={STAR_PATH} fill={colors.amber} />
        <Lander x={186} y={90} scale={0.85} rotation={70} hasFlame />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  sky: { aspectRatio: LANDSCAPE_WIDTH / SKY_HEIGHT },
});
