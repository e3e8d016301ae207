export function reconcileBadges(records) {
  return records;
}
