import {
  MIN_BACKTEST_EVENT_COUNT,
  MIN_FORECAST_DAY_COUNT,
} from '../../../shared/domain/insights/forecast';

export function describeUsualTrigger({ triggerId }, labelsById) {
  return triggerId === null ? 'No usual trigger yet' : `Usual trigger: ${labelsById[triggerId]}`;
}

/** Says what the `backtest` of an unsupported forecast lacks. */
export function describeMissingEvidence({ dayCount, eventCount }) {
  if (dayCount < MIN_FORECAST_DAY_COUNT) {
    return `${dayCount} of ${MIN_FORECAST_DAY_COUNT} days with a craving logged. Each day counts once it’s over.`;
  }
  return eventCount < MIN_BACKTEST_EVENT_COUNT
    ? 'It needs a few more cravings to test itself on. Log the mild ones too.'
    : 'Your cravings don’t keep regular hours so far. Keep logging them as they happen.';
}
