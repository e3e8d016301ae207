import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Gradient } from '../../shared/components/svg/Gradient';
import { StarField } from '../../shared/components/svg/StarField';
import { colors, gradients } from '../../shared/theme';

const SIZE = 88;
const RADIUS = SIZE / 2;
const PALETTE = { horizon: '#B4609B', ridge: '#3B2F78', metal: '#E4E8FB', metalShadow: '#9AA3D6' };

/** A ground station that transmits into the evening sky. */
export function AntennaIllustration() {
  const clipId = useId();

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Gradient
            stops={[
              [0, gradients.accent[1]],
              [0.4, gradients.accent[0]],
              [0.8, PALETTE.horizon],
            ]}
          >
            {fill => <Rect width={SIZE} height={SIZE} fill={fill} />}
          </Gradient>
          <StarField width={SIZE} height={SIZE} />
          <Path d="M0 66l12-9 16 10 18-3 20-9 22 13v20H0z" fill={PALETTE.ridge} />
          <Path d="M0 76q44-11 88 0v12H0z" fill={colors.surfaceRaised} />
        </G>
        <Path d="M35 48h4l4 16H31z" fill={PALETTE.metalShadow} />
        <Rect x={25} y={62} width={24} height={11} rx={4} fill={PALETTE.metal} />
        <Path d="M31 67.5h3m6 0h3" stroke={colors.amber} strokeWidth={4} strokeLinecap="round" />
        <G transform="translate(41 41) rotate(38)" fill="none" strokeLinecap="round">
          <Path d="M0 0v-9" stroke={PALETTE.metalShadow} strokeWidth={2} />
          <Path d="M-16 0a17 17 0 0 0 32 0z" fill={PALETTE.metal} />
          <Circle cy={-10} r={2.8} fill={colors.primary} />
          <Path d="M-6.5-16.5a9 9 0 0 1 13 0" stroke={colors.primary} strokeWidth={2} />
          <Path
            d="M-11-21.5a15.5 15.5 0 0 1 22 0"
            stroke={colors.primary}
            strokeWidth={2}
            opacity={0.5}
          />
        </G>
      </Svg>
    </View>
  );
}
