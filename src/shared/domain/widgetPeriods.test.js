import { buildProfile } from '../../../test/factories/profiles';
import { getPastTimestamp, NOW } from '../../../test/factories/time';
import { MS_PER_DAY, MS_PER_HOUR } from '../utils/calendar';
import { getNextMilestone } from './milestones';
import { DEFAULT_RECORDS } from './records/recordTypes';
import { listWidgetPeriods } from './widgetPeriods';

const RECORDS = {
  ...DEFAULT_RECORDS,
  profile: buildProfile({ quitAt: getPastTimestamp(20, '01:00') }),
};
const MILESTONE_AT = getNextMilestone(RECORDS, NOW).at;

test('remainingDays decreases 1 ms after 3.5 days remain', () => {
  const startsAt = MILESTONE_AT - 3.5 * MS_PER_DAY;

  const periods = listWidgetPeriods(RECORDS, startsAt, startsAt + 1);

  expect(periods.map(period => period.countdown.remainingDays)).toEqual([4, 3]);
});

test('remainingDays is 2 for a milestone in 26 hours on the date after tomorrow', () => {
  const startsAt = MILESTONE_AT - 26 * MS_PER_HOUR;

  const [period] = listWidgetPeriods(RECORDS, startsAt, startsAt);

  expect(period.countdown.remainingDays).toBe(2);
});
