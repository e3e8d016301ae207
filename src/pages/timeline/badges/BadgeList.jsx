export function BadgeList() {
  return null;
}
