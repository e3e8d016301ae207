import { MS_PER_SECOND } from '../../utils/calendar';
import { getCoursePath, getPointAtDistance } from './tracingPaths';

/** In field units. The ring must be wider than a thumb on the smallest screen. */
export const TARGET_RADIUS = 50;
export const MAX_MULTIPLIER = 5;

const MULTIPLIER_STEP_MS = 3000;
const POINTS_PER_SECOND = 20;
const STAR_PERCENTAGES = [50, 80, 95];

export const INITIAL_RUN = {
  elapsedMs: 0,
  onTargetMs: 0,
  streakMs: 0,
  points: 0,
  isOnTarget: true,
};

/** Returns how far the target has moved at `elapsedMs`. Its speed rises linearly. */
export function getTargetDistance({ startSpeed, endSpeed, durationMs }, elapsedMs) {
  const speed = startSpeed + ((endSpeed - startSpeed) * elapsedMs) / durationMs;
  return (((startSpeed + speed) / 2) * elapsedMs) / MS_PER_SECOND;
}

export function getTargetPosition(course, elapsedMs) {
  return getPointAtDistance(getCoursePath(course.shape), getTargetDistance(course, elapsedMs));
}

/** Returns 1 for a `pointer` at the target's center, and 0 at its edge, beyond it or for null. */
export function getPrecision(course, elapsedMs, pointer) {
  if (pointer === null) {
    return 0;
  }
  const target = getTargetPosition(course, elapsedMs);
  return Math.max(0, 1 - Math.hypot(pointer.x - target.x, pointer.y - target.y) / TARGET_RADIUS);
}

export function getMultiplier({ streakMs }) {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(streakMs / MULTIPLIER_STEP_MS));
}

/** Returns `run` after a `sample` of `{ elapsedMs, pointer }`. Full precision doubles the points. */
export function advanceRun(course, run, sample) {
  const elapsedMs = Math.min(sample.elapsedMs, course.durationMs);
  const precision = getPrecision(course, elapsedMs, sample.pointer);
  if (precision === 0) {
    return { ...run, elapsedMs, streakMs: 0, isOnTarget: false };
  }

  const intervalMs = elapsedMs - run.elapsedMs;
  const pointsPerSecond = POINTS_PER_SECOND * getMultiplier(run) * (1 + precision);
  return {
    elapsedMs,
    onTargetMs: run.onTargetMs + intervalMs,
    streakMs: run.streakMs + intervalMs,
    points: run.points + (pointsPerSecond * intervalMs) / MS_PER_SECOND,
    isOnTarget: true,
  };
}

export function getTracingScore(run) {
  return Math.round(run.points);
}

/** `nextStarPercentage` is undefined when the finished `run` earned every star. */
export function getRunResult(run) {
  const onTargetPercentage = Math.round((100 * run.onTargetMs) / run.elapsedMs);
  const starCount = STAR_PERCENTAGES.filter(minimum => onTargetPercentage >= minimum).length;
  return {
    score: getTracingScore(run),
    starCount,
    onTargetPercentage,
    nextStarPercentage: STAR_PERCENTAGES[starCount],
  };
}
