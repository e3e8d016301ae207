/** Returns the UTC month that contains `timestamp`: its 'YYYY-MM' name and its time range. */
function getMonth(timestamp) {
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

/**
 * Returns `{ monthName, items }` for each month in which `nextItems` differs from
 * `previousItems`, comparing items by identity. `items` is empty for a month that was cleared.
 */
export function findChangedPartitions({ previousItems, nextItems, partitionField }) {
  const previousPartitions = groupByMonth(previousItems, partitionField);
  const nextPartitions = groupByMonth(nextItems, partitionField);
  const monthNames = new Set([...previousPartitions.keys(), ...nextPartitions.keys()]);
  return [...monthNames]
    .map(monthName => ({ monthName, items: nextPartitions.get(monthName) ?? [] }))
    .filter(
      ({ monthName, items }) => !hasSameItems(items, previousPartitions.get(monthName) ?? []),
    );
}
