import { weakMapMemoize } from 'reselect';

import { createRange } from '../../utils/arrays';
import { interpolateNumber } from '../../utils/numbers';

// Lengths are in field units, with the origin at the center of the field and y pointing down.
export const FIELD_SIZE = { width: 360, height: 520 };

const MAX_X = 116;
const MAX_Y = 196;
const SEGMENT_COUNT = 240;

const { sin, cos } = Math;

/** Closed parametric curves: each maps an `angle` from 0 to 2π to `[x, y]` at any scale. */
const CURVES = {
  ellipse: angle => [sin(angle) - 0.3 * cos(angle), cos(angle)],
  figureEight: angle => [sin(2 * angle), cos(angle)],
  trefoil: angle => [2 * cos(2 * angle) + cos(angle), 2 * sin(2 * angle) - sin(angle)],
  slalom: angle => [sin(3 * angle), cos(angle) + 0.06 * cos(3 * angle)],
  rosette: angle => [
    3 * sin(3 * angle) - 2 * sin(2 * angle),
    3 * cos(3 * angle) + 2 * cos(2 * angle),
  ],
  epitrochoid: angle => [sin(angle) + 0.6 * sin(6 * angle), cos(angle) + 0.35 * cos(6 * angle)],
};

/** Maps `values` linearly onto the range from `-limit` to `limit`. */
function scaleToLimit(values, limit) {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map(value => ((2 * (value - minimum)) / span - 1) * limit);
}

/** Returns `shape` as a closed polyline. Each point has its `distance` from the first one. */
export const getCoursePath = weakMapMemoize(shape => {
  const samples = createRange(SEGMENT_COUNT + 1).map(index =>
    CURVES[shape]((2 * Math.PI * index) / SEGMENT_COUNT),
  );
  const xValues = scaleToLimit(
    samples.map(([x]) => x),
    MAX_X,
  );
  const yValues = scaleToLimit(
    samples.map(([, y]) => y),
    MAX_Y,
  );

  let length = 0;
  const points = xValues.map((x, index) => {
    const y = yValues[index];
    if (index > 0) {
      length += Math.hypot(x - xValues[index - 1], y - yValues[index - 1]);
    }
    return { x, y, distance: length };
  });
  return { points, length };
});

/** Returns the `{ x, y }` at a non-negative `distance` along `path`, which repeats every lap. */
export function getPointAtDistance({ points, length }, distance) {
  const lapDistance = distance % length;
  const endIndex = points.findIndex(point => point.distance > lapDistance);
  const start = points[endIndex - 1];
  const end = points[endIndex];
  const fraction = (lapDistance - start.distance) / (end.distance - start.distance);
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}
