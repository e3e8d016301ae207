import { MS_PER_DAY, MS_PER_MINUTE } from '../domain/calendar';
import { formatDuration } from './durations';

/** "5 min", "1 d 4 h", or whole days from 2 days. Minutes round up, so it never reads "0 min". */
export function formatRemainingTime(remainingMs, { formatCount }) {
  if (remainingMs >= 2 * MS_PER_DAY) {
    return formatCount(Math.round(remainingMs / MS_PER_DAY), 'day');
  }
  return formatDuration(Math.ceil(remainingMs / MS_PER_MINUTE) * MS_PER_MINUTE);
}
