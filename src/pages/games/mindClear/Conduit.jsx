import { Circle, G, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { buildSparklesPath } from '../../../shared/components/svg/pathData';
import { DIRECTION_VECTORS, DIRECTIONS } from '../../../shared/domain/games/mindClearBoard';
import { colors } from '../../../shared/theme';

/** The side of a tile in SVG units. */
export const TILE_UNITS = 100;

const HALF_TILE = TILE_UNITS / 2;
const HEXAGON_PATH = 'M0-29L25-14.5V14.5L0 29L-25 14.5V-14.5z';
const SPARK_PATH = buildSparklesPath([[0, 0, 19]]);

function formatEdgePoint(direction) {
  const { x, y } = DIRECTION_VECTORS[direction];
  return `${x * HALF_TILE} ${y * HALF_TILE}`;
}

/** Corners and junctions join adjacent ports with arcs; other tiles join each port to the center. */
function buildConduitPath(kind, ports) {
  if (kind !== 'corner' && kind !== 'junction') {
    return ports.map(port => `M${formatEdgePoint(port)}L0 0`).join('');
  }
  return ports
    .map(port => [port, (port + 1) % DIRECTIONS.length])
    .filter(([, nextPort]) => ports.includes(nextPort))
    .map(
      ([port, nextPort]) =>
        `M${formatEdgePoint(port)}A${HALF_TILE} ${HALF_TILE} 0 0 0 ${formatEdgePoint(nextPort)}`,
    )
    .join('');
}

function Lamp({ isLit }) {
  if (!isLit) {
    return <Circle r={18} fill={colors.background} stroke={colors.outline} strokeWidth={7} />;
  }
  return (
    <>
      <Glow radiusX={HALF_TILE} color={colors.amber} opacity={1} />
      <Circle r={22} fill={colors.amber} />
      <Glow radiusX={22} color={colors.text} opacity={1} />
      <Circle r={8} fill={colors.text} />
    </>
  );
}

function PowerSource({ color }) {
  return (
    <>
      <Glow radiusX={HALF_TILE} color={color} opacity={1} />
      <Path
        d={HEXAGON_PATH}
        fill={colors.background}
        stroke={color}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path d={SPARK_PATH} fill={colors.text} />
    </>
  );
}

/** SVG part: an unrotated tile centered on the origin. `color` applies while `isPowered`. */
export function Conduit({ kind, ports, isPowered, color }) {
  const pathData = buildConduitPath(kind, ports);

  return (
    <>
      {isPowered ? (
        <G fill="none" stroke={color}>
          <Path d={pathData} strokeWidth={28} strokeOpacity={0.14} />
          <Path d={pathData} strokeWidth={13} />
          <Path d={pathData} strokeWidth={4} stroke={colors.text} strokeOpacity={0.85} />
        </G>
      ) : (
        <Path d={pathData} fill="none" stroke={colors.outline} strokeWidth={11} />
      )}
      {kind === 'lamp' && <Lamp isLit={isPowered} />}
      {kind === 'source' && isPowered && <PowerSource color={color} />}
    </>
  );
}
