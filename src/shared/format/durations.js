import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../utils/calendar';

/** Formats the two largest units of `durationMs`, rounded down: "5 min", "2 h 40 min", "3 d 4 h". */
export function formatDuration(durationMs) {
  const totalMs = Math.max(0, durationMs);
  const days = Math.floor(totalMs / MS_PER_DAY);
  const hours = Math.floor((totalMs % MS_PER_DAY) / MS_PER_HOUR);
  const minutes = Math.floor((totalMs % MS_PER_HOUR) / MS_PER_MINUTE);
  if (days > 0) {
    return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return `${minutes} min`;
}

/** Formats `remainingMs` as "2:41", rounded up so that "0:00" means finished. */
export function formatCountdown(remainingMs) {
  const seconds = Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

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

/** "5 min", "1 d 4 h", or whole days from 2 days. Minutes round up, so it never reads "0 min". */
export function formatRemainingTime(remainingMs, { formatCount }) {
  const roundedMs = Math.ceil(remainingMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  if (roundedMs >= 2 * MS_PER_DAY) {
    return formatCount(Math.round(roundedMs / MS_PER_DAY), 'day');
  }
  return formatDuration(roundedMs);
}
