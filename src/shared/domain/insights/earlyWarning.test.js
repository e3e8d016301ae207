import {
  buildDailyCravings,
  buildInsightRecords,
  buildPastCraving,
} from '../../../../test/factories/insights';
import { buildProfile } from '../../../../test/factories/profiles';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { toEpochHour } from '../../utils/calendar';
import { findEarlyWarning } from './earlyWarning';

const STRESS_CRAVINGS = buildDailyCravings(4, '09:00', { triggerIds: ['stress'] });

function findWarning(logEntries) {
  return findEarlyWarning(buildInsightRecords({ logEntries }), toEpochHour(NOW));
}

function buildStrongCravings(dayOffsets) {
  return dayOffsets.map(daysAgo => buildPastCraving(daysAgo, '12:00', { intensity: 7 }));
}

describe('a dominant trigger', () => {
  test('is reported with its counts', () => {
    expect(findWarning([...STRESS_CRAVINGS, buildPastCraving(1, '12:00')])).toMatchObject({
      type: 'dominantTrigger',
      count: 4,
      totalCount: 5,
    });
  });

  test('requires 4 events', () => {
    expect(findWarning(STRESS_CRAVINGS.slice(1))).toBeNull();
  });

  test('requires twice the count of the second trigger', () => {
    expect(
      findWarning([
        ...STRESS_CRAVINGS,
        ...buildDailyCravings(3, '12:00', { triggerIds: ['coffee'] }),
      ]),
    ).toBeNull();
  });

  test('requires 40% of all events', () => {
    expect(
      findWarning([
        ...STRESS_CRAVINGS,
        ...buildDailyCravings(4, '12:00'),
        ...buildDailyCravings(3, '18:00'),
      ]),
    ).toBeNull();
  });
});

describe('a rise in strong cravings', () => {
  test('is reported with its counts', () => {
    expect(findWarning(buildStrongCravings([3, 2, 1, 0]))).toMatchObject({
      type: 'strongCravingRise',
      count: 3,
    });
  });

  test('requires twice the previous count', () => {
    expect(findWarning(buildStrongCravings([4, 3, 2, 1, 0]))).toBeNull();
  });

  test('is reported after tracked days without a craving', () => {
    expect(findWarning(buildStrongCravings([2, 1, 0]))).toMatchObject({ count: 3 });
  });

  test.each([
    ['without an older entry', [2, 1, 0]],
    ['despite an entry backdated to before the week', [40, 2, 1, 0]],
  ])('requires the previous window to be tracked %s', (description, dayOffsets) => {
    const records = buildInsightRecords({
      profile: buildProfile({ quitAt: getTimestampDaysAgo(4) }),
      logEntries: buildStrongCravings(dayOffsets),
    });

    expect(findEarlyWarning(records, toEpochHour(NOW))).toBeNull();
  });
});
