import { Circle, Ellipse, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { LungsBay } from '../scene/modules/LungsBay';
import { NeuralDeck } from '../scene/modules/NeuralDeck';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { Lander } from '../svg/Lander';
import { Astronaut, Carrier, Habitat, Rover } from './figures';
import { OUTLINES, Positioned, Terrain } from './terrain';

const PLANET_OUTLINE = 'M0 132q195-76 390 0';

export function OrbitScene() {
  return (
    <>
      <Glow x={230} y={106} radiusX={240} radiusY={62} color={colors.violet} opacity={0.9} />
      <Terrain outline={PLANET_OUTLINE} colors={['#5B3FA8', '#171441']} />
      <Path d={PLANET_OUTLINE} stroke="#D9C8FF" strokeWidth={1.5} />
      <Path
        d="M86 126h22M158 110h14M286 128h26M176 132h18"
        stroke="#1C174D"
        strokeOpacity={0.45}
        strokeWidth={6}
      />
      <Ellipse cx={250} cy={114} rx={17} ry={4.5} stroke={colors.primary} strokeWidth={1.5} />
      <Circle cx={250} cy={114} r={2} fill={colors.primary} />
      <Path
        d="M176 34q30-10 50 2"
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray={[1, 7]}
      />
      <Carrier x={112} y={46} />
      <Lander x={246} y={78} rotation={-10} hasFlame />
    </>
  );
}

export function LandingScene() {
  return (
    <>
      <Carrier x={70} y={20} scale={0.32} />
      <Terrain outline={OUTLINES.peaks} colors={['#3B3F8F', '#14173F']} />
      <Terrain outline={OUTLINES.plain} colors={['#2D2F70', '#121538']} />
      <Positioned x={268} y={120} scale={1.1}>
        <LungsBay level={0} color={colors.primary} />
      </Positioned>
      <Glow x={132} y={130} radiusX={80} radiusY={18} color={colors.primary} opacity={0.55} />
      <Lander x={130} y={132} scale={1.75} />
      <Glow x={204} y={118} radiusX={34} color={PALETTE.lamp} opacity={0.8} />
      <Astronaut x={192} y={134} scale={1.3} />
      <Circle cx={204} cy={121} r={3} fill={PALETTE.sun} />
    </>
  );
}

export function RepairScene() {
  return (
    <>
      <Terrain outline={OUTLINES.lowPeaks} colors={['#1C4C6E', '#0E2142']} />
      <Terrain outline={OUTLINES.plain} colors={['#1D4A63', '#0D1A38']} />
      <Habitat x={226} y={130} scale={2.4} />
      <Path
        d="M138 132l24-58M150 132l24-58M143 120h12M148 108h12M153 96h12M158 84h12"
        stroke={colors.amber}
        strokeWidth={2.2}
      />
      <Glow x={184} y={58} radiusX={36} color={colors.primary} opacity={0.95} />
      <Astronaut x={168} y={76} scale={1.35} />
      <Path
        d="M186 52l2-11M191 54l9-9M193 59l9-1M182 50l-2-6"
        stroke={PALETTE.lamp}
        strokeWidth={1.8}
      />
      <Circle cx={184} cy={60} r={3} fill={PALETTE.sun} />
      <Rover x={112} y={136} scale={1.2} />
    </>
  );
}

export function RadioScene() {
  return (
    <>
      <Glow x={195} y={90} radiusX={300} radiusY={60} color="#DAD8F5" opacity={0.85} />
      <Carrier x={300} y={16} scale={0.4} />
      <Terrain outline={OUTLINES.lowPeaks} colors={['#343A73', '#161A42']} />
      <Path d={OUTLINES.lowPeaks} stroke="#E8E6FF" strokeOpacity={0.8} strokeWidth={1.2} />
      <Terrain outline="M0 146q110-4 150-20h90q50 16 150 20" colors={['#3E4483', '#121538']} />
      <Glow x={195} y={122} radiusX={70} radiusY={26} color={colors.violet} opacity={0.6} />
      <Positioned x={192} y={128} scale={1.55}>
        <NeuralDeck level={2} color={colors.violet} />
      </Positioned>
    </>
  );
}
