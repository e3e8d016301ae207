export function createBeaconSlice() {
  return {};
}
