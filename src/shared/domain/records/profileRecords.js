import * as v from 'valibot';

import { NICOTINE_TYPES, UNITS } from '../profile/units';
import {
  CountSchema,
  CurrencySchema,
  IdSchema,
  NonNegativeNumberSchema,
  PositiveNumberSchema,
  TimestampSchema,
} from './fieldSchemas';

/** `packagePrice` buys `packageSize` of `Profile.unit`, from `effectiveAt` until the next price. */
const PriceSchema = v.object({
  effectiveAt: TimestampSchema,
  packagePrice: NonNegativeNumberSchema,
  packageSize: PositiveNumberSchema,
});

const ProfileSchema = v.pipe(
  v.object({
    id: IdSchema,
    nicotineType: v.picklist(NICOTINE_TYPES),
    method: v.picklist(['cold', 'taper']),
    unit: v.picklist(UNITS),
    baselineDaily: PositiveNumberSchema,
    puffsPerUnit: v.nullable(PositiveNumberSchema),
    currency: CurrencySchema,
    prices: v.pipe(v.array(PriceSchema), v.nonEmpty()),
    quitAt: TimestampSchema,
    createdAt: TimestampSchema,
    maxCleanDays: CountSchema,
    pinnedProtocolIds: v.array(IdSchema),
    reasons: v.array(v.string()),
  }),
  v.check(
    profile => (profile.nicotineType === 'vape') === (profile.puffsPerUnit !== null),
    'puffsPerUnit must be set if and only if nicotineType is "vape"',
  ),
);

/** A closed attempt, written when the user chooses a new quit date. */
const QuitAttemptSchema = v.object({
  id: IdSchema,
  quitAt: TimestampSchema,
  endedAt: TimestampSchema,
  maxProgressDays: CountSchema,
  bestStreakDays: CountSchema,
  savings: NonNegativeNumberSchema,
  currency: CurrencySchema,
});

/** The Day 0 page is shown once for a `quitAt` that was in the future when it was set. */
const DayZeroPromptSchema = v.object({ quitAt: TimestampSchema, isDismissed: v.boolean() });

export const PROFILE_RECORD_TYPES = {
  profile: { schema: v.nullable(ProfileSchema), defaultValue: null },
  dayZeroPrompt: { schema: v.nullable(DayZeroPromptSchema), defaultValue: null },
  quitAttempts: { schema: v.array(QuitAttemptSchema), defaultValue: [] },
};
