import {
  FORECAST_WARNING_TEXTS,
  getMilestoneText,
  TAPER_END_TEXT,
  TAPER_STEP_TEXT,
} from '../../content/reminderTexts';
import {
  addDays,
  convertDateToEpochDay,
  MS_PER_MINUTE,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '../../utils/calendar';
import { forecastCravings } from '../insights/forecast';
import { LINK_URLS } from '../links';
import { listMilestones } from '../milestones';
import { getActiveTaperPlan, listUpcomingSteps } from '../taper';
import { listCheckIns } from './checkIns';

export const WARNING_LEAD_MINUTES = 15;

const MAX_MILESTONE_COUNT = 10;
const MAX_TAPER_STEP_COUNT = 2;
const TAPER_END_TIME = '18:00';
const MIN_WARNING_START_HOUR = 7;
const QUIET_HOURS = { startTime: '22:00', endTime: '08:00' };

function compareByTimestamp(first, second) {
  return first.at - second.at;
}

function deferPastQuietHours(timestamp) {
  const date = toLocalDate(timestamp);
  const time = toLocalTime(timestamp);
  if (time >= QUIET_HOURS.startTime) {
    return toTimestamp(addDays(date, 1), QUIET_HOURS.endTime);
  }
  return time < QUIET_HOURS.endTime ? toTimestamp(date, QUIET_HOURS.endTime) : timestamp;
}

/** Of several milestones that are deferred to one timestamp, only the last has a notification. */
function listMilestoneNotifications(records, now) {
  return listMilestones(records, now)
    .map(milestone => ({
      id: `milestone-${milestone.id}`,
      at: deferPastQuietHours(milestone.at),
      url: LINK_URLS.milestones,
      ...getMilestoneText(milestone),
    }))
    .sort(compareByTimestamp)
    .filter(({ at }, index, notifications) => at > now && at !== notifications[index + 1]?.at)
    .slice(0, MAX_MILESTONE_COUNT);
}

/** Returns one notification on the morning of each next step and one on the evening before Day 0. */
function listTaperNotifications(records, now) {
  const plan = getActiveTaperPlan(records);
  if (plan === null) {
    return [];
  }
  // Counting from yesterday includes today's step, whose notification may still be pending.
  const stepNotifications = listUpcomingSteps(plan, addDays(toLocalDate(now), -1))
    .filter(({ limit }) => limit > 0)
    .map(({ date }) => ({
      id: `step-${date}`,
      at: toTimestamp(date, QUIET_HOURS.endTime),
      url: LINK_URLS.home,
      ...TAPER_STEP_TEXT,
    }))
    .filter(({ at }) => at > now)
    .slice(0, MAX_TAPER_STEP_COUNT);
  const endNotification = {
    id: `plan-end-${plan.endDate}`,
    at: toTimestamp(addDays(plan.endDate, -1), TAPER_END_TIME),
    url: LINK_URLS.home,
    ...TAPER_END_TEXT,
  };
  return [...stepNotifications, endNotification];
}

function listForecastWarnings(records, date) {
  const epochDay = convertDateToEpochDay(date);
  const { periods } = forecastCravings(records, date);
  return periods
    .filter(({ startHour }) => startHour >= MIN_WARNING_START_HOUR)
    .map(({ startHour }, periodIndex) => ({
      id: `forecast-${date}-${startHour}`,
      at: toTimestamp(date, `${startHour}:00`) - WARNING_LEAD_MINUTES * MS_PER_MINUTE,
      url: LINK_URLS.plans,
      ...FORECAST_WARNING_TEXTS[(epochDay + periodIndex) % FORECAST_WARNING_TEXTS.length],
    }));
}

/**
 * Returns the notifications after `now` as `{ id, at, url, title, body }`, soonest first. At most 44
 * check-ins, 10 milestones, 3 taper notifications and 6 forecast warnings stay under iOS's limit of
 * 64 pending requests.
 */
export function listNotifications(records, now) {
  if (records.profile === null) {
    return [];
  }
  const { times, areMilestonesEnabled, areForecastWarningsEnabled } = records.reminderSettings;
  const today = toLocalDate(now);
  const forecastDates = areForecastWarningsEnabled ? [today, addDays(today, 1)] : [];

  return [
    ...listCheckIns(times, today),
    ...(areMilestonesEnabled ? listMilestoneNotifications(records, now) : []),
    ...(areMilestonesEnabled ? listTaperNotifications(records, now) : []),
    ...forecastDates.flatMap(date => listForecastWarnings(records, date)),
  ]
    .filter(({ at }) => at > now)
    .sort(compareByTimestamp);
}
