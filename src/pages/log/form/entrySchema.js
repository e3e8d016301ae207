import * as v from 'valibot';

import { resolveEditedTimestamp, resolveNewTimestamp } from '../../../shared/domain/log/entryTime';
import { getSlipAmountLimits, isSlipTimeAllowed } from '../../../shared/domain/log/slipLimits';
import { MAX_NOTE_LENGTH } from '../../../shared/domain/records/logRecords';
import {
  createNumberInputSchema,
  createTextInputSchema,
} from '../../../shared/format/inputSchemas';

const TriggerIdsSchema = v.array(v.string());
const OptionalNoteSchema = createTextInputSchema({ maxLength: MAX_NOTE_LENGTH });

/** Turns a time selection into a timestamp. */
function createTimeSchema({ entry, clock }) {
  return v.pipe(
    v.unknown(),
    v.transform(selection =>
      entry
        ? resolveEditedTimestamp(selection, entry)
        : resolveNewTimestamp(selection, clock.getTimestamp()),
    ),
    // `entry.at` itself is in the future after the device clock is set back.
    v.check(
      at => at <= clock.getTimestamp() || at === entry?.at,
      'That time is in the future. Pick an earlier one.',
    ),
  );
}

function createCravingSchema(options) {
  return v.object({
    intensity: v.number('Pick a number from 0 to 10.'),
    triggerIds: TriggerIdsSchema,
    at: createTimeSchema(options),
    note: OptionalNoteSchema,
  });
}

function createWinSchema(options) {
  return v.object({
    note: createTextInputSchema({
      maxLength: MAX_NOTE_LENGTH,
      emptyMessage: 'Write a few words, or tap a suggestion.',
    }),
    at: createTimeSchema(options),
  });
}

function createSlipSchema({ entry, clock, unit, quitAt, formatters }) {
  return v.object({
    amount: createNumberInputSchema({
      emptyMessage: 'Enter an amount. A rough guess is fine.',
      ...getSlipAmountLimits(unit),
    }),
    unit: v.string(),
    triggerIds: TriggerIdsSchema,
    at: v.pipe(
      createTimeSchema({ entry, clock }),
      v.check(
        at => isSlipTimeAllowed({ at, quitAt, entry }),
        `Slips count from Day 0. Pick a time after ${formatters.formatDateTime(quitAt)}.`,
      ),
    ),
    note: OptionalNoteSchema,
  });
}

const SCHEMA_FACTORIES = {
  craving: createCravingSchema,
  win: createWinSchema,
  slip: createSlipSchema,
};

/** Returns a schema that turns form values into the LogEntry fields of `kind`, and drops the rest. */
export function createEntrySchema({ kind, ...options }) {
  return SCHEMA_FACTORIES[kind](options);
}
