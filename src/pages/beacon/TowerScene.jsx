import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../../shared/components/scene/palette';
import { Glow } from '../../shared/components/svg/Glow';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import { RingedPlanet } from '../../shared/components/svg/RingedPlanet';
import { StarField } from '../../shared/components/svg/StarField';
import { colors, glowColors } from '../../shared/theme';
import { Tower } from './Tower';

export const SCENE_WIDTH = 700;
export const SCENE_HEIGHT = 300;
export const SCENE_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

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

function Terrain({ towerX }) {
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
        d={`M${towerX} 232q36 0 56 14q44 36 124 54h-360q80-18 124-54q20-14 56-14z`}
        topColor={TERRAIN_COLORS.hill}
        bottomColor={colors.background}
      />
    </>
  );
}

/** SVG part: a signal tower on a hill at dusk, with other towers on the ridge behind it. */
export const TowerScene = memo(function TowerScene({ towerX, lampState }) {
  return (
    <>
      <StarField width={SCENE_WIDTH} height={190} opacity={0.7} />
      <RingedPlanet x={towerX + 104} y={45} scale={0.55} shadowColor={glowColors.violet} />
      <Terrain towerX={towerX} />
      <Tower x={towerX} y={88} lampState={lampState} />
    </>
  );
});
