import { buildLandscapePaths } from './landscapePaths';

const EMPTY_LAYERS = { peaks: [], stars: [], markers: [] };

function parseStartPoint(path) {
  const [, x, y] = path.match(/^M(\d+) (\d+)/);
  return { x: Number(x), y: Number(y) };
}

test.each([
  { intensity: 0, expectedY: 50 },
  { intensity: 10, expectedY: 6 },
])('puts the summit of intensity $intensity at y = $expectedY', ({ intensity, expectedY }) => {
  const paths = buildLandscapePaths({ ...EMPTY_LAYERS, peaks: [{ xFraction: 0.5, intensity }] });

  expect(parseStartPoint(paths.peaks)).toEqual({ x: 180, y: expectedY });
});

test('keeps a star at the left edge inside the drawing', () => {
  const paths = buildLandscapePaths({ ...EMPTY_LAYERS, stars: [{ xFraction: 0 }] });

  expect(parseStartPoint(paths.stars).x).toBe(8);
});

test('puts two stars with the same xFraction in different rows', () => {
  const stars = [{ xFraction: 0.5 }, { xFraction: 0.5 }];

  const paths = buildLandscapePaths({ ...EMPTY_LAYERS, stars });

  expect(paths.stars.match(/M\d+ \d+/g)).toEqual(['M180 13', 'M180 0']);
});
