export function createSavingsGoalSlice() {
  return {};
}
