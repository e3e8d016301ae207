import { Circle, Path, Rect } from 'react-native-svg';

import { listBaseModules } from '../../domain/baseModules';
import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { ModuleDrawing } from '../scene/ModuleDrawing';
import { PALETTE } from '../scene/palette';
import { Glow } from '../svg/Glow';
import { buildArchesPath, buildCirclesPath, buildMirroredCirclesPath } from '../svg/pathData';
import { Positioned } from './terrain';

// Each figure takes the props of Positioned. Its origin is the center of its base.

const PEAR_PATH = 'M14-50q2 0 2.2 3.2a3.8 3.8 0 1 1-4.4 0q.2-3.2 2.2-3.2z';
const BLOSSOMS_PATH = buildCirclesPath(
  createRange(11).map(index => [index * 4.6 - 23, -44 - ((index * 14) % 33), 2.2]),
);

export function Astronaut({ stripeColor = PALETTE.stripe, ...position }) {
  return (
    <Positioned {...position}>
      <Rect x={-8} y={-19} width={6} height={10} rx={2} fill={PALETTE.frame} />
      <Path d="M-2-9l-1 7.5M2-9l1.5 7.5M3-16l5 4" stroke={PALETTE.hull} strokeWidth={3.4} />
      <Rect x={-4.5} y={-19} width={9} height={12} rx={3.5} fill={PALETTE.hull} />
      <Rect x={-4.5} y={-13} width={9} height={2.2} fill={stripeColor} />
      <Circle cy={-23} r={5.5} fill={PALETTE.hull} />
      <Path d="M0-23h2.4" stroke={PALETTE.recess} strokeWidth={4.6} />
    </Positioned>
  );
}

export function Rover(position) {
  return (
    <Positioned {...position}>
      <Path d="M6-15v-7M-10-15l-2-11" stroke={PALETTE.frame} strokeWidth={1.6} />
      <Circle cx={-12} cy={-26} r={1.8} fill={PALETTE.stripe} />
      <Rect x={-14} y={-16} width={28} height={10} rx={4} fill={colors.amber} />
      <Path d="M-7-12h14" stroke={PALETTE.recess} strokeWidth={1.6} strokeDasharray={[1, 2.2]} />
      <Rect x={1} y={-28} width={13} height={8} rx={3.5} fill={PALETTE.hull} />
      <Circle cx={10} cy={-24} r={2} fill={colors.primary} stroke={PALETTE.recess} />
      <Path
        d={buildCirclesPath([-10, 0, 10].map(x => [x, -4, 3.6]))}
        fill={PALETTE.recess}
        stroke={PALETTE.hullShade}
        strokeWidth={1.6}
      />
    </Positioned>
  );
}

export function Habitat({ stripeColor = PALETTE.stripe, ...position }) {
  return (
    <Positioned {...position}>
      <Glow radiusX={54} radiusY={14} color={PALETTE.lamp} opacity={0.6} />
      <Path d="M-32 0v-3a32 32 0 0 1 64 0v3z" fill={PALETTE.hull} />
      <Path d="M0-35A32 32 0 0 1 32-3v3H21q1-26-21-35z" fill={PALETTE.hullShade} />
      <Path d="M-21.2-27h42.4l3.8 4h-50z" fill={stripeColor} />
      <Path
        d={buildArchesPath([[0, -0.7, 6, 11]]) + buildMirroredCirclesPath([[17, -13, 3.6]])}
        fill={PALETTE.lamp}
        stroke={PALETTE.frame}
        strokeWidth={1.4}
      />
    </Positioned>
  );
}

export function Carrier(position) {
  return (
    <Positioned {...position}>
      <Path
        d="M-34-14l5-12h24l7 12zM-18-26v-8M-36 0l6 7h34l8-7z"
        fill={PALETTE.frame}
        stroke={PALETTE.frame}
      />
      <Path d="M-50-16h78q22 2 28 11-6 6-24 6h-82l5-8z" fill={PALETTE.hullShade} />
      <Path d="M-34-8h66" stroke={PALETTE.recess} strokeWidth={3} strokeDasharray={[3, 6]} />
      <Circle cx={-18} cy={-35} r={2.2} fill={PALETTE.stripe} />
    </Positioned>
  );
}

export function LampTower(position) {
  return (
    <Positioned {...position}>
      <Glow y={-60} radiusX={130} radiusY={13} color={PALETTE.lamp} opacity={0.85} />
      <Glow y={-60} radiusX={38} color={PALETTE.lamp} opacity={0.85} />
      <Path d="M-12 0l5-52H7l5 52z" fill={PALETTE.hull} />
      <Rect x={-6} y={-67} width={12} height={14} fill={PALETTE.sun} />
      <Path
        d="M-10-66L0-76l10 10zM-8.2-40H8.2l.8 9H-9zM-10-20h20l.9 9h-21.8z"
        fill={PALETTE.stripe}
      />
      <Path d="M-10-52h20" stroke={PALETTE.frame} strokeWidth={3} />
    </Positioned>
  );
}

export function PearTree({ hasBlossoms, hasPear, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M-6 0q4-14 2-24l-12-14h8l8 8 8-8h8L4-23q-1 12 3 23z" fill="#6B4A3A" />
      <Path
        d={buildMirroredCirclesPath([
          [20, -50, 19],
          [6, -66, 22],
        ])}
        fill="#1C9C7C"
      />
      <Path
        d={buildCirclesPath([
          [8, -70, 17],
          [22, -55, 14],
          [-18, -57, 12],
        ])}
        fill={PALETTE.leaf}
      />
      {hasBlossoms && <Path d={BLOSSOMS_PATH} fill={PALETTE.sun} />}
      {hasPear && <Path d={PEAR_PATH} fill="#FFE27A" />}
    </Positioned>
  );
}

export function WaterWheel(position) {
  return (
    <Positioned {...position}>
      <Path
        d="M0-60V0M-30-30h60M-21-51l42 42M21-51l-42 42"
        stroke={PALETTE.hullShade}
        strokeWidth={2.5}
      />
      <Circle
        cy={-30}
        r={29}
        stroke={PALETTE.stripe}
        strokeWidth={8}
        strokeLinecap="butt"
        strokeDasharray={[4, 7.39]}
      />
      <Circle cy={-30} r={25} stroke={PALETTE.hull} strokeWidth={4} />
      <Circle cy={-30} r={6} fill={colors.primary} stroke={PALETTE.recess} strokeWidth={2} />
    </Positioned>
  );
}

export function LongTable(position) {
  return (
    <Positioned {...position}>
      <Path d="M-18-11L-21 0M18-11L21 0" stroke={PALETTE.recess} strokeWidth={2.5} />
      <Path d={buildCirclesPath([-14, -8, 12].map(x => [x, -16, 2.6]))} fill={PALETTE.stripe} />
      <Path d="M-3-19H7a5 5 0 0 1-10 0z" fill={PALETTE.trunk} />
      <Path d="M-25-12h50" stroke={PALETTE.recess} strokeWidth={4} />
    </Positioned>
  );
}

/** The module of the base with `id`, at its level for `dayCount`. */
export function BaseModule({ id, dayCount, ...position }) {
  const baseModule = listBaseModules(dayCount).find(candidate => candidate.id === id);
  return (
    <Positioned {...position}>
      <ModuleDrawing baseModule={baseModule} level={baseModule.level} />
    </Positioned>
  );
}
