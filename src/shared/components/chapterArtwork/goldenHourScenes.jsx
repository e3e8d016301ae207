import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { TasteArray } from '../scene/modules/TasteArray';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { GradientPath } from '../svg/GradientPath';
import { repeatShape } from '../svg/pathData';
import { RingedPlanet } from '../svg/RingedPlanet';
import { Astronaut, Carrier, Habitat, LampTower, Rover, WaterWheel } from './figures';
import { Clouds, OUTLINES, Positioned, Terrain } from './terrain';

const RAIN_PATH = repeatShape(
  'l-7 12',
  createRange(40).map(index => ({ x: index * 10 + 4, y: 26 + ((index * 37) % 104) })),
);

export function ValleyScene() {
  return (
    <>
      <Glow x={205} y={84} radiusX={120} radiusY={70} color="#F2C4E6" opacity={0.8} />
      <Terrain outline={OUTLINES.lowPeaks} colors={['#7B5FB5', '#4A3A8C']} />
      <Terrain
        outline="M0 44h84l14 22h30l22 32 56 6 48-6 18-40h30l12-22h76"
        colors={['#57409B', '#261F5E']}
      />
      <GradientPath
        d="M205 104q-30 6-4 14t-84 42h118q34-32-16-43-26-7-10-13z"
        topColor="#E3B4E4"
        bottomColor="#4A3A8C"
      />
      <Terrain
        outline="M0 12h32l12 40 20 6 18 62 30 40h176l32-44 12-48 22-8 10-42h26"
        colors={['#35276F', '#15133B']}
      />
      <Path d="M244 126v-24M186 109v-13" stroke={PALETTE.hull} strokeWidth={1.4} />
      <Path d="M245 101l14 5-14 5zM186 95l8 3-8 3z" fill={colors.primary} />
      <Astronaut x={208} y={136} scale={1.35} />
      <Rover x={168} y={142} scale={1.1} />
    </>
  );
}

export function RiverScene() {
  return (
    <>
      <Terrain outline={OUTLINES.peaks} colors={['#3F63B0', '#1B2C66']} />
      <Terrain outline="M0 62l60-10 92 4 10 50 228 4" colors={['#26437F', '#122250']} />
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
      <Habitat x={246} y={116} scale={1.5} stripeColor={colors.blue} />
      <WaterWheel x={182} y={126} scale={1.2} />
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

export function GreenhouseScene() {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={['#257777', '#123C4F']} />
      <Glow x={195} y={96} radiusX={150} radiusY={90} color={PALETTE.lamp} opacity={0.55} />
      <Terrain outline={OUTLINES.plain} colors={['#1E7A63', '#0C2A38']} />
      <Path d="M0 136q30-10 54-2t56-6" stroke={colors.amber} strokeWidth={1.6} />
      <Positioned x={195} y={130} scale={2.2}>
        <TasteArray level={5} color={colors.amber} />
      </Positioned>
      <Astronaut x={60} y={136} scale={1.2} />
    </>
  );
}

export function StormScene() {
  return (
    <>
      <Terrain outline={OUTLINES.peaks} colors={['#2F3C60', '#141A36']} />
      <Glow x={300} y={54} radiusX={56} color={colors.blue} opacity={0.6} />
      <Path d="M304 22l-16 32h11l-9 30 26-40h-12l12-22z" fill={PALETTE.sun} />
      <Positioned x={0} y={0} scale={1.7}>
        <Clouds
          positions={[
            [-14, 22],
            [150, 18],
            [196, 24],
          ]}
          color="#46527E"
        />
        <Clouds
          positions={[
            [16, 28],
            [170, 26],
          ]}
          color="#2B345B"
        />
      </Positioned>
      <Terrain outline="M0 144l110-6 32-14h120l30 14 98 6" colors={['#35416B', '#10152F']} />
      <Habitat x={224} y={127} />
      <LampTower x={182} y={128} scale={1.4} />
      <Path d={RAIN_PATH} stroke="#BFD4FF" strokeOpacity={0.45} strokeWidth={1.2} />
    </>
  );
}

export function LakeScene() {
  return (
    <>
      <RingedPlanet x={250} y={36} shadowColor="#5C4C9E" />
      <Carrier x={116} y={32} scale={0.42} />
      <Terrain outline={OUTLINES.lowPeaks} colors={['#6A56A6', '#4A3F8E']} />
      <Terrain outline="M0 96h390" colors={['#C595CE', '#2A2868']} />
      <Path
        d="M0 96l40 16 36-12 48 18 54-24 44 10 40-9 50 23 42-19 36 8V96z"
        fill="#4A3F8E"
        fillOpacity={0.4}
      />
      <Path
        d="M232 112h36M238 119h24M244 126h12"
        stroke="#FFE3EC"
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
