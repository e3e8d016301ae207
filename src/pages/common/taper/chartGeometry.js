export const CHART_INSETS = { top: 20, right: 6, bottom: 22, left: 32 };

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
