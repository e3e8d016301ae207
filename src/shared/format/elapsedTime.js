import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../domain/calendar';
import { formatDuration } from './durations';

/** Formats the largest whole unit of `elapsedMs`: "just now", "4 min ago", "1 h ago", "3 d ago". */
export function formatElapsedTime(elapsedMs) {
  const largestUnitMs = [MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE].find(
    unitMs => elapsedMs >= unitMs,
  );
  if (largestUnitMs === undefined) {
    return 'just now';
  }
  return `${formatDuration(elapsedMs - (elapsedMs % largestUnitMs))} ago`;
}
