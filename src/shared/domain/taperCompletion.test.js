import { buildQuitAttempt } from '../../../test/factories/quitAttempts';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { listBadges } from './badges/badges';
import { getProfileEditChanges } from './profile/profileEdits';
import { calculateAttemptTaperSavings } from './profile/quitAttempts';
import { reconcileState } from './reconcileState';
import { areRecordsConsistent } from './records/recordConsistency';
import { DEFAULT_RECORDS } from './records/recordTypes';
import { listCurrentPlans } from './taper';
import { getEarlyQuitChanges, getExtensionChanges } from './taperCompletion';
import { calculateRequiredSupply } from './taperCosts';
import { listTaperDays } from './taperDays';
import { listWidgetPeriods } from './widgetPeriods';

const TODAY = '2027-01-08';
const NEW_SCHEDULE = { endDate: '2027-01-15', stepDays: 2 };

/** Returns a 7-day taper from 10 pouches, whose first date saves 0.60. */
function buildRecords(elapsedDays) {
  return { ...DEFAULT_RECORDS, ...buildTaperRecords({ elapsedDays, durationDays: 7, doses: [8] }) };
}

function applyChanges(records, changes) {
  return reconcileState({ ...records, ...changes }, NOW);
}

function extendTaper(records, startDose) {
  const fields = { id: crypto.randomUUID(), ...NEW_SCHEDULE, startDose };
  return applyChanges(records, getExtensionChanges(records, fields, NOW));
}

function listLimits(records) {
  return listTaperDays(records).map(day => day.planned);
}

describe('a new plan from 12 pouches during a taper', () => {
  const NEW_LIMITS = [12, 12, 9, 9, 6, 6, 3, 0];

  test.each([
    { elapsedDays: 0, earlierLimits: [] },
    { elapsedDays: 6, earlierLimits: [10, 10, 8, 8, 5, 5] },
  ])('keeps the limits of $elapsedDays earlier days', ({ elapsedDays, earlierLimits }) => {
    const records = extendTaper(buildRecords(elapsedDays), 12);

    expect(listLimits(records)).toEqual([...earlierLimits, ...NEW_LIMITS]);
  });

  test('replaces another new plan of the same date', () => {
    const records = extendTaper(extendTaper(buildRecords(2), 20), 12);

    expect(listLimits(records)).toEqual([10, 10, ...NEW_LIMITS]);
  });

  test('keeps the savings', () => {
    expect(calculateAttemptTaperSavings(extendTaper(buildRecords(6), 12), NOW)).toBeCloseTo(0.6);
  });

  test('sets the required supply', () => {
    const records = extendTaper(buildRecords(6), 12);

    expect(calculateRequiredSupply(records, TODAY)).toEqual({ packageCount: 3, packageSize: 20 });
  });

  test('sets the limit of the widget', () => {
    const [period] = listWidgetPeriods(extendTaper(buildRecords(6), 12), NOW, NOW);

    expect(period.taperDay.planned).toBe(12);
  });

  test('does not earn the badge for a completed taper', () => {
    const badges = listBadges(extendTaper(buildRecords(6), 12), NOW);

    expect(badges.find(badge => badge.metric === 'completedTapers').isEarned).toBe(false);
  });

  test('leaves records that a backup accepts', () => {
    expect(areRecordsConsistent(extendTaper(buildRecords(6), 12))).toBe(true);
  });
});

describe('choosing a taper again after "Start Day 0 now"', () => {
  function restartTaper(taperRecords) {
    const records = applyChanges(taperRecords, getEarlyQuitChanges(taperRecords, NOW));
    const edit = { kind: 'quitDate', taper: NEW_SCHEDULE };
    const context = { now: NOW, generateId: () => crypto.randomUUID() };
    return applyChanges(records, getProfileEditChanges(records, edit, context));
  }

  test('keeps the savings', () => {
    expect(calculateAttemptTaperSavings(restartTaper(buildRecords(2)), NOW)).toBeCloseTo(0.6);
  });

  test('does not continue a plan that started today', () => {
    expect(listCurrentPlans(restartTaper(buildRecords(0)))).toHaveLength(1);
  });

  test('does not continue a plan of an earlier attempt', () => {
    const quitAttempts = [buildQuitAttempt({ endedAt: getTimestampDaysAgo(1) })];

    expect(listCurrentPlans(restartTaper({ ...buildRecords(2), quitAttempts }))).toHaveLength(1);
  });
});
