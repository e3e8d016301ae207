export function createTaperSlice() {
  return {};
}
