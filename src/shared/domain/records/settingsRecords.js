import * as v from 'valibot';

const SettingsSchema = v.object({
  isHapticsEnabled: v.boolean(),
  // null selects the country of the device locale.
  helplineCountryCode: v.nullable(v.string()),
});

export const SETTINGS_RECORD_TYPES = {
  settings: {
    schema: SettingsSchema,
    defaultValue: { isHapticsEnabled: true, helplineCountryCode: null },
  },
};
