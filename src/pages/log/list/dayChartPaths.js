import { buildCirclesPath } from '../../../shared/components/svg/pathData';
import { MS_PER_DAY, toWallClockMs } from '../../../shared/domain/calendar';
import { clampNumber } from '../../../shared/domain/numbers';

export const CHART_WIDTH = 360;
export const CHART_HEIGHT = 64;

const EDGE_MARGIN = 8;
const MIN_PEAK_HEIGHT = 14;
const PEAK_HEIGHT_PER_INTENSITY = 4.4;
const STAR_TOP_Y = 7;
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

/** Maps the entry's wall-clock time to the x axis, which runs from midnight to midnight. */
function getEntryX({ at, utcOffsetMinutes }) {
  const dayFraction = (toWallClockMs(at, utcOffsetMinutes) % MS_PER_DAY) / MS_PER_DAY;
  return clampNumber(Math.round(dayFraction * CHART_WIDTH), EDGE_MARGIN, CHART_WIDTH - EDGE_MARGIN);
}

function buildPeakPath(craving, points) {
  const height = MIN_PEAK_HEIGHT + (craving.intensity ?? 0) * PEAK_HEIGHT_PER_INTENSITY;
  const summitX = getEntryX(craving);
  const summitY = CHART_HEIGHT - height;
  const coordinates = points.map(
    ([x, y]) => `${Math.round(summitX + x * height)} ${Math.round(summitY + y * height)}`,
  );
  return `M${coordinates.join('L')}z`;
}

function buildStarPath(win) {
  return `M${getEntryX(win)} ${STAR_TOP_Y}q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z`;
}

/** Returns path data by layer. A layer is one path however many `entries` there are. */
export function buildDayChartPaths(entries) {
  const filterEntries = kind => entries.filter(entry => entry.kind === kind);
  const cravings = filterEntries('craving');

  return {
    peaks: cravings.map(craving => buildPeakPath(craving, PEAK_OUTLINE)).join(''),
    peakShades: cravings.map(craving => buildPeakPath(craving, PEAK_SHADE)).join(''),
    stars: filterEntries('win').map(buildStarPath).join(''),
    markers: buildCirclesPath(
      filterEntries('slip').map(slip => [getEntryX(slip), MARKER_Y, MARKER_RADIUS]),
    ),
  };
}
