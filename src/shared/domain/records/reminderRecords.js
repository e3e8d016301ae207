import * as v from 'valibot';

import { TimestampSchema } from './fieldSchemas';

export const MAX_REMINDER_TIME_COUNT = 4;

const ReminderSettingsSchema = v.object({
  // Local 'HH:mm' times in ascending order.
  times: v.pipe(v.array(v.pipe(v.string(), v.isoTime())), v.maxLength(MAX_REMINDER_TIME_COUNT)),
  areMilestonesEnabled: v.boolean(),
  areForecastWarningsEnabled: v.boolean(),
});

export const REMINDER_RECORD_TYPES = {
  reminderSettings: {
    schema: ReminderSettingsSchema,
    defaultValue: {
      times: ['09:00'],
      areMilestonesEnabled: true,
      areForecastWarningsEnabled: false,
    },
  },
  // When the user last dismissed the reminder banner or changed `times`.
  remindersSeenAt: { schema: v.nullable(TimestampSchema), defaultValue: null, isDeviceOnly: true },
};
