import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { TRACING_COURSES } from '../../content/tracingCourses';
import { FIELD_SIZE } from './tracingPaths';
import {
  advanceRun,
  getMultiplier,
  getRunResult,
  getTargetDistance,
  getTargetPosition,
  INITIAL_RUN,
  TARGET_RADIUS,
} from './tracingRun';

const COURSE = { shape: 'ellipse', durationMs: 10_000, startSpeed: 100, endSpeed: 300 };

/** Returns `run` after a sample at 1 s with the pointer `offsetX` from the target's center. */
function samplePointer(offsetX, run = INITIAL_RUN) {
  const { x, y } = getTargetPosition(COURSE, 1000);
  return advanceRun(COURSE, run, { elapsedMs: 1000, pointer: { x: x + offsetX, y } });
}

test('has six courses of distinct shapes', () => {
  expect(new Set(TRACING_COURSES.map(course => course.shape)).size).toBe(6);
});

test('marks the last three courses as advanced', () => {
  expect(TRACING_COURSES.filter(course => course.isAdvanced).map(course => course.level)).toEqual([
    4, 5, 6,
  ]);
});

test('keeps the whole target inside the field', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TRACING_COURSES), fc.nat(30_000), (course, elapsedMs) => {
      const { x, y } = getTargetPosition(course, elapsedMs);

      expect(Math.abs(x) + TARGET_RADIUS).toBeLessThan(FIELD_SIZE.width / 2);
      expect(Math.abs(y) + TARGET_RADIUS).toBeLessThan(FIELD_SIZE.height / 2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('accelerates the target', () => {
  expect([0, 5000, 10_000].map(elapsedMs => getTargetDistance(COURSE, elapsedMs))).toEqual([
    0, 750, 2000,
  ]);
});

test.each([
  [0, 40],
  [25, 30],
  [51, 0],
])('scores a second at %i units from the center with %i points', (offsetX, expected) => {
  expect(samplePointer(offsetX).points).toBeCloseTo(expected);
});

test.each([
  [2999, 1],
  [3000, 2],
  [12_000, 5],
  [60_000, 5],
])('gives a streak of %i ms a multiplier of %i', (streakMs, expected) => {
  expect(getMultiplier({ streakMs })).toBe(expected);
});

test('multiplies points by the combo', () => {
  expect(samplePointer(0, { ...INITIAL_RUN, streakMs: 6000 }).points).toBe(120);
});

test('resets the streak when the pointer leaves the target', () => {
  expect(samplePointer(51, { ...INITIAL_RUN, streakMs: 6000 }).streakMs).toBe(0);
});

test('limits a late sample to the duration of the course', () => {
  expect(advanceRun(COURSE, INITIAL_RUN, { elapsedMs: 12_000, pointer: null }).elapsedMs).toBe(
    10_000,
  );
});

test.each([
  [49, 0],
  [50, 1],
  [79, 1],
  [80, 2],
  [94, 2],
  [95, 3],
])('rates %i percent on target with %i stars', (onTargetMs, expected) => {
  expect(getRunResult({ ...INITIAL_RUN, elapsedMs: 100, onTargetMs }).starCount).toBe(expected);
});
