import { NOW } from './time';

const USAGE_BY_NICOTINE_TYPE = {
  cigarette: { unit: 'cigarette', baselineDaily: 10, packagePrice: 10, packageSize: 20 },
  vape: {
    unit: 'device',
    baselineDaily: 2 / 7,
    packagePrice: 12,
    packageSize: 1,
    puffsPerUnit: 600,
  },
  snus: { unit: 'portion', baselineDaily: 12, packagePrice: 6, packageSize: 24 },
  pouch: { unit: 'pouch', baselineDaily: 15, packagePrice: 6, packageSize: 20 },
};

/** Defaults to a smoker of 10 a day at 0.50 each who installed the app at `quitAt`. */
export function buildProfile({ nicotineType = 'cigarette', quitAt = NOW, ...overrides } = {}) {
  const { packagePrice, packageSize, ...usage } = USAGE_BY_NICOTINE_TYPE[nicotineType];
  return {
    id: crypto.randomUUID(),
    nicotineType,
    method: 'cold',
    puffsPerUnit: null,
    ...usage,
    currency: 'USD',
    prices: [{ effectiveAt: 0, packagePrice, packageSize }],
    quitAt,
    createdAt: Math.min(quitAt, NOW),
    maxCleanDays: 0,
    pinnedProtocolIds: [],
    reasons: [],
    ...overrides,
  };
}
