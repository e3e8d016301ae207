import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { isBaseFromEarlierAttempt } from '../../shared/domain/baseModules';
import { formatDuration } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/utils/calendar';
import { DurationSuffix, HeroHeading } from './HeroHeading';
import { useIsHeadingNarrow } from './useIsHeadingNarrow';

function ElapsedTime() {
  const elapsedMs = useProgressValue(({ profile }, now) => (now - profile.quitAt) % MS_PER_DAY);
  const precisionMs =
    useIsHeadingNarrow() && elapsedMs >= MS_PER_HOUR ? MS_PER_HOUR : MS_PER_MINUTE;
  const displayedMs = elapsedMs - (elapsedMs % precisionMs);
  return displayedMs > 0 && <DurationSuffix text={`+ ${formatDuration(displayedMs)}`} />;
}

export function ProgressHeading({ progress: { daysOff, cleanDays, streakDays } }) {
  const { formatCount, formatDayNumber, formatNumber } = useFormatters();
  const baseText = useProgressValue(isBaseFromEarlierAttempt)
    ? 'Your base is still standing.'
    : 'Every clean day rebuilds your base.';
  const countersText = `${formatCount(cleanDays, 'clean day')} · ${formatNumber(streakDays)}-day streak`;

  return (
    <HeroHeading
      overline="Days off nicotine"
      title={formatDayNumber(daysOff)}
      titleSuffix={<ElapsedTime />}
      description={daysOff === 0 ? baseText : countersText}
    />
  );
}
