import { createRange } from '../../utils/arrays';
import { getLanderPose, LANDING_PAD } from './trajectory';

test('lowers the lander on each of the 365 days before Day 0', () => {
  const descents = createRange(365).map(days => getLanderPose(days).y - getLanderPose(days + 1).y);

  expect(Math.min(...descents)).toBeGreaterThan(0);
});

test('keeps the lander above the pad when remainingDays is 0', () => {
  expect(LANDING_PAD.y - getLanderPose(0).y).toBe(18);
});
