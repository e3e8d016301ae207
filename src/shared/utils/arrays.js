export function sumBy(items, getValue) {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

/** Returns the numbers from `first` to at most `last` in increments of `step`. */
export function createInclusiveRange(first, last, step = 1) {
  return createRange(Math.floor((last - first) / step) + 1).map(index => first + index * step);
}

/** Splits `items` into arrays of `size` items. The last one may be shorter. */
export function splitIntoChunks(items, size) {
  return createRange(Math.ceil(items.length / size)).map(index =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function updateById(items, id, changes) {
  return items.map(item => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById(items, id) {
  return items.filter(item => item.id !== id);
}

/** Inserts `item`, or replaces the item with its `id`, keeping ascending order by `sortKey`. */
export function upsertSorted(items, item, sortKey) {
  const nextItems = removeById(items, item.id);
  const previousIndex = nextItems.findLastIndex(other => other[sortKey] <= item[sortKey]);
  nextItems.splice(previousIndex + 1, 0, item);
  return nextItems;
}

/**
 * Returns the index of the first item whose `sortKey` is at least `minimum`, or `items.length`, by
 * binary search. `items` must be in ascending order by `sortKey`.
 */
export function findLowerBound(items, sortKey, minimum) {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (items[middleIndex][sortKey] < minimum) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/** Returns the indexes of `values`, that of the largest value first. Ties keep their order. */
export function rankIndexes(values) {
  return createRange(values.length).sort((first, second) => values[second] - values[first]);
}
