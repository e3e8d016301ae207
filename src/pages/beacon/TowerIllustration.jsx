import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../../shared/components/scene/palette';
import { Glow } from '../../shared/components/svg/Glow';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { StarField } from '../../shared/components/svg/StarField';
import { colors, glowColors, sizes } from '../../shared/theme';
import { clampNumber } from '../../shared/utils/numbers';
import { Tower } from './Tower';

// Wider than any phone: a short screen shows more of the landscape at a smaller scale.
const WIDTH = 700;
const HEIGHT = 300;
const MIN_DISPLAY_HEIGHT = 140;
const MAX_DISPLAY_HEIGHT = 350;
const RESERVED_SCREEN_HEIGHT = 500;
const BANNER_HEIGHT = 256;
const BANNER_SKY_COLOR = '#1F1B5C';
const BANNER_GROUND_PATH = 'M0 236q100-10 200 6q70 8 110-2h80q40 10 110 2q100-16 200-6v24H0z';

const TERRAIN_COLORS = {
  horizon: '#C4679F',
  farRidge: '#4B3A8E',
  nearRidge: '#2F2870',
  hill: '#45468F',
};
const DISTANT_TOWERS = [
  { x: 96, y: 190, color: colors.violet },
  { x: 222, y: 176, color: colors.primary },
  { x: 432, y: 190, color: colors.rose },
  { x: 488, y: 170, color: colors.blue },
  { x: 618, y: 186, color: colors.primary },
];

function DistantTower({ x, y, color }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Glow y={-14} radiusX={18} color={color} opacity={0.6} />
      <Path d="M-3 3l2-15h2l2 15z" fill={PALETTE.frame} />
      <Circle cy={-14} r={2.6} fill={color} />
    </G>
  );
}

function Terrain() {
  return (
    <>
      <Glow
        x={350}
        y={220}
        radiusX={420}
        radiusY={125}
        color={TERRAIN_COLORS.horizon}
        opacity={0.85}
      />
      {DISTANT_TOWERS.map(tower => (
        <DistantTower key={tower.x} {...tower} />
      ))}
      <GradientPath
        d="M0 196l44 20 52-26 50 26 30-12 14 4 32-32 40 34 24-12 56 24 52-8 38-24 24 14 32-34 52 44 34-6 44-22 46 28 36-14v100H0z"
        topColor={TERRAIN_COLORS.farRidge}
        bottomColor={colors.background}
      />
      <GradientPath
        d="M0 238q70-22 140-6q60-20 130-2t150 2q60-20 130-2q80-14 150 8v62H0z"
        topColor={TERRAIN_COLORS.nearRidge}
        bottomColor={colors.background}
      />
      <GradientPath
        d="M170 300q80-18 124-54q20-14 56-14t56 14q44 36 124 54z"
        topColor={TERRAIN_COLORS.hill}
        bottomColor={colors.background}
      />
    </>
  );
}

/** A signal tower on a hill at dusk, with other towers on the ridge behind it. */
function TowerScene({ lampState }) {
  return (
    <>
      <StarField width={WIDTH} height={190} />
      <RingedPlanet x={466} y={45} scale={0.55} shadowColor={glowColors.violet} />
      <Terrain />
      <Tower x={350} y={88} lampState={lampState} />
    </>
  );
}

/** The scene across the full width of a screen. */
export const TowerIllustration = memo(function TowerIllustration({ lampState }) {
  const availableHeight = useWindowDimensions().height - RESERVED_SCREEN_HEIGHT;

  return (
    <View aria-hidden style={styles.fullWidth}>
      <Svg
        width="100%"
        height={clampNumber(availableHeight, MIN_DISPLAY_HEIGHT, MAX_DISPLAY_HEIGHT)}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <TowerScene lampState={lampState} />
      </Svg>
    </View>
  );
});

/** The scene as the top strip of a card. */
export const TowerBanner = memo(function TowerBanner() {
  return (
    <View aria-hidden style={styles.banner}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${BANNER_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <GradientPath
          d={`M0 0h${WIDTH}v230H0z`}
          topColor={BANNER_SKY_COLOR}
          bottomColor={TERRAIN_COLORS.farRidge}
        />
        <TowerScene lampState="transmitting" />
        <Path d={BANNER_GROUND_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { aspectRatio: WIDTH / BANNER_HEIGHT },
  fullWidth: { marginHorizontal: -sizes.screenMargin },
});
