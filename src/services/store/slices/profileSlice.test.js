import { buildProfile, buildSlip } from '../../../../test/factories/records';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createTestStore } from '../../../../test/support/createTestStore';
import { getBaseDayCount } from '../../../shared/domain/baseModules';
import { isDayZeroPromptDue } from '../../../shared/domain/dayZero';
import { calculateLifetimeTotals } from '../../../shared/domain/profile/quitAttempts';
import { calculateSavings } from '../../../shared/domain/savings';
import { getStartOfDate } from '../../../shared/utils/calendar';

const SNUS_EDIT = {
  kind: 'usage',
  nicotineType: 'snus',
  unit: 'portion',
  baselineDaily: 8,
  puffsPerUnit: null,
  currency: 'USD',
  price: { packagePrice: 6, packageSize: 24 },
};
const PRICE_EDIT = {
  kind: 'price',
  currency: 'USD',
  price: { packagePrice: 12, packageSize: 20 },
  scope: 'today',
};
const TAPER = { endDate: '2027-01-28', stepDays: 2 };

/** Returns the records after `editProfile` applies each of `edits` at NOW. */
async function applyEdits(records, ...edits) {
  const { actions, getRecords } = await createTestStore({ records });
  for (const edit of edits) {
    expect(await actions.editProfile(edit)).toEqual({ ok: true });
  }
  return getRecords();
}

function buildRecords({ quitDaysAgo, slipDaysAgo = [], ...profileFields }) {
  return {
    profile: buildProfile({ quitAt: getTimestampDaysAgo(quitDaysAgo), ...profileFields }),
    logEntries: slipDaysAgo.map(daysAgo => buildSlip({ at: getTimestampDaysAgo(daysAgo) })),
  };
}

describe('price edit', () => {
  test('saves 80.00 over 10 days at 0.50 and 5 days at 0.60', async () => {
    const profile = buildProfile({ quitAt: getStartOfDate('2026-12-29') });

    const records = await applyEdits({ profile }, PRICE_EDIT);

    expect(calculateSavings(records, getStartOfDate('2027-01-13'))).toBeCloseTo(80);
  });

  test('replaces a price set on the same date', async () => {
    const secondEdit = { ...PRICE_EDIT, price: { packagePrice: 13, packageSize: 20 } };

    const { profile } = await applyEdits(buildRecords({ quitDaysAgo: 10 }), PRICE_EDIT, secondEdit);

    expect(profile.prices.map(price => price.packagePrice)).toEqual([10, 13]);
  });

  test.each([
    { scope: 'latest', expectedSavings: 85 },
    { scope: 'all', expectedSavings: 105 },
  ])(
    'saves $expectedSavings after correcting $scope of two prices',
    async ({ scope, expectedSavings }) => {
      const prices = [
        { effectiveAt: 0, packagePrice: 10, packageSize: 20 },
        { effectiveAt: getTimestampDaysAgo(5), packagePrice: 15, packageSize: 20 },
      ];
      const edit = { ...PRICE_EDIT, scope, price: { packagePrice: 14, packageSize: 20 } };

      const records = await applyEdits(buildRecords({ quitDaysAgo: 15, prices }), edit);

      expect(calculateSavings(records, NOW)).toBeCloseTo(expectedSavings);
    },
  );

  test.each([{ scope: 'latest' }, { scope: 'all' }, { currency: 'EUR' }])(
    'applies from the start with %j',
    async fields => {
      const records = await applyEdits(buildRecords({ quitDaysAgo: 10 }), {
        ...PRICE_EDIT,
        ...fields,
      });

      expect(calculateSavings(records, NOW)).toBeCloseTo(60);
    },
  );
});

describe('usage edit', () => {
  test('still subtracts a slip of pouches after a change to snus', async () => {
    const { profile } = buildRecords({ quitDaysAgo: 10, nicotineType: 'pouch' });
    const logEntries = [buildSlip({ amount: 4, unit: 'pouch' })];

    const records = await applyEdits({ profile, logEntries }, SNUS_EDIT);

    expect(calculateSavings(records, NOW)).toBe(19);
  });

  test('abandons the taper for another unit', async () => {
    const records = await applyEdits(buildTaperRecords(), SNUS_EDIT);

    expect(records).toMatchObject({
      profile: { method: 'cold' },
      taperPlans: [{ status: 'abandoned' }],
    });
  });

  test('keeps the taper for another amount of the same unit', async () => {
    const edit = {
      kind: 'usage',
      nicotineType: 'pouch',
      unit: 'pouch',
      baselineDaily: 12,
      puffsPerUnit: null,
    };

    const { taperPlans } = await applyEdits(buildTaperRecords(), edit);

    expect(taperPlans).toMatchObject([{ status: 'active' }]);
  });
});

