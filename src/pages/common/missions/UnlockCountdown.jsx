import { useProgressValue } from '../../../services/store/hooks/progressHooks';
import { getMissionUnlockTimestamp } from '../../../shared/domain/missions/missionSchedule';
import { formatRemainingTime } from '../../../shared/format/durations';
import { useFormatters } from '../../../shared/hooks/useFormatters';

/** The time until the mission of `day` unlocks. It renders a string, so its parent must be a Text. */
export function UnlockCountdown({ prefix, day }) {
  const formatters = useFormatters();
  const remainingText = useProgressValue((records, now) =>
    formatRemainingTime(getMissionUnlockTimestamp(records, day) - now, formatters),
  );
  return `${prefix} ${remainingText}`;
}
