import { formatRemainingTime } from '../../shared/format/durations';

/** Returns the text that tells the user why a Beacon write failed and what to do next. */
export function describeFailure({ reason, message, retryAfterMs }, formatters) {
  switch (reason) {
    case 'refused':
      return message;
    case 'rateLimited':
      return retryAfterMs === null
        ? 'That’s the limit for now. Wait a little, then try again.'
        : `That’s the limit for now. Try again in ${formatRemainingTime(retryAfterMs, formatters)}.`;
    case 'banned':
      return 'This phone can no longer take part in Beacon. You can still read signals.';
    case 'notFound':
      return 'That signal is no longer on Beacon.';
    default:
      return 'Couldn’t reach Beacon. Check your connection and try again.';
  }
}
