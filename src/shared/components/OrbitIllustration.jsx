import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, gradients } from '../theme';
import { getCenteredViewBox } from './svg/Drawing';
import { Gradient, spreadStops } from './svg/Gradient';

const WIDTH = 220;
const HEIGHT = 150;
const STARS = [
  [-92, -38, 1.2],
  [-66, -58, 0.9],
  [-98, 44, 0.9],
  [-44, 60, 1.1],
  [52, -62, 1],
  [96, 18, 1.3],
  [70, 52, 0.9],
];

/** A ringed planet that carries `icon`. `color` is a key of `colors`. */
export function OrbitIllustration({ icon: Icon, color = 'primary' }) {
  const accent = colors[color];

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={getCenteredViewBox(WIDTH, HEIGHT)}>
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.text} opacity={0.55} />
        ))}
        <Gradient
          type="radial"
          stops={[
            [0.4, accent, 0.28],
            [1, accent, 0],
          ]}
        >
          {fill => <Circle r={74} fill={fill} />}
        </Gradient>
        <G transform="rotate(-16)" fill="none" stroke={accent} strokeLinecap="round">
          <Path d="M-84 6a84 24 0 0 1 168 0" strokeOpacity={0.25} strokeWidth={2} />
          <Gradient stops={spreadStops([gradients.accent[0], colors.surface])} x2={0.7}>
            {fill => <Circle r={46} fill={fill} strokeOpacity={0.35} />}
          </Gradient>
          <Path d="M-84 6a84 24 0 0 0 168 0" strokeOpacity={0.8} strokeWidth={2} />
          <Circle cx={66} cy={21} r={5} fill={accent} stroke="none" />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon size={34} color={accent} strokeWidth={1.8} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', alignItems: 'center' },
  icon: { position: 'absolute', top: HEIGHT / 2 - 23 },
});
