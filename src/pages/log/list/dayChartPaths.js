import { buildCirclesPath } from '../../../shared/components/scene/pathData';
import { MS_PER_DAY, toWallClockMs } from '../../../shared/domain/calendar';
import { clampNumber } from '../../../shared/domain/numbers';

export const CHART_WIDTH = 360;
export const CHART_HEIGHT = 54;

const EDGE_MARGIN = 8;
const MIN_PEAK_HEIGHT = 12;
const PEAK_HEIGHT_PER_INTENSITY = 4;
const MARKER_Y = 46;
const MARKER_RADIUS = 5.5;

/** Maps the entry's wall-clock time to the x axis, which runs from midnight to midnight. */
function getEntryX({ at, utcOffsetMinutes }) {
  const dayFraction = (toWallClockMs(at, utcOffsetMinutes) % MS_PER_DAY) / MS_PER_DAY;
  return clampNumber(Math.round(dayFraction * CHART_WIDTH), EDGE_MARGIN, CHART_WIDTH - EDGE_MARGIN);
}

function getPeakGeometry(craving) {
  const height = MIN_PEAK_HEIGHT + (craving.intensity ?? 0) * PEAK_HEIGHT_PER_INTENSITY;
  return { x: getEntryX(craving), y: CHART_HEIGHT - height, height, halfWidth: height * 0.75 };
}

function buildPeakPath({ x, y, height, halfWidth }) {
  return `M${x} ${y}l${halfWidth} ${height}H${x - halfWidth}z`;
}

function buildPeakShadePath({ x, y, height, halfWidth }) {
  return `M${x} ${y}l${halfWidth} ${height}H${x + halfWidth / 4}L${x - halfWidth / 8} ${y + height / 2}z`;
}

function buildStarPath(win) {
  return `M${getEntryX(win)} 2q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z`;
}

/** Returns path data by layer. A layer is one path however many `entries` there are. */
export function buildDayChartPaths(entries) {
  const filterEntries = kind => entries.filter(entry => entry.kind === kind);
  const peaks = filterEntries('craving').map(getPeakGeometry);

  return {
    peaks: peaks.map(buildPeakPath).join(''),
    peakShades: peaks.map(buildPeakShadePath).join(''),
    stars: filterEntries('win').map(buildStarPath).join(''),
    markers: buildCirclesPath(
      filterEntries('slip').map(slip => [getEntryX(slip), MARKER_Y, MARKER_RADIUS]),
    ),
  };
}
