import * as v from 'valibot';

import { NICOTINE_TYPES } from '../profile/units';
import { CountSchema, IdSchema, TimestampSchema } from './fieldSchemas';

export const SignalSchema = v.object({
  id: IdSchema,
  day: v.pipe(v.number(), v.safeInteger()),
  nicotineType: v.picklist(NICOTINE_TYPES),
  text: v.string(),
  supportCount: CountSchema,
  createdAt: TimestampSchema,
  isAuthor: v.boolean(),
  hasViewerSupported: v.boolean(),
});

/** `anonId` is the bearer credential of every Beacon request. */
const BeaconDeviceSchema = v.object({ anonId: IdSchema, isRegistered: v.boolean() });

const BeaconActivitySchema = v.object({ postCount: CountSchema, supportCount: CountSchema });

export const BEACON_RECORD_TYPES = {
  beaconDevice: { schema: v.nullable(BeaconDeviceSchema), defaultValue: null, isDeviceOnly: true },
  // The anonIds of deleted profiles, each kept until the server confirms its deletion.
  anonIdsToUnregister: { schema: v.array(IdSchema), defaultValue: [], isDeviceOnly: true },
  hasAcceptedBeaconRules: { schema: v.boolean(), defaultValue: false },
  cachedSignals: { schema: v.array(SignalSchema), defaultValue: [], isDeviceOnly: true },
  // The server keeps returning a signal until three devices have flagged it.
  flaggedSignalIds: { schema: v.array(IdSchema), defaultValue: [] },
  beaconActivity: { schema: BeaconActivitySchema, defaultValue: { postCount: 0, supportCount: 0 } },
};
