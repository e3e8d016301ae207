export function createGameSlice() {
  return {};
}
