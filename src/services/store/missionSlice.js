export function createMissionSlice() {
  return {};
}
