export function sumBy(items, getValue) {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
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
