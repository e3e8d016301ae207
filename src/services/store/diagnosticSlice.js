export function createDiagnosticSlice() {
  return {};
}
