import * as v from 'valibot';

import { IdSchema, TimestampSchema } from './fieldSchemas';

/** `premiumCheckedAt` is when the app store last confirmed the subscription to `productId`. */
const CachedEntitlementSchema = v.object({
  productId: IdSchema,
  premiumCheckedAt: TimestampSchema,
});

export const PREMIUM_RECORD_TYPES = {
  cachedEntitlement: {
    schema: v.nullable(CachedEntitlementSchema),
    defaultValue: null,
    isDeviceOnly: true,
  },
};
