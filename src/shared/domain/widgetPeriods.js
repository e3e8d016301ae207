import { MS_PER_DAY, toEpochDay, toLocalDate } from '../utils/calendar';
import { getMilestoneFraction, getNextMilestone } from './milestones';
import { calculateQuitProgress } from './progress';
import { getTaperDay } from './taperDays';

const MIN_ROUNDED_DAYS = 2;

function getNextMidnight(now) {
  return new Date(now).setHours(24, 0, 0, 0);
}

/**
 * Returns 0 if `timestamp` is today and 1 if it is tomorrow. For a later date it returns the rounded
 * duration, as `formatRemainingTime` does, so that the widget and the app agree.
 */
function countRemainingDays(timestamp, now) {
  const dateCount = toEpochDay(timestamp) - toEpochDay(now);
  if (dateCount < MIN_ROUNDED_DAYS) {
    return dateCount;
  }
  return Math.max(MIN_ROUNDED_DAYS, Math.round((timestamp - now) / MS_PER_DAY));
}

/** Returns the countdown to `milestone`, which is valid until `changesAt` or midnight. */
function getCountdown(milestone, progressDays, now) {
  const { at } = milestone;
  const remainingDays = countRemainingDays(at, now);
  // Exactly half a day rounds up, so the count decreases 1 ms later.
  const decreasesAt = at - (remainingDays - 0.5) * MS_PER_DAY + 1;
  return {
    remainingDays,
    fraction: getMilestoneFraction(milestone, { remainingMs: at - now, progressDays }),
    changesAt: remainingDays > MIN_ROUNDED_DAYS ? decreasesAt : at,
  };
}

function createPeriod(records, startsAt, milestone) {
  const { quitAt } = records.profile;
  const { hasQuit, dayNumber, progressDays } = calculateQuitProgress(records, startsAt);
  const countdown =
    hasQuit && milestone !== null ? getCountdown(milestone, progressDays, startsAt) : null;
  const nextRollover = hasQuit ? quitAt + (dayNumber + 1) * MS_PER_DAY : quitAt;

  return {
    startsAt,
    endsAt: Math.min(getNextMidnight(startsAt), nextRollover, countdown?.changesAt ?? Infinity),
    quitAt,
    hasQuit,
    dayNumber,
    milestone,
    countdown,
    taperDay: hasQuit ? null : getTaperDay(records, toLocalDate(startsAt)),
  };
}

/**
 * Returns the consecutive periods from `startTimestamp` through `endTimestamp`, in each of which a
 * widget's text is constant. `countdown` is null before `quitAt` and after the last milestone.
 */
export function listWidgetPeriods(records, startTimestamp, endTimestamp) {
  const periods = [];
  let startsAt = startTimestamp;
  let milestone = getNextMilestone(records, startsAt);
  while (startsAt <= endTimestamp) {
    // Searching the milestones for every period would take most of the time.
    if (milestone !== null && milestone.at <= startsAt) {
      milestone = getNextMilestone(records, startsAt);
    }
    const period = createPeriod(records, startsAt, milestone);
    periods.push(period);
    startsAt = period.endsAt;
  }
  return periods;
}
