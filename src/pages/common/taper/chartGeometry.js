import { createInclusiveRange } from '../../../shared/utils/arrays';

export const CHART_INSETS = { top: 20, right: 6, bottom: 22, left: 32 };

const MAX_TICK_INTERVAL_COUNT = 4;

/** Returns the doses of the axis, at an interval of 1, 2 or 5 times a power of 10. */
export function listDoseTicks(maxDose, doseIncrement) {
  const minimumInterval = Math.max(doseIncrement, maxDose / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumInterval));
  const factor = [1, 2, 5, 10].find(candidate => candidate * magnitude >= minimumInterval);
  return createInclusiveRange(0, maxDose, factor * magnitude);
}

/** Returns the pixel scales. Day `index` spans `getX(index)` to `getX(index + 1)`. */
export function createScales({ width, height, dayCount, maxDose }) {
  const { top, right, bottom, left } = CHART_INSETS;
  const dayWidth = (width - left - right) / dayCount;
  return {
    dayWidth,
    getX: index => left + index * dayWidth,
    getY: dose => top + (1 - dose / maxDose) * (height - top - bottom),
  };
}

/** Returns the step line of the `planned` values of `days`. */
export function buildPlannedPath(days, { getX, getY }) {
  const commands = days.map(({ planned }, index) => {
    if (index === 0) {
      return `M${getX(0)} ${getY(planned)}`;
    }
    return planned === days[index - 1].planned ? '' : `H${getX(index)}V${getY(planned)}`;
  });
  return commands.join('');
}

/** Returns a point for each logged day. `isConnected` is false after an unlogged day. */
export function listLoggedPoints(days, { getX, getY }) {
  return days.flatMap(({ actual, overLimit }, index) => {
    if (actual === null) {
      return [];
    }
    const isConnected = index > 0 && days[index - 1].actual !== null;
    return [{ x: getX(index + 0.5), y: getY(actual), overLimit, isConnected }];
  });
}

export function buildLoggedPath(points) {
  return points.map(({ x, y, isConnected }) => `${isConnected ? 'L' : 'M'}${x} ${y}`).join('');
}
