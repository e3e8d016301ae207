import { buildSlip } from '../../../../test/factories/logEntries';
import { buildQuitRecords, SNUS_EDIT } from '../../../../test/factories/profileEdits';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { applyProfileEdits } from '../../../../test/support/applyProfileEdits';
import { getBaseDayCount } from '../../../shared/domain/baseModules';
import { calculateLifetimeTotals } from '../../../shared/domain/profile/quitAttempts';
import { getStartOfDate } from '../../../shared/utils/calendar';

const NEW_ATTEMPT_EDIT = {
  kind: 'newAttempt',
  relapseDate: '2027-01-08',
  quitAt: NOW,
  nicotineType: 'cigarette',
  unit: 'cigarette',
  baselineDaily: 10,
  puffsPerUnit: null,
};

test('stores the results of the closed attempt', async () => {
  const records = buildQuitRecords({ quitDaysAgo: 40, slipDaysAgo: [2.5, 1.5] });

  const { quitAttempts } = await applyProfileEdits(records, NEW_ATTEMPT_EDIT);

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
  const records = buildQuitRecords({ quitDaysAgo: 100, slipDaysAgo: [70, 69] });

  const { quitAttempts } = await applyProfileEdits(records, {
    ...NEW_ATTEMPT_EDIT,
    relapseDate: '2026-10-30',
  });

  expect(quitAttempts).toMatchObject([
    { endedAt: getTimestampDaysAgo(70), bestStreakDays: 30, savings: 150 },
  ]);
});

test('ends the attempt with a relapseDate that has no slip', async () => {
  const records = buildQuitRecords({ quitDaysAgo: 40 });

  const { quitAttempts } = await applyProfileEdits(records, {
    ...NEW_ATTEMPT_EDIT,
    relapseDate: '2026-12-09',
  });

  expect(quitAttempts).toMatchObject([
    { endedAt: getStartOfDate('2026-12-10') - 1, bestStreakDays: 10 },
  ]);
});

test('keeps the base that was built after relapseDate', async () => {
  const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40 }), {
    ...NEW_ATTEMPT_EDIT,
    relapseDate: '2026-12-09',
  });

  expect(getBaseDayCount(records, NOW)).toBe(40);
});

test('measures the closed attempt with the previous product', async () => {
  const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40 }), {
    ...NEW_ATTEMPT_EDIT,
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

  const records = await applyProfileEdits(
    { ...taperRecords, logEntries },
    { ...NEW_ATTEMPT_EDIT, nicotineType: 'pouch', unit: 'pouch' },
  );

  expect(calculateLifetimeTotals(records, NOW).savings).toEqual([{ amount: 1.5, currency: 'USD' }]);
});

test('resets maxCleanDays and the milestones', async () => {
  const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40 }), NEW_ATTEMPT_EDIT);

  expect(records).toMatchObject({ profile: { maxCleanDays: 0 }, milestoneUnlocks: [] });
});

test.each([3, 0, -3])('keeps the base with a quitAt %d days ago', async daysAgo => {
  const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40 }), {
    ...NEW_ATTEMPT_EDIT,
    quitAt: getTimestampDaysAgo(daysAgo),
  });

  expect(getBaseDayCount(records, NOW)).toBe(40);
});

test.each([3, 0, -3])('keeps the total savings with a quitAt %d days ago', async daysAgo => {
  const records = await applyProfileEdits(buildQuitRecords({ quitDaysAgo: 40, slipDaysAgo: [1] }), {
    ...NEW_ATTEMPT_EDIT,
    quitAt: getTimestampDaysAgo(daysAgo),
  });

  expect(calculateLifetimeTotals(records, NOW).savings).toEqual([
    { amount: 199.5, currency: 'USD' },
  ]);
});
