import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { LungsBay } from '../scene/modules/LungsBay';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { Lander } from '../svg/Lander';
import { buildCirclesPath } from '../svg/pathData';
import { Astronaut, Campfire, Habitat, LampTower, PearTree, Rover } from './figures';
import { Clouds, OUTLINES, Positioned, Sun, Terrain } from './terrain';

const LIGHT_STRING_PATH = 'M44 70q50 8 86-26 65 38 130 0 36 34 88 26';
const FLOWERS_PATH = buildCirclesPath(
  createRange(22).map(index => [index * 18 + 6, 127 + ((index * 7) % 15), 1.4]),
);

export function ArrivalScene() {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={['#7A3F8A', '#37225F']} />
      <Terrain outline={OUTLINES.plain} colors={['#4F2C73', '#1A153F']} />
      <LampTower x={62} y={126} scale={0.7} />
      <Glow x={200} y={128} radiusX={66} radiusY={14} color={colors.amber} opacity={0.8} />
      <Lander x={326} y={42} scale={0.42} rotation={16} hasFlame />
      <Lander x={130} y={58} scale={0.68} rotation={-12} hasFlame />
      <Lander x={266} y={76} scale={0.85} rotation={10} hasFlame />
      <Lander x={198} y={98} scale={1.3} hasFlame />
      <Astronaut x={132} y={136} scale={1.15} />
    </>
  );
}

export function SettlementScene() {
  return (
    <>
      <Terrain outline={OUTLINES.hills} colors={['#8A4777', '#45275F']} />
      <Terrain outline={OUTLINES.plain} colors={['#5A3069', '#1D153D']} />
      <Lander x={44} y={124} scale={0.85} />
      <Lander x={348} y={124} scale={0.85} />
      <Path
        d={`M130 118V44M260 118V44${LIGHT_STRING_PATH}`}
        stroke={PALETTE.recess}
        strokeWidth={1.5}
      />
      <Path
        d={LIGHT_STRING_PATH}
        stroke={PALETTE.sun}
        strokeWidth={4.5}
        strokeDasharray={[0.1, 14]}
      />
      <Habitat x={195} y={112} scale={0.85} stripeColor={colors.violet} />
      <Habitat x={106} y={123} scale={1.05} />
      <Habitat x={286} y={123} scale={1.05} stripeColor={PALETTE.leaf} />
      <Campfire x={196} y={138} />
      <Astronaut x={164} y={139} scale={1.1} />
      <Astronaut x={230} y={139} scale={1.1} stripeColor={colors.blue} />
    </>
  );
}

export function SummitScene() {
  return (
    <>
      <Glow x={226} y={34} radiusX={110} radiusY={56} color={PALETTE.lamp} opacity={0.7} />
      <Terrain outline={OUTLINES.peaks} colors={['#B087BE', '#57509C']} />
      <Terrain
        outline="M0 150l84-36 44-42 22 10 58-50h26l48 56 22-6 86 62"
        colors={['#5B539F', '#1B1C4D']}
      />
      <GradientPath
        d="M208 32h26l30 35-20-7-10 14-14-16-18 10-4-10-26 5z"
        topColor={PALETTE.sun}
        bottomColor="#FFAE8F"
      />
      <Path
        d="M190 134l66-20-66-18 44-14"
        stroke={colors.amber}
        strokeWidth={1.8}
        strokeDasharray={[2, 5]}
      />
      <Path d="M221 32v-9" stroke={PALETTE.recess} strokeWidth={2.5} />
      <Path
        d="M204 7h27l7 17h-27zM213 7l7 17M222 7l7 17M208 15.5h26"
        fill="#2F62C9"
        stroke={PALETTE.hull}
        strokeWidth={1.1}
      />
      <Clouds
        positions={[
          [26, 112],
          [290, 118],
          [326, 124],
        ]}
        color="#F4DDF0"
        opacity={0.5}
      />
      <Rover x={118} y={142} scale={0.85} />
      <Astronaut x={152} y={140} stripeColor={colors.blue} />
      <Astronaut x={177} y={136} />
    </>
  );
}

export function SunriseScene() {
  return (
    <>
      <Sun x={195} y={62} radius={26} />
      <Path
        d="M195 26V12M220 36l10-10M170 36l-10-10M231 58l14-2M159 58l-14-2"
        stroke={PALETTE.sun}
        strokeOpacity={0.85}
        strokeWidth={2.5}
      />
      <Terrain
        outline="M0 40l40-16 50 32 30-4 75 30 70-28 30 4 54-36 41 20"
        colors={['#E08C8C', '#6A4C96']}
      />
      <Terrain outline={OUTLINES.hills} colors={['#F0B088', '#4F5590']} />
      <Terrain outline={OUTLINES.plain} colors={['#4A8B84', '#182C4C']} />
      <Positioned x={195} y={132} scale={0.9}>
        <LungsBay level={4} color={colors.primary} />
      </Positioned>
      <Habitat x={92} y={128} scale={0.62} />
      <Habitat x={298} y={128} scale={0.62} stripeColor={colors.violet} />
    </>
  );
}

export function OrchardScene() {
  return (
    <>
      <Sun x={306} y={34} radius={15} />
      <Clouds
        positions={[
          [44, 44],
          [322, 66],
        ]}
        color={colors.text}
        opacity={0.85}
      />
      <Terrain outline={OUTLINES.lowPeaks} colors={['#7FB4E6', '#5C9BD0']} />
      <Terrain outline={OUTLINES.hills} colors={['#62C7A2', '#2C8E7E']} />
      <Habitat x={70} y={102} scale={0.55} />
      <Lander x={326} y={104} scale={0.5} />
      <Terrain outline={OUTLINES.plain} colors={['#7EDB9A', '#1B6B62']} />
      <Path d={FLOWERS_PATH} fill={PALETTE.sun} />
      <PearTree x={214} y={128} scale={1.3} />
      <Astronaut x={166} y={134} scale={1.25} />
      <Rover x={128} y={136} />
    </>
  );
}
