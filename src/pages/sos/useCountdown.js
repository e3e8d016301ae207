import { formatCountdown } from '../../shared/format/durations';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { TICK_INTERVAL_MS } from './tickInterval';

/** Returns the time until `endsAt` as "2:41". It re-renders each second, so use it in a leaf. */
export function useCountdown(endsAt) {
  return useClockValue(now => formatCountdown(endsAt - now), TICK_INTERVAL_MS);
}