describe('quit date edit', () => {
  test('recalculates maxCleanDays without the slips before the new date', async () => {
    const records = buildRecords({ quitDaysAgo: 40, slipDaysAgo: [20.5, 2.5] });

    const { profile } = await applyEdits(records, {
      kind: 'quitDate',
      quitAt: getTimestampDaysAgo(5),
    });

    expect(profile.maxCleanDays).toBe(4);
  });

  test('keeps the days credited before backdated slips', async () => {
    const records = buildRecords({ quitDaysAgo: 10.5, slipDaysAgo: [7, 3], maxCleanDays: 10 });

    const { profile } = await applyEdits(records, {
      kind: 'quitDate',
      quitAt: getTimestampDaysAgo(10.4),
    });

    expect(profile.maxCleanDays).toBe(10);
  });

  test('closes no attempt', async () => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40 }), {
      kind: 'quitDate',
      quitAt: NOW,
    });

    expect(records.quitAttempts).toEqual([]);
  });

  test('abandons an active taper', async () => {
    const { taperPlans } = await applyEdits(buildTaperRecords(), { kind: 'quitDate', quitAt: NOW });

    expect(taperPlans).toMatchObject([{ status: 'abandoned' }]);
  });

  test.each([
    { quitDaysAgo: -5, newDaysAgo: 0, expected: true },
    { quitDaysAgo: -5, newDaysAgo: 30, expected: false },
    { quitDaysAgo: 5, newDaysAgo: 0, expected: false },
  ])(
    'isDayZeroPromptDue is $expected after a move from $quitDaysAgo to $newDaysAgo days ago',
    async ({ quitDaysAgo, newDaysAgo, expected }) => {
      const edit = { kind: 'quitDate', quitAt: getTimestampDaysAgo(newDaysAgo) };

      const records = await applyEdits(buildRecords({ quitDaysAgo }), edit);

      expect(isDayZeroPromptDue(records, NOW)).toBe(expected);
    },
  );

  test("drops today's dose when a taper starts in another unit", async () => {
    const vapeEdit = { ...SNUS_EDIT, nicotineType: 'vape', unit: 'puff', puffsPerUnit: 1 };
    const records = buildTaperRecords({ elapsedDays: 1, doses: [9, 4] });

    const { taperDays } = await applyEdits(records, vapeEdit, { kind: 'quitDate', taper: TAPER });

    expect(taperDays.map(day => day.date)).toEqual(['2027-01-07']);
  });
});

describe('new attempt', () => {
  const edit = {
    kind: 'newAttempt',
    relapseDate: '2027-01-08',
    quitAt: NOW,
    nicotineType: 'cigarette',
    unit: 'cigarette',
    baselineDaily: 10,
    puffsPerUnit: null,
  };

  test('stores the results of the closed attempt', async () => {
    const records = buildRecords({ quitDaysAgo: 40, slipDaysAgo: [2.5, 1.5] });

    const { quitAttempts } = await applyEdits(records, edit);

    expect(quitAttempts).toMatchObject([
      {
        quitAt: getTimestampDaysAgo(40),
        endedAt: NOW,
        maxProgressDays: 38,
        bestStreakDays: 37,
        savings: 199,
        currency: 'USD',
      },
    ]);
  });

  test('measures savings and the best streak at the first slip of relapseDate', async () => {
    const records = buildRecords({ quitDaysAgo: 100, slipDaysAgo: [70, 69] });

    const { quitAttempts } = await applyEdits(records, { ...edit, relapseDate: '2026-10-30' });

    expect(quitAttempts).toMatchObject([
      { endedAt: getTimestampDaysAgo(70), bestStreakDays: 30, savings: 150 },
    ]);
  });

  test('ends the attempt with a relapseDate that has no slip', async () => {
    const records = buildRecords({ quitDaysAgo: 40 });

    const { quitAttempts } = await applyEdits(records, { ...edit, relapseDate: '2026-12-09' });

    expect(quitAttempts).toMatchObject([
      { endedAt: getStartOfDate('2026-12-10') - 1, bestStreakDays: 10 },
    ]);
  });

  test('keeps the base that was built after relapseDate', async () => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40 }), {
      ...edit,
      relapseDate: '2026-12-09',
    });

    expect(getBaseDayCount(records, NOW)).toBe(40);
  });

  test('measures the closed attempt with the previous product', async () => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40 }), {
      ...edit,
      ...SNUS_EDIT,
      kind: 'newAttempt',
    });

    expect(records).toMatchObject({
      profile: { unit: 'portion' },
      quitAttempts: [{ savings: 200 }],
    });
  });

  test('counts the taper savings of the closed attempt once', async () => {
    const taperRecords = buildTaperRecords({ elapsedDays: 20, doses: [8, 7] });
    const logEntries = [buildSlip({ at: taperRecords.profile.quitAt, unit: 'pouch' })];

    const records = await applyEdits(
      { ...taperRecords, logEntries },
      { ...edit, nicotineType: 'pouch', unit: 'pouch' },
    );

    expect(calculateLifetimeTotals(records, NOW).savings).toEqual([
      { amount: 1.5, currency: 'USD' },
    ]);
  });

  test('resets maxCleanDays and the milestones', async () => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40 }), edit);

    expect(records).toMatchObject({ profile: { maxCleanDays: 0 }, milestoneUnlocks: [] });
  });

  test.each([3, 0, -3])('keeps the base with a quitAt %d days ago', async daysAgo => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40 }), {
      ...edit,
      quitAt: getTimestampDaysAgo(daysAgo),
    });

    expect(getBaseDayCount(records, NOW)).toBe(40);
  });

  test.each([3, 0, -3])('keeps the total savings with a quitAt %d days ago', async daysAgo => {
    const records = await applyEdits(buildRecords({ quitDaysAgo: 40, slipDaysAgo: [1] }), {
      ...edit,
      quitAt: getTimestampDaysAgo(daysAgo),
    });

    expect(calculateLifetimeTotals(records, NOW).savings).toEqual([
      { amount: 199.5, currency: 'USD' },
    ]);
  });
});

test('pinProtocols moves IDs ahead of the other pinned IDs', async () => {
  const profile = buildProfile({ pinnedProtocolIds: ['morning', 'weekend', 'driving'] });
  const { actions, getRecords } = await createTestStore({ records: { profile } });

  await actions.pinProtocols(['morning', 'driving']);

  expect(getRecords().profile.pinnedProtocolIds).toEqual(['morning', 'driving', 'weekend']);
});
