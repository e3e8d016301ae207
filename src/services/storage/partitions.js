import { findLowerBound } from '../../shared/utils/arrays';

/** Returns the UTC month that contains `timestamp`: its 'YYYY-MM' name and its time range. */
export function getMonth(timestamp) {
  const date = new Date(timestamp);
  return {
    name: date.toISOString().slice(0, 7),
    start: Date.UTC(date.getUTCFullYear(), date.getUTCMonth()),
    end: Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1),
  };
}

/** Groups `items` into a Map by the name of the UTC month of their `partitionField`. */
function groupByMonth(items, partitionField) {
  const partitions = new Map();
  let month = null;
  let partition = null;
  for (const item of items) {
    const timestamp = item[partitionField];
    // Collections are sorted, so the month changes rarely and Date stays out of the hot path.
    if (month === null || timestamp < month.start || timestamp >= month.end) {
      month = getMonth(timestamp);
      partition = partitions.get(month.name) ?? [];
      partitions.set(month.name, partition);
    }
    partition.push(item);
  }
  return partitions;
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Counts the leading items that both arrays share and whose month precedes every difference. */
function countUnchangedItems({ previousItems, nextItems, partitionField }) {
  const differenceIndex = nextItems.findIndex((item, index) => item !== previousItems[index]);
  const sharedCount = differenceIndex === -1 ? nextItems.length : differenceIndex;
  const firstChangedItems = [previousItems[sharedCount], nextItems[sharedCount]].filter(Boolean);
  const monthStarts = firstChangedItems.map(item => getMonth(item[partitionField]).start);
  return findLowerBound(nextItems.slice(0, sharedCount), partitionField, Math.min(...monthStarts));
}

/**
 * Returns `{ monthName, items }` for each month in which `nextItems` differs from
 * `previousItems`, comparing items by identity. `items` is empty for a month that was cleared.
 * Both arrays must be in ascending order by `partitionField`.
 */
export function findChangedPartitions({ previousItems, nextItems, partitionField }) {
  if (previousItems === nextItems) {
    return [];
  }
  const startIndex = countUnchangedItems({ previousItems, nextItems, partitionField });
  const previousPartitions = groupByMonth(previousItems.slice(startIndex), partitionField);
  const nextPartitions = groupByMonth(nextItems.slice(startIndex), partitionField);
  const monthNames = new Set([...previousPartitions.keys(), ...nextPartitions.keys()]);
  return [...monthNames]
    .map(monthName => ({ monthName, items: nextPartitions.get(monthName) ?? [] }))
    .filter(
      ({ monthName, items }) => !hasSameItems(items, previousPartitions.get(monthName) ?? []),
    );
}
