import { createRange } from '../../shared/utils/arrays';
import { findChangedPartitions } from './partitions';

const [MARCH_1, MARCH_9, APRIL_1, APRIL_9] = ['03-01', '03-09', '04-01', '04-09'].map(day => ({
  at: Date.parse(`2026-${day}`),
}));

function findChanges(previousItems, nextItems) {
  const partitions = findChangedPartitions({ previousItems, nextItems, partitionField: 'at' });
  return Object.fromEntries(partitions.map(({ monthName, items }) => [monthName, items]));
}

test('returns nothing for a copy of the array', () => {
  expect(findChanges([MARCH_1, APRIL_1], [MARCH_1, APRIL_1])).toEqual({});
});

test('returns the whole month of an appended item', () => {
  expect(findChanges([MARCH_1, APRIL_1], [MARCH_1, APRIL_1, APRIL_9])).toEqual({
    '2026-04': [APRIL_1, APRIL_9],
  });
});

test('returns the whole month of an item inserted at the end of an earlier month', () => {
  expect(findChanges([MARCH_1, APRIL_1], [MARCH_1, MARCH_9, APRIL_1])).toEqual({
    '2026-03': [MARCH_1, MARCH_9],
  });
});

test('returns the remaining items of the month when the last item is removed', () => {
  expect(findChanges([MARCH_1, MARCH_9], [MARCH_1])).toEqual({ '2026-03': [MARCH_1] });
});

test('returns both months of a moved item', () => {
  expect(findChanges([MARCH_1, MARCH_9, APRIL_1], [MARCH_1, APRIL_1, APRIL_9])).toEqual({
    '2026-03': [MARCH_1],
    '2026-04': [APRIL_1, APRIL_9],
  });
});

test('reads a logarithmic number of the timestamps that precede the changed month', () => {
  const getTimestamp = jest.fn(() => MARCH_1.at);
  const items = createRange(1000).map(() => Object.defineProperty({}, 'at', { get: getTimestamp }));

  findChanges(items, [...items, APRIL_1]);

  expect(getTimestamp.mock.calls.length).toBeLessThanOrEqual(10);
});
