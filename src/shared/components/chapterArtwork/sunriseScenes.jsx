import { Circle, Ellipse, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { Mountains } from '../scene/Mountains';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { Lander } from '../svg/Lander';
import { Astronaut, BaseModule, Carrier, Habitat, Rover } from './figures';
import { OUTLINES, Positioned, Terrain } from './terrain';

const PLANET_OUTLINE = 'M0 104q195-56 390 0';

export function OrbitScene() {
  return (
    <>
      <Glow x={230} y={88} radiusX={240} radiusY={62} color={colors.violet} opacity={0.9} />
      <Terrain outline={PLANET_OUTLINE} colors={['#4A3494', '#12103A']} />
      <Path d={PLANET_OUTLINE} stroke="#D9C8FF" strokeWidth={1.5} />
      <Path
        d="M76 112h22M152 94h14M300 108h26M166 126h18"
        stroke="#1C174D"
        strokeOpacity={0.45}
        strokeWidth={6}
      />
      <Ellipse cx={250} cy={114} rx={17} ry={4.5} stroke={colors.primary} strokeWidth={1.5} />
      <Circle cx={250} cy={114} r={2} fill={colors.primary} />
      <Carrier x={148} y={40} />
      <Lander x={246} y={78} rotation={-10} hasFlame />
    </>
  );
}

export function LandingScene({ dayCount, lighting }) {
  return (
    <>
      <Carrier x={326} y={28} scale={0.32} />
      <Mountains lighting={lighting} />
      <Terrain outline={OUTLINES.plain} colors={[lighting.ground, lighting.groundShade]} />
      <BaseModule id="lungs-bay" dayCount={dayCount} x={306} y={128} scale={0.9} />
      <Glow x={132} y={130} radiusX={80} radiusY={18} color={colors.primary} opacity={0.55} />
      <Lander x={130} y={132} scale={1.75} />
      <Glow x={204} y={118} radiusX={34} color={PALETTE.lamp} opacity={0.8} />
      <Astronaut x={192} y={134} scale={1.3} />
      <Circle cx={204} cy={121} r={3} fill={PALETTE.sun} />
    </>
  );
}

export function RepairScene({ lighting }) {
  return (
    <>
      <Mountains lighting={lighting} />
      <Terrain outline={OUTLINES.plain} colors={[lighting.ground, lighting.groundShade]} />
      <Habitat x={160} y={131} scale={2} />
      <Positioned x={88} y={134}>
        <Path
          d="M0 0l20-48M12 0l20-48M5-12h12M10-24h12M15-36h12"
          stroke={colors.amber}
          strokeWidth={2.2}
        />
        <Glow x={42} y={-62} radiusX={30} color={colors.primary} opacity={0.95} />
        <Astronaut x={26} y={-45} scale={1.3} />
        <Path
          d="M44-69l2-11M49-67l9-9M51-62l9-1M40-71l-2-6"
          stroke={PALETTE.sun}
          strokeWidth={1.8}
        />
        <Circle cx={42} cy={-61} r={3} fill={PALETTE.sun} />
      </Positioned>
      <Rover x={254} y={138} scale={1.2} />
    </>
  );
}

export function RadioScene({ dayCount, lighting }) {
  return (
    <>
      <Carrier x={84} y={34} scale={0.4} />
      <Terrain
        outline="M0 92l40-22 36 14 44-34 34-36 30 16 44 58 34 6 50-30 42 26 36-12"
        colors={[lighting.hill, lighting.mountainLight]}
      />
      <Terrain outline={OUTLINES.hills} colors={[lighting.cloud, lighting.mountainLight]} />
      <Glow x={250} y={104} radiusX={130} radiusY={22} color={PALETTE.lamp} opacity={0.9} />
      <Terrain
        outline="M0 136q90 0 124-14h92q50 18 174 22"
        colors={[lighting.hill, lighting.groundShade]}
      />
      <BaseModule id="neural-deck" dayCount={dayCount} x={166} y={126} scale={1.15} />
      <Rover x={118} y={136} scale={0.8} />
    </>
  );
}
