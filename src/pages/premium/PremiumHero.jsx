import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Glow } from '../../shared/components/svg/Glow';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import { Lander } from '../../shared/components/svg/Lander';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { StarField } from '../../shared/components/svg/StarField';
import { colors, spacing } from '../../shared/theme';

const WIDTH = 390;
const HEIGHT = 340;
const HERO_PALETTE = {
  zenith: '#0B1030',
  horizon: '#55348A',
  planetShadow: '#3A2878',
  farRidge: '#45307F',
  ridgeLight: '#8A559B',
  nearRidge: '#1D1A4C',
};

/** The lander leaving for a ringed planet. A small `height` crops the top of the sky. */
export const PremiumHero = memo(function PremiumHero({ width, height }) {
  return (
    <View
      accessible
      role="img"
      aria-label="The lander climbs from a valley toward a ringed planet"
      style={styles.hero}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <GradientPath
          d="M0 0H390V320H0z"
          topColor={HERO_PALETTE.zenith}
          bottomColor={HERO_PALETTE.horizon}
        />
        <StarField width={WIDTH} height={290} />
        <Glow x={150} y={310} radiusX={240} radiusY={110} color={colors.rose} opacity={0.6} />
        <Glow x={150} y={310} radiusX={110} radiusY={55} color={colors.amber} opacity={0.9} />
        <RingedPlanet x={300} y={238} scale={1.55} shadowColor={HERO_PALETTE.planetShadow} />
        <Circle cx={116} cy={218} r={5} fill={colors.blue} fillOpacity={0.8} />
        <GradientPath
          d="M0 288l30-20 30 22 18-8 42 24 70 2 38-16 22 10 40-16 30 14 40-22 30 16v36H0z"
          topColor={HERO_PALETTE.farRidge}
          bottomColor={HERO_PALETTE.nearRidge}
        />
        <Path
          d="M30 268l30 22-20-5zM78 282l42 24-34-9zM228 292l-38 16 32-6zM290 286l-40 16 34-5zM360 278l-40 22 32-7z"
          fill={HERO_PALETTE.ridgeLight}
          fillOpacity={0.6}
        />
        <GradientPath
          d="M0 314q90-14 195-3t195-1v31H0z"
          topColor={HERO_PALETTE.nearRidge}
          bottomColor={colors.background}
        />
        <Glow x={128} y={316} radiusX={36} radiusY={10} color={colors.primary} opacity={0.7} />
        <G fill="none" stroke={colors.primary} strokeWidth={1.5} strokeLinecap="round">
          <Path d="M110 316a18 4 0 1 0 36 0a18 4 0 1 0-36 0" />
          <Path d="M128 314q8-24 34-42" strokeDasharray={[1, 6]} />
        </G>
        <Lander x={180} y={258} scale={1.1} rotation={52} hasFlame />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // The next sibling overlaps the ground, which fades into the background.
  hero: { marginBottom: -spacing.lg },
});
