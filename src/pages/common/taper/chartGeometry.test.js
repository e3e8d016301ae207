import {
  buildLoggedPath,
  buildPlannedPath,
  listDoseTicks,
  listLoggedPoints,
} from './chartGeometry';

const SCALES = { getX: index => index * 10, getY: dose => dose };

test('the planned line has one corner per change of limit', () => {
  const days = [2, 2, 1, 0].map(planned => ({ planned }));

  expect(buildPlannedPath(days, SCALES)).toBe('M0 2H20V1H30V0');
});

test('the logged line breaks at an unlogged day and passes through 0', () => {
  const days = [2, 0, null, 1].map(actual => ({ actual }));

  expect(buildLoggedPath(listLoggedPoints(days, SCALES))).toBe('M5 2L15 0M35 1');
});

test.each([
  [172, 1, [0, 50, 100, 150]],
  [10, 1, [0, 5, 10]],
  [1, 1, [0, 1]],
  [2, 0.1, [0, 0.5, 1, 1.5, 2]],
])('the axis up to %d in increments of %d has the ticks %j', (maxDose, doseIncrement, expected) => {
  expect(listDoseTicks(maxDose, doseIncrement)).toEqual(expected);
});
