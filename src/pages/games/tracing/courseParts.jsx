import { Circle, G, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/svg/Glow';
import { buildPolylinePath } from '../../../shared/components/svg/pathData';
import { getPointAtDistance } from '../../../shared/domain/games/tracingPaths';
import { colors } from '../../../shared/theme';
import { createRange } from '../../../shared/utils/arrays';

// SVG parts in field units.

const TAIL_LAYER_COUNT = 12;
const TAIL_POINTS_PER_LAYER = 4;

export function Track({ path, color, lineWidth = 1.5 }) {
  const pathData = `${buildPolylinePath(path.points)}z`;

  return (
    <G fill="none" stroke={color} strokeLinejoin="round">
      <Path d={pathData} strokeWidth={30} strokeOpacity={0.05} />
      <Path d={pathData} strokeWidth={14} strokeOpacity={0.08} />
      <Path d={pathData} strokeWidth={lineWidth} strokeOpacity={0.6} />
    </G>
  );
}

export function CometHead({ x = 0, y = 0, radius, color }) {
  return (
    <>
      <Glow x={x} y={y} radiusX={radius * 4} color={color} opacity={0.9} />
      <Circle cx={x} cy={y} r={radius * 1.3} fill={color} fillOpacity={0.6} />
      <Circle cx={x} cy={y} r={radius} fill={colors.text} />
    </>
  );
}

/** A motionless comet whose tail covers `path` from `startFraction` to `endFraction` of a lap. */
export function StaticComet({ path, color, radius, startFraction, endFraction }) {
  const pointCount = TAIL_LAYER_COUNT * TAIL_POINTS_PER_LAYER;
  const points = createRange(pointCount).map(index =>
    getPointAtDistance(
      path,
      path.length * (endFraction - ((endFraction - startFraction) * index) / pointCount),
    ),
  );

  return (
    <>
      <G
        fill="none"
        stroke={color}
        strokeOpacity={0.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {createRange(TAIL_LAYER_COUNT).map(index => (
          <Path
            key={index}
            d={buildPolylinePath(points.slice(0, pointCount - index * TAIL_POINTS_PER_LAYER))}
            strokeWidth={(2 * radius * (index + 1)) / TAIL_LAYER_COUNT}
          />
        ))}
      </G>
      <CometHead {...points[0]} radius={radius} color={color} />
    </>
  );
}
