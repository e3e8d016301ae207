import { METHOD_NAMES } from '../../../shared/content/methodNames';
import { toLocalDate } from '../../../shared/utils/calendar';

/** The displayed keys of a `previewProfileEdit` summary, in display order. */
const EFFECT_FIELDS = [
  { key: 'isTapering', label: 'Method', format: 'method' },
  { key: 'quitAt', label: 'Quit date', format: 'timestamp' },
  { key: 'dayNumber', label: 'Today', format: 'dayNumber' },
  { key: 'cleanDays', label: 'Clean days', format: 'number' },
  { key: 'streakDays', label: 'Streak', format: 'dayCount' },
  { key: 'bestStreakDays', label: 'Best streak', format: 'dayCount' },
  { key: 'slipCount', label: 'Slips counted', format: 'number' },
  { key: 'baseLevelCount', label: 'Base levels', format: 'number' },
  { key: 'savings', label: 'Saved since Day 0', format: 'money' },
  { key: 'taperSavings', label: 'Saved by tapering', format: 'money' },
  { key: 'yearlySavings', label: 'Savings a year', format: 'wholeMoney' },
];

/**
 * Returns `{ key, label, beforeText, afterText }` for each value that visibly differs in the result of
 * `previewProfileEdit`. `formatters` is the result of useFormatters.
 */
export function listEditEffects({ before, after }, formatters) {
  const isSameQuitDate = toLocalDate(before.quitAt) === toLocalDate(after.quitAt);
  const valueFormatters = {
    method: isTapering => (isTapering ? METHOD_NAMES.taper : METHOD_NAMES.cold),
    timestamp: at =>
      isSameQuitDate ? formatters.formatTimeAt(at) : formatters.formatDateAt(at, 'medium'),
    dayNumber: formatters.formatDayNumber,
    number: value => formatters.formatNumber(value),
    dayCount: value => formatters.formatCount(value, 'day'),
    money: formatters.formatMoney,
    wholeMoney: formatters.formatWholeMoney,
  };

  // An amount of 0 is the same in every currency.
  return EFFECT_FIELDS.filter(({ key }) => before[key] !== 0 || after[key] !== 0)
    .map(({ key, label, format }) => ({
      key,
      label,
      beforeText: valueFormatters[format](before[key], before.currency),
      afterText: valueFormatters[format](after[key], after.currency),
    }))
    .filter(({ beforeText, afterText }) => beforeText !== afterText);
}
