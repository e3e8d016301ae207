import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { isBaseFromEarlierAttempt } from '../../shared/domain/baseModules';
import { formatDuration } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../shared/utils/calendar';
import { DurationSuffix, HeroHeading } from './HeroHeading';

function ElapsedTime() {
  const elapsedMs = useProgressValue(({ profile }, now) => (now - profile.quitAt) % MS_PER_DAY);
  return elapsedMs >= MS_PER_MINUTE && <DurationSuffix text={`+ ${formatDuration(elapsedMs)}`} />;
}

export function ProgressHeading({ progress: { daysOff, cleanDays, streakDays } }) {
  const { formatCount, formatDayNumber, formatNumber } = useFormatters();
  const baseText = useProgressValue(isBaseFromEarlierAttempt)
    ? 'Your base is still standing.'
    : 'Clean days rebuild your base.';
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
