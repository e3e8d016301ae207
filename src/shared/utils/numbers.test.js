import { roundUpToMultiple } from './numbers';

test('roundUpToMultiple ignores floating-point error above a multiple', () => {
  expect(roundUpToMultiple(0.1 + 0.2, 0.1)).toBe(0.3);
});
