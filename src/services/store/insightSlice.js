export function createInsightSlice() {
  return {};
}
