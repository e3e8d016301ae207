export function createBadgeSlice() {
  return {};
}
