import * as v from 'valibot';

/**
 * Returns the record type of a growing collection. Every item is validated at launch, and without
 * a JIT `v.object` takes over ten times as long as the predicate `isValidItem`.
 */
export function createCollectionType({ isValidItem, fieldNames, partitionField }) {
  const schema = v.custom(
    items => Array.isArray(items) && !items.includes(null) && items.every(isValidItem),
    `Expected an array whose items satisfy ${isValidItem.name}`,
  );
  return { schema, defaultValue: [], fieldNames, partitionField };
}
