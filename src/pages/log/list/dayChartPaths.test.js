import { buildCraving, buildWin } from '../../../../test/factories/records';
import { buildDayChartPaths } from './dayChartPaths';

const NOON = Date.parse('2027-01-08T12:00-05:00');

function parseStartPoint(path) {
  const [, x, y] = path.match(/^M(\d+) (\d+)/);
  return { x: Number(x), y: Number(y) };
}

test.each([
  { intensity: 0, expectedY: 50 },
  { intensity: 10, expectedY: 6 },
])('puts the summit of intensity $intensity at y = $expectedY', ({ intensity, expectedY }) => {
  const { peaks } = buildDayChartPaths([buildCraving({ intensity })]);

  expect(parseStartPoint(peaks).y).toBe(expectedY);
});

test.each([
  { utcOffsetMinutes: -300, expectedX: 180 },
  { utcOffsetMinutes: 60, expectedX: 270 },
])('uses the wall clock at offset $utcOffsetMinutes for x', ({ utcOffsetMinutes, expectedX }) => {
  const { peaks } = buildDayChartPaths([buildCraving({ at: NOON, utcOffsetMinutes })]);

  expect(parseStartPoint(peaks).x).toBe(expectedX);
});

test('keeps the star of a win at midnight inside the chart', () => {
  const { stars } = buildDayChartPaths([buildWin({ at: Date.parse('2027-01-08T00:00-05:00') })]);

  expect(parseStartPoint(stars).x).toBe(8);
});
