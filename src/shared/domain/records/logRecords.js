import * as v from 'valibot';

import { UNITS } from '../profile/units';
import { createCollectionType } from './createCollectionType';
import * as fields from './fieldSchemas';

export const MAX_NOTE_LENGTH = 500;
export const MAX_TRIGGER_LABEL_LENGTH = 30;

/** `amount` and `unit` are required for a slip. */
function isLogEntry(entry) {
  const { kind, amount, unit } = entry;
  const isSlip = kind === 'slip';
  return (
    fields.isId(entry.id) &&
    (kind === 'craving' || kind === 'win' || isSlip) &&
    fields.isTimestamp(entry.at) &&
    fields.isUtcOffset(entry.utcOffsetMinutes) &&
    fields.isIntensityOrNull(entry.intensity) &&
    fields.isIdList(entry.triggerIds) &&
    (amount === null ? !isSlip : fields.isPositiveNumber(amount)) &&
    (unit === null ? !isSlip : UNITS.includes(unit)) &&
    fields.isText(entry.note, MAX_NOTE_LENGTH)
  );
}

/** An archived trigger is no longer offered, and still labels the entries that reference it. */
const CustomTriggerSchema = v.object({
  id: fields.IdSchema,
  label: v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(MAX_TRIGGER_LABEL_LENGTH)),
  isArchived: v.boolean(),
});

export const LOG_RECORD_TYPES = {
  logEntries: createCollectionType({
    isValidItem: isLogEntry,
    fieldNames: [
      'id',
      'kind',
      'at',
      'utcOffsetMinutes',
      'intensity',
      'triggerIds',
      'amount',
      'unit',
      'note',
    ],
    partitionField: 'at',
  }),
  customTriggers: { schema: v.array(CustomTriggerSchema), defaultValue: [] },
};
