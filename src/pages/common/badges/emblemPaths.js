import { createRange } from '../../../shared/utils/arrays';
import { interpolateNumber } from '../../../shared/utils/numbers';

// All paths are centered on the origin. Angles are in turns, clockwise from the top.

function getPolarPoint(radius, turns) {
  const angle = 2 * Math.PI * turns;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

function formatPoint([x, y]) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function movePointToward([x, y], [targetX, targetY], distance) {
  const fraction = distance / Math.hypot(targetX - x, targetY - y);
  return [interpolateNumber(x, targetX, fraction), interpolateNumber(y, targetY, fraction)];
}

/** Returns path data for a polygon with rounded corners, whose vertices cycle through `radii`. */
export function buildPolygonPath({ vertexCount, radii, cornerSize, rotation = 0 }) {
  const vertices = createRange(vertexCount).map(index =>
    getPolarPoint(radii[index % radii.length], rotation + index / vertexCount),
  );
  const corners = vertices.map((vertex, index) => {
    const start = movePointToward(vertex, vertices.at(index - 1), cornerSize);
    const end = movePointToward(vertex, vertices[(index + 1) % vertexCount], cornerSize);
    return `${formatPoint(start)}Q${formatPoint(vertex)} ${formatPoint(end)}`;
  });
  return `M${corners.join('L')}z`;
}

/** Returns path data for `lobeCount` arcs of `lobeRadius` that meet on a circle of `radius`. */
export function buildRosettePath({ lobeCount, radius, lobeRadius }) {
  const joints = createRange(lobeCount + 1).map(index =>
    formatPoint(getPolarPoint(radius, (index + 0.5) / lobeCount)),
  );
  return `M${joints.join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}z`;
}
