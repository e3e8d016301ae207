import { buildSlip } from '../../../../test/factories/logEntries';
import { buildQuitRecords, SNUS_EDIT } from '../../../../test/factories/profileEdits';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { applyProfileEdits } from '../../../../test/support/applyProfileEdits';
import { createTestStore } from '../../../../test/support/createTestStore';
import { isDayZeroPromptDue } from '../../../shared/domain/dayZero';
import { calculateSavings } from '../../../shared/domain/savings';
import { getStartOfDate } from '../../../shared/utils/calendar';

const PRICE_EDIT = {
  kind: 'price',
  currency: 'USD',
  price: { packagePrice: 12, packageSize: 20 },
  scope: 'today',
};
const TAPER = { endDate: '2027-01-28', stepDays: 2 };

describe('price edit', () => {
  test('saves 80.00 over 10 days at 0.50 and 5 days at 0.60', async () => {
    const profile = buildProfile({ quitAt: getStartOfDate('2026-12-29') });

    const records = await applyProfileEdits({ profile }, PRICE_EDIT);

    expect(calculateSavings(records, getStartOfDate('2027-01-13'))).toBeCloseTo(80);
  });

  test('replaces a price set on the same date', async () => {
    const secondEdit = { ...PRICE_EDIT, price: { packagePrice: 13, packageSize: 20 } };

    const { profile } = await applyProfileEdits(
      buildQuitRecords({ quitDaysAgo: 10 }),
      PRICE_EDIT,
      secondEdit,
    );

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

      const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 15, prices }), edit);

      expect(calculateSavings(records, NOW)).toBeCloseTo(expectedSavings);
    },
  );

  test.each([{ scope: 'latest' }, { scope: 'all' }, { currency: 'EUR' }])(
    'applies from the start with %j',
    async fields => {
      const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 10 }), {
        ...PRICE_EDIT,
        ...fields,
      });

      expect(calculateSavings(records, NOW)).toBeCloseTo(60);
    },
  );
});

describe('usage edit', () => {
  test('still subtracts a slip of pouches after a change to snus', async () => {
    const { profile } = buildQuitRecords({ quitDaysAgo: 10, nicotineType: 'pouch' });
    const logEntries = [buildSlip({ amount: 4, unit: 'pouch' })];

    const records = await applyProfileEdits({ profile, logEntries }, SNUS_EDIT);

    expect(calculateSavings(records, NOW)).toBe(19);
  });

  test('abandons the taper for another unit', async () => {
    const records = await applyProfileEdits(buildTaperRecords(), SNUS_EDIT);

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

    const { taperPlans } = await applyProfileEdits(buildTaperRecords(), edit);

    expect(taperPlans).toMatchObject([{ status: 'active' }]);
  });
});

describe('quit date edit', () => {
  test('recalculates maxCleanDays without the slips before the new date', async () => {
    const records = buildQuitRecords({ quitDaysAgo: 40, slipDaysAgo: [20.5, 2.5] });

    const { profile } = await applyProfileEdits(records, {
      kind: 'quitDate',
      quitAt: getTimestampDaysAgo(5),
    });

    expect(profile.maxCleanDays).toBe(4);
  });

  test('keeps the days credited before backdated slips', async () => {
    const records = buildQuitRecords({ quitDaysAgo: 10.5, slipDaysAgo: [7, 3], maxCleanDays: 10 });

    const { profile } = await applyProfileEdits(records, {
      kind: 'quitDate',
      quitAt: getTimestampDaysAgo(10.4),
    });

    expect(profile.maxCleanDays).toBe(10);
  });

  test('closes no attempt', async () => {
    const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40 }), {
      kind: 'quitDate',
      quitAt: NOW,
    });

    expect(records.quitAttempts).toEqual([]);
  });

  test('abandons an active taper', async () => {
    const { taperPlans } = await applyProfileEdits(buildTaperRecords(), {
      kind: 'quitDate',
      quitAt: NOW,
    });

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

      const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo }), edit);

      expect(isDayZeroPromptDue(records, NOW)).toBe(expected);
    },
  );

  test("drops today's dose when a taper starts in another unit", async () => {
    const vapeEdit = { ...SNUS_EDIT, nicotineType: 'vape', unit: 'puff', puffsPerUnit: 1 };
    const records = buildTaperRecords({ elapsedDays: 1, doses: [9, 4] });

    const { taperDays } = await applyProfileEdits(records, vapeEdit, {
      kind: 'quitDate',
      taper: TAPER,
    });

    expect(taperDays.map(day => day.date)).toEqual(['2027-01-07']);
  });
});

test('pinProtocols moves IDs before the other pinned IDs', async () => {
  const profile = buildProfile({ pinnedProtocolIds: ['morning', 'weekend', 'driving'] });
  const { actions, getRecords } = await createTestStore({ records: { profile } });

  await actions.pinProtocols(['morning', 'driving']);

  expect(getRecords().profile.pinnedProtocolIds).toEqual(['morning', 'driving', 'weekend']);
});
