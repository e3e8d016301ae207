import { buildGameScore } from '../../../../test/factories/gameScores';
import { buildCraving, buildWin } from '../../../../test/factories/logEntries';
import { buildMissionCompletion } from '../../../../test/factories/missions';
import { buildProfile } from '../../../../test/factories/profiles';
import { buildQuitAttempt } from '../../../../test/factories/quitAttempts';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { buildTaperRecords } from '../../../../test/factories/taper';
import { getPastTimestamp, getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { createRange } from '../../utils/arrays';
import { DEFAULT_RECORDS } from '../records/recordTypes';
import { findNextBadge, listBadges, reconcileBadges } from './badges';

function buildReconciledRecords({ daysOff = 200, ...overrides } = {}) {
  const profile = buildProfile({ quitAt: getTimestampDaysAgo(daysOff) });
  return reconcileBadges({ ...DEFAULT_RECORDS, profile, ...overrides }, NOW);
}

function getBadge(id, overrides) {
  return listBadges(buildReconciledRecords(overrides), NOW).find(badge => badge.id === id);
}

describe('reconcileBadges', () => {
  test('unlocks nothing before quitAt', () => {
    expect(buildReconciledRecords({ daysOff: -1 }).badgeUnlocks).toEqual([]);
  });

  test('unlocks one unseen badge at quitAt', () => {
    expect(buildReconciledRecords({ daysOff: 0 }).badgeUnlocks).toEqual([
      { badgeId: 'quitDateReached:1', unlockedAt: NOW, isSeen: false },
    ]);
  });

  test('limits unlockedAt to now for an entry with a later timestamp', () => {
    const logEntries = [buildWin({ at: getTimestampDaysAgo(-1) })];

    expect(getBadge('wins:1', { logEntries }).unlockedAt).toBe(NOW);
  });

  test('returns records itself when nothing unlocks', () => {
    const records = buildReconciledRecords();

    expect(reconcileBadges(records, NOW)).toBe(records);
  });

  test('keeps all unlocks after a new quit date', () => {
    const { badgeUnlocks } = buildReconciledRecords();

    expect(buildReconciledRecords({ daysOff: -3, badgeUnlocks }).badgeUnlocks).toBe(badgeUnlocks);
  });

  test('does not scan an unchanged log again', () => {
    const getKind = jest.fn(() => 'win');
    const entry = Object.defineProperty(buildWin(), 'kind', { get: getKind });
    const records = buildReconciledRecords({ logEntries: [entry] });
    getKind.mockClear();

    reconcileBadges(records, NOW + 1);

    expect(getKind).not.toHaveBeenCalled();
  });
});

describe('unlock timestamps', () => {
  test.each([
    ['quitDateReached:1', '2026-06-22T20:00:00Z'],
    ['daysOff:7', '2026-06-29T20:00:00Z'],
    ['daysOff:180', '2026-12-19T20:00:00Z'],
    ['yearlyCostPercent:10', '2026-07-29T08:00:00Z'],
  ])('%s is dated %s for a user who quit 200 days before installing', (id, expectedTime) => {
    expect(getBadge(id).unlockedAt).toBe(Date.parse(expectedTime));
  });

  test('a count is dated by the record that reached the threshold', () => {
    const logEntries = [9, 8, 5, 2].map(daysAgo => buildWin({ at: getTimestampDaysAgo(daysAgo) }));

    expect(getBadge('wins:3', { logEntries }).unlockedAt).toBe(getTimestampDaysAgo(5));
  });

  test('savings continue from an earlier attempt', () => {
    const quitAttempts = [
      buildQuitAttempt({ quitAt: getTimestampDaysAgo(100), endedAt: getTimestampDaysAgo(70) }),
    ];

    const badge = getBadge('yearlyCostPercent:10', { daysOff: 10, quitAttempts });

    expect(badge.unlockedAt).toBe(getTimestampDaysAgo(3.5));
  });
});

describe('metrics', () => {
  test('savings badges do not depend on currency or price', () => {
    const profile = buildProfile({
      quitAt: getTimestampDaysAgo(200),
      currency: 'JPY',
      prices: [{ effectiveAt: 0, packagePrice: 600, packageSize: 20 }],
    });

    expect(buildReconciledRecords({ profile }).badgeUnlocks).toEqual(
      buildReconciledRecords().badgeUnlocks,
    );
  });

  test.each([
    ['passed', 1],
    ['slipped', 1],
    ['abandoned', 0],
  ])('an SOS session with the outcome %s counts as %i', (outcome, expectedValue) => {
    const sosSessions = [buildSosSession({ outcome })];

    expect(getBadge('sosSessions:3', { sosSessions }).value).toBe(expectedValue);
  });

  test.each([
    ['21:59', false],
    ['22:00', true],
    ['04:59', true],
    ['05:00', false],
  ])('an SOS session at %s earns the night badge: %s', (time, isExpected) => {
    const sosSessions = [buildSosSession({ startedAt: getPastTimestamp(1, time) })];

    expect(getBadge('nightSosSessions:1', { sosSessions }).isEarned).toBe(isExpected);
  });

  test.each([
    ['04:59', false],
    ['05:00', true],
    ['08:59', true],
    ['09:00', false],
  ])('an SOS session at %s earns the morning badge: %s', (time, isExpected) => {
    const sosSessions = [buildSosSession({ startedAt: getPastTimestamp(1, time) })];

    expect(getBadge('morningSosSessions:1', { sosSessions }).isEarned).toBe(isExpected);
  });

  test('a taper day over its limit counts', () => {
    const records = buildTaperRecords({ elapsedDays: 2, doses: [10, 25] });

    expect(getBadge('taperDays:3', records).value).toBe(2);
  });

  test('entries on one local date count as one logged day', () => {
    const logEntries = ['00:10', '23:50'].map(time => buildWin({ at: getPastTimestamp(1, time) }));

    expect(getBadge('loggedDays:3', { logEntries }).value).toBe(1);
  });

  test('a repeated trigger counts once', () => {
    const logEntries = [['coffee', 'stress'], ['coffee']].map(triggerIds =>
      buildCraving({ triggerIds }),
    );

    expect(getBadge('triggers:3', { logEntries }).value).toBe(2);
  });

  test('a replayed level counts once', () => {
    const gameScores = [1, 1, 2].map(level => buildGameScore({ level }));

    expect(getBadge('clearedLevels:5', { gameScores }).value).toBe(2);
  });

  test('a Tracing run without a star clears no course', () => {
    const gameScores = [buildGameScore({ game: 'tracing', starCount: 0 })];

    expect(getBadge('clearedCourses:1', { gameScores }).isEarned).toBe(false);
  });

  test('a mission repeated in a later attempt counts once toward its chapter', () => {
    const missionCompletions = createRange(2).map(attemptIndex =>
      buildMissionCompletion({ day: 1, attemptIndex }),
    );

    expect(getBadge('chapter-1:30', { missionCompletions }).value).toBe(1);
  });
});

describe('listBadges', () => {
  test('omits the taper family without a taper plan', () => {
    expect(getBadge('taperPlans:1')).toBeUndefined();
  });
});

describe('findNextBadge', () => {
  test.each([
    [-5, 'Touchdown'],
    [0, 'Around the clock'],
    [12, 'Two weeks in'],
    [200, 'Pay raise'],
  ])('on day %i returns %s', (daysOff, expectedName) => {
    const badges = listBadges(buildReconciledRecords({ daysOff }), NOW);

    expect(findNextBadge(badges).name).toBe(expectedName);
  });
});
