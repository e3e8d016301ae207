import { buildSlip } from './logEntries';
import { buildProfile } from './profiles';
import { getTimestampDaysAgo } from './time';

export const SNUS_EDIT = {
  kind: 'usage',
  nicotineType: 'snus',
  unit: 'portion',
  baselineDaily: 8,
  puffsPerUnit: null,
  currency: 'USD',
  price: { packagePrice: 6, packageSize: 24 },
};

/** Builds a profile, and a slip for each entry of `slipDaysAgo`. */
export function buildQuitRecords({ quitDaysAgo, slipDaysAgo = [], ...profileFields }) {
  return {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(quitDaysAgo), ...profileFields }),
    logEntries: slipDaysAgo.map(daysAgo => buildSlip({ at: getTimestampDaysAgo(daysAgo) })),
  };
}
