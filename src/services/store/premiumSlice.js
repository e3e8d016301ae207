export function createPremiumSlice() {
  return {};
}
