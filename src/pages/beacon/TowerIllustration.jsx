import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../../shared/components/scene/palette';
import { Glow } from '../../shared/components/svg/Glow';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import {
  buildArchesPath,
  buildCirclesPath,
  buildRectanglesPath,
} from '../../shared/components/svg/pathData';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { StarField } from '../../shared/components/svg/StarField';
import { clampNumber } from '../../shared/domain/numbers';
import { colors, glowColors, sizes } from '../../shared/theme';

// Wider than any phone: a short screen shows more of the landscape at a smaller scale.
const WIDTH = 700;
const HEIGHT = 300;
const MIN_DISPLAY_HEIGHT = 140;
const MAX_DISPLAY_HEIGHT = 350;
const RESERVED_SCREEN_HEIGHT = 500;

const TERRAIN_COLORS = {
  horizon: '#C4679F',
  farRidge: '#4B3A8E',
  nearRidge: '#2F2870',
  hill: '#45468F',
};
const WAVE_RADII = [32, 54, 78];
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

function Landscape() {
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

/** The origin is the center of the lamp. */
function Tower({ isTransmitting }) {
  const lampColor = isTransmitting ? colors.primary : colors.amber;

  return (
    <G transform="translate(350 88)">
      <Glow radiusX={isTransmitting ? 86 : 50} color={lampColor} opacity={0.6} />
      {WAVE_RADII.map((radius, index) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={lampColor}
          strokeWidth={1.8}
          strokeOpacity={0.6 - index * 0.2}
          strokeLinecap="round"
          strokeDasharray={isTransmitting ? undefined : '0.1 7'}
        />
      ))}
      <Glow y={156} radiusX={44} radiusY={10} color={PALETTE.lamp} opacity={0.45} />
      <Path d="M-11 18h22l11 118h-44z" fill={PALETTE.hull} />
      <Path d="M-13.2 42h26.4l1.4 14h-29.2zM-17.7 90h35.4l1.3 14h-38z" fill={PALETTE.stripe} />
      <Path d="M4 18h7l11 118H9z" fill={PALETTE.recess} fillOpacity={0.22} />
      <Path
        d="M-11-11v24M11-11v24M0-22v-14"
        stroke={PALETTE.hullShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M-15-11a15 13 0 0 1 30 0z" fill={PALETTE.hull} />
      <Circle cy={1} r={7.5} fill={lampColor} />
      <Circle cy={1} r={3.5} fill={PALETTE.sun} />
      <Path
        d={buildRectanglesPath([
          [-19, 13, 38, 7, 3.5],
          [-34, 130, 68, 22, 8],
        ])}
        fill={PALETTE.hullShade}
      />
      <Circle cy={73} r={5} fill={PALETTE.recess} stroke={PALETTE.frame} strokeWidth={2} />
      <Path
        d={
          buildArchesPath([[0, 152, 6, 10]]) +
          buildCirclesPath([
            [-20, 141, 3],
            [20, 141, 3],
          ])
        }
        fill={PALETTE.lamp}
      />
    </G>
  );
}

/** A signal tower on a hill at dusk, with other towers on the ridge behind it. */
export const TowerIllustration = memo(function TowerIllustration({ isTransmitting = false }) {
  const availableHeight = useWindowDimensions().height - RESERVED_SCREEN_HEIGHT;

  return (
    <View aria-hidden style={styles.fullWidth}>
      <Svg
        width="100%"
        height={clampNumber(availableHeight, MIN_DISPLAY_HEIGHT, MAX_DISPLAY_HEIGHT)}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <StarField width={WIDTH} height={190} />
        <RingedPlanet x={466} y={45} scale={0.55} shadowColor={glowColors.violet} />
        <Landscape />
        <Tower isTransmitting={isTransmitting} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -sizes.screenMargin },
});
