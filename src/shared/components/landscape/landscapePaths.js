import { clampNumber } from '../../utils/numbers';
import { buildCirclesPath, buildSparklesPath } from '../svg/pathData';

export const LANDSCAPE_WIDTH = 360;
export const LANDSCAPE_HEIGHT = 64;

const EDGE_MARGIN = 8;
const MIN_PEAK_HEIGHT = 14;
const PEAK_HEIGHT_PER_INTENSITY = 4.4;
// Consecutive stars take different rows, so that close ones do not overlap.
const STAR_ROW_CENTERS = [21, 8, 34];
const STAR_RADIUS = 8;
const MARKER_Y = 57;
const MARKER_RADIUS = 6;

// Each point is `[x, y]` from the summit, as a fraction of the peak's height.
const PEAK_OUTLINE = [
  [0, 0],
  [0.3, 0.42],
  [0.42, 0.46],
  [0.95, 1],
  [-0.95, 1],
  [-0.5, 0.56],
  [-0.36, 0.54],
];
const PEAK_SHADE = [
  [0, 0],
  [0.3, 0.42],
  [0.42, 0.46],
  [0.95, 1],
  [0.24, 1],
  [-0.06, 0.56],
  [0.06, 0.32],
];
const PEAK_SNOW = [
  [0, 0],
  [0.2, 0.28],
  [0.1, 0.24],
  [0.04, 0.33],
  [-0.04, 0.23],
  [-0.11, 0.3],
  [-0.16, 0.24],
];

function getX(xFraction) {
  const x = Math.round(xFraction * LANDSCAPE_WIDTH);
  return clampNumber(x, EDGE_MARGIN, LANDSCAPE_WIDTH - EDGE_MARGIN);
}

/** Returns the path data of the parts of one peak, whose summit is `height` above (`x`, `baseY`). */
export function buildPeakPaths({ x, baseY, height }) {
  function buildPath(points) {
    const coordinates = points.map(
      ([offsetX, offsetY]) =>
        `${Math.round(x + offsetX * height)} ${Math.round(baseY - height + offsetY * height)}`,
    );
    return `M${coordinates.join('L')}z`;
  }
  return {
    outline: buildPath(PEAK_OUTLINE),
    shade: buildPath(PEAK_SHADE),
    snow: buildPath(PEAK_SNOW),
  };
}

function locatePeak({ xFraction, intensity }) {
  const height = MIN_PEAK_HEIGHT + intensity * PEAK_HEIGHT_PER_INTENSITY;
  return { x: getX(xFraction), baseY: LANDSCAPE_HEIGHT, height };
}

function locateStar({ xFraction }, index) {
  return [getX(xFraction), STAR_ROW_CENTERS[index % STAR_ROW_CENTERS.length], STAR_RADIUS];
}

/** Returns path data by layer. A layer is one path however many items it has. */
export function buildLandscapePaths({ peaks, stars, markers }) {
  const peakPaths = peaks.map(locatePeak).map(buildPeakPaths);
  return {
    peaks: peakPaths.map(paths => paths.outline).join(''),
    peakShades: peakPaths.map(paths => paths.shade).join(''),
    stars: buildSparklesPath(stars.map(locateStar)),
    markers: buildCirclesPath(
      markers.map(({ xFraction }) => [getX(xFraction), MARKER_Y, MARKER_RADIUS]),
    ),
  };
}
