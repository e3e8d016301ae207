import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { Mountains } from '../scene/Mountains';
import { PALETTE } from '../scene/palette';
import { PLANET_POSITION } from '../scene/sceneLayout';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { Lander } from '../svg/Lander';
import { buildCirclesPath, buildSparklesPath, repeatShape } from '../svg/pathData';
import { RingedPlanet } from '../svg/RingedPlanet';
import {
  Astronaut,
  BaseModule,
  Carrier,
  Habitat,
  LampTower,
  LongTable,
  PearTree,
  Rover,
} from './figures';
import { Clouds, OUTLINES, Terrain } from './terrain';

// The pear tree flowers in the mission of BLOSSOM_DAY, and the last mission picks its one pear.
const BLOSSOM_DAY = 639;
const PEAR_DAY = 681;

const PENNANTS_PATH = repeatShape(
  'm-4 0h8l-4 9z',
  createRange(9).map(index => ({ x: 121 + index * 16, y: 74 - 0.64 * (index - 4) ** 2 })),
);
const FLOWERS_PATH = buildCirclesPath(
  createRange(22).map(index => [index * 18 + 6, 127 + ((index * 7) % 15), 1.4]),
);

export function LakeScene({ lighting }) {
  return (
    <>
      <RingedPlanet {...PLANET_POSITION} shadowColor={lighting.upperSky} />
      <Carrier x={82} y={38} scale={0.42} />
      <Terrain outline={OUTLINES.lowPeaks} colors={[lighting.mountain, lighting.hill]} />
      <Terrain outline="M0 96h390" colors={['#B4E2F2', lighting.upperSky]} />
      <Path
        d="M0 96l40 16 36-12 48 18 54-24 44 10 40-9 50 23 42-19 36 8V96z"
        fill={lighting.mountain}
        fillOpacity={0.4}
      />
      <Path
        d="M226 112h36M232 119h24M238 126h12"
        stroke={PALETTE.sun}
        strokeOpacity={0.8}
        strokeWidth={2}
      />
      <Path
        d="M0 128h196M188 128v14M148 128v14M108 128v14M68 128v14M28 128v14"
        stroke={PALETTE.recess}
        strokeWidth={4.5}
      />
      <Astronaut x={180} y={126} scale={1.3} />
      <Rover x={128} y={126} />
    </>
  );
}

export function ArrivalScene({ lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.peaks} colors={[lighting.mountain, lighting.zenith]} />
      <Terrain outline={OUTLINES.plain} colors={['#8F84C4', '#3A3580']} />
      <LampTower x={62} y={126} scale={0.7} />
      <Glow x={190} y={128} radiusX={66} radiusY={14} color={colors.amber} opacity={0.8} />
      <Lander x={350} y={40} scale={0.42} rotation={16} hasFlame />
      <Lander x={112} y={54} scale={0.68} rotation={-12} hasFlame />
      <Lander x={298} y={84} scale={0.85} rotation={10} hasFlame />
      <Lander x={188} y={98} scale={1.3} hasFlame />
      <Astronaut x={126} y={136} scale={1.15} />
    </>
  );
}

export function SettlementScene({ lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={[lighting.hill, lighting.groundShade]} />
      <Terrain outline={OUTLINES.plain} colors={['#D9BC72', '#7C6A4C']} />
      <Lander x={40} y={126} scale={0.85} />
      <Lander x={340} y={126} scale={0.85} />
      <Habitat x={185} y={116} scale={0.8} stripeColor={colors.violet} />
      <Path d="M105 118V58q80 32 160 0v60" stroke={PALETTE.recess} strokeWidth={1.5} />
      <Path d={PENNANTS_PATH} fill={PALETTE.stripe} />
      <Habitat x={100} y={124} />
      <Habitat x={272} y={124} stripeColor={PALETTE.leaf} />
      <Astronaut x={146} y={141} scale={1.1} />
      <Astronaut x={226} y={141} scale={1.1} stripeColor={colors.blue} />
      <LongTable x={186} y={141} />
    </>
  );
}

export function SummitScene({ lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.peaks} colors={[lighting.mountainLight, lighting.mountain]} />
      <Terrain
        outline="M0 134l46-20 44-42 22 10 50-44h26l48 52 22-6 132 62"
        colors={['#5569B0', '#1B2558']}
      />
      <GradientPath
        d="M162 38h26l30 32-20-6-10 14-14-16-18 10-4-10-24 6z"
        topColor={PALETTE.hull}
        bottomColor="#C5D6F5"
      />
      <Path
        d="M176 136l50-20-70-16 38-14"
        stroke={colors.amber}
        strokeWidth={1.8}
        strokeDasharray={[2, 5]}
      />
      <Path d="M175 38v-9" stroke={PALETTE.recess} strokeWidth={2.5} />
      <Path
        d="M158 13h27l7 17h-27zM167 13l7 17M176 13l7 17M162 21.5h26"
        fill={lighting.zenith}
        stroke={PALETTE.hull}
        strokeWidth={1.1}
      />
      <Clouds
        positions={[
          [4, 120],
          [280, 118],
          [320, 126],
        ]}
        color={lighting.cloud}
        opacity={0.85}
      />
      <Rover x={108} y={142} scale={0.85} />
      <Astronaut x={140} y={140} stripeColor={colors.blue} />
      <Astronaut x={163} y={138} />
    </>
  );
}

export function LastStarScene({ dayCount, lighting }) {
  return (
    <>
      {lighting.starOpacity > 0 && (
        <Path d={buildSparklesPath([[108, 16, 7]])} fill={PALETTE.sun} />
      )}
      <Mountains lighting={lighting} />
      <Terrain outline={OUTLINES.hills} colors={[lighting.hill, lighting.groundShade]} />
      <Terrain outline={OUTLINES.plain} colors={[lighting.ground, lighting.groundShade]} />
      <Path d={FLOWERS_PATH} fill={PALETTE.blossom} />
      <BaseModule id="lungs-bay" dayCount={dayCount} x={180} y={132} scale={1.05} />
      <Habitat x={62} y={126} scale={0.62} />
      <LampTower x={300} y={126} scale={0.8} />
      <Habitat x={334} y={128} scale={0.62} stripeColor={colors.violet} />
    </>
  );
}

export function OrchardScene({ dayCount, lighting }) {
  return (
    <>
      <Clouds positions={[[312, 60]]} color={lighting.cloud} opacity={0.85} />
      <Terrain outline={OUTLINES.lowPeaks} colors={[lighting.mountain, lighting.mountainLight]} />
      <Terrain outline={OUTLINES.hills} colors={[lighting.ground, lighting.hill]} />
      <Habitat x={58} y={102} scale={0.55} />
      <Lander x={326} y={104} scale={0.5} />
      <Terrain outline={OUTLINES.plain} colors={[lighting.foliage, lighting.groundShade]} />
      <Path d={FLOWERS_PATH} fill={PALETTE.sun} />
      <PearTree
        x={164}
        y={130}
        scale={dayCount < BLOSSOM_DAY ? 0.8 : 1.2}
        hasBlossoms={dayCount >= BLOSSOM_DAY && dayCount < PEAR_DAY}
        hasPear={dayCount >= PEAR_DAY}
      />
      <Astronaut x={118} y={136} scale={1.25} />
      <Rover x={222} y={138} />
    </>
  );
}
