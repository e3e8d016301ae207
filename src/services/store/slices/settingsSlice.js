export const selectSettings = state => state.records.settings;

export function createSettingsSlice({ updateRecords }) {
  return {
    updateSettings: changes =>
      updateRecords(({ settings }) => ({ settings: { ...settings, ...changes } })),
  };
}
