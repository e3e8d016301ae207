export function reconcileTaper(records) {
  return records;
}
