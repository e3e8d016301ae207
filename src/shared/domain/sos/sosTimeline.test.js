import { getBreathPhase, locateSegment } from './sosTimeline';

describe('locateSegment', () => {
  const SEGMENTS = [{ seconds: 60 }, { seconds: 30 }];

  test('assigns a boundary to the later segment', () => {
    expect(locateSegment(SEGMENTS, 1000, 61_000)).toEqual({
      index: 1,
      startedAt: 61_000,
      endsAt: 91_000,
    });
  });

  test('returns null at the end of the last segment', () => {
    expect(locateSegment(SEGMENTS, 1000, 91_000)).toBeNull();
  });

  test('returns the first segment when now precedes timelineStart', () => {
    expect(locateSegment(SEGMENTS, 1000, 0).index).toBe(0);
  });
});

test.each([
  [-500, { name: 'inhale', remainingMs: 4000, fraction: 0 }],
  [1000, { name: 'inhale', remainingMs: 3000, fraction: 0.25 }],
  [4000, { name: 'hold', remainingMs: 2000, fraction: 0 }],
  [9000, { name: 'exhale', remainingMs: 3000, fraction: 0.5 }],
  [12_000, { name: 'inhale', remainingMs: 4000, fraction: 0 }],
])('getBreathPhase(%i) returns %j', (elapsedMs, expectedPhase) => {
  expect(getBreathPhase(elapsedMs)).toEqual(expectedPhase);
});
