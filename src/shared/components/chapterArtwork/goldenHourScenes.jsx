import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { repeatShape } from '../svg/pathData';
import { Astronaut, BaseModule, Habitat, LampTower, Rover, WaterWheel } from './figures';
import { Clouds, OUTLINES, Positioned, Terrain } from './terrain';

const RAIN_PATH = repeatShape(
  'l-7 12',
  createRange(40).map(index => ({ x: index * 10 + 4, y: 56 + ((index * 37) % 78) })),
);

export function ValleyScene({ lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={[lighting.mountainLight, lighting.mountain]} />
      <Terrain
        outline="M0 50h84l14 20h30l22 28 56 6 54-6 18-36h30l12-20h70"
        colors={['#F2AE7C', '#8A5078']}
      />
      <GradientPath
        d="M205 104q-30 6-4 14t-84 42h118q34-32-16-43-26-7-10-13z"
        topColor={lighting.horizon}
        bottomColor="#C98478"
      />
      <Terrain
        outline="M0 30h32l12 28 20 6 18 56 30 40h176l32-44 12-42 22-8 10-34h26"
        colors={['#A85C6C', '#33234F']}
      />
      <Path d="M244 126v-24M186 109v-13" stroke={PALETTE.hull} strokeWidth={1.4} />
      <Path d="M245 101l14 5-14 5zM186 95l8 3-8 3z" fill={colors.primary} />
      <Astronaut x={208} y={136} scale={1.35} />
      <Rover x={152} y={140} scale={1.1} />
    </>
  );
}

export function RiverScene({ lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.peaks} colors={[lighting.mountainLight, lighting.hill]} />
      <Terrain
        outline="M0 62l60-10 92 4 10 50 228 4"
        colors={[lighting.ground, lighting.groundShade]}
      />
      <GradientPath
        d="M108 54h34q10 4 12 72h-38q2-60-8-72z"
        topColor="#C9F3FF"
        bottomColor="#4FA9E8"
      />
      <Path
        d="M124 66l3 24M136 62l3 16M141 90l2 22M128 100l1 14"
        stroke={PALETTE.hull}
        strokeWidth={1.6}
      />
      <Habitat x={246} y={118} scale={1.15} stripeColor={colors.blue} />
      <WaterWheel x={182} y={128} scale={1.1} />
      <Terrain outline="M0 122q50-8 100-2t100 0 100 2 90-2" colors={['#4FA9E8', '#173678']} />
      <Path
        d="M112 121h48M60 132h30M176 130h44M252 134h26M128 136h22M312 129h28"
        stroke="#DFF7FF"
        strokeOpacity={0.75}
        strokeWidth={2.2}
      />
    </>
  );
}

export function GreenhouseScene({ dayCount, lighting }) {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={[lighting.mountain, lighting.hill]} />
      <Terrain outline={OUTLINES.plain} colors={[lighting.ground, lighting.groundShade]} />
      <Path d="M0 136q24-10 44-2t50-6" stroke={colors.amber} strokeWidth={1.6} />
      <BaseModule id="taste-array" dayCount={dayCount} x={180} y={132} scale={2.1} />
      <Astronaut x={52} y={136} scale={1.2} />
      <Rover x={314} y={136} />
    </>
  );
}

export function StormScene() {
  return (
    <>
      <Glow x={320} y={70} radiusX={260} radiusY={120} color="#141A36" opacity={1} />
      <Terrain outline={OUTLINES.peaks} colors={['#40527F', '#141A36']} />
      <Path d="M318 54l-14 28h10l-8 26 23-35h-11l11-19z" fill={PALETTE.sun} />
      <Positioned x={0} y={0} scale={2}>
        <Clouds
          positions={[
            [-12, 30],
            [84, 28],
            [124, 27],
            [162, 28],
          ]}
          color="#566392"
        />
        <Clouds
          positions={[
            [104, 35],
            [144, 33],
          ]}
          color="#333E68"
        />
      </Positioned>
      <Terrain outline="M0 144l80-6 32-14h120l30 14 128 6" colors={['#27566A', '#10152F']} />
      <Habitat x={188} y={127} />
      <LampTower x={146} y={128} scale={1.4} />
      <Path d={RAIN_PATH} stroke="#DCE8FF" strokeOpacity={0.55} strokeWidth={1.2} />
    </>
  );
}
