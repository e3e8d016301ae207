import { useProgressValue } from '../../services/store/progressHooks';
import { MS_PER_DAY } from '../../shared/domain/calendar';
import { formatDuration } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { DurationSuffix, HeroHeading } from './HeroHeading';

function ElapsedTime() {
  const elapsedMs = useProgressValue(({ profile }, now) => (now - profile.quitAt) % MS_PER_DAY);
  return <DurationSuffix text={`+ ${formatDuration(elapsedMs)}`} />;
}

export function ProgressHeading({ progress: { daysOff, cleanDays, streakDays } }) {
  const { formatCount, formatDayNumber, formatNumber } = useFormatters();
  const countersText = `${formatCount(cleanDays, 'clean day')} · ${formatNumber(streakDays)}-day streak`;

  return (
    <HeroHeading
      overline="Days off nicotine"
      title={formatDayNumber(daysOff)}
      titleSuffix={<ElapsedTime />}
      description={daysOff === 0 ? 'Every clean day rebuilds your base.' : countersText}
    />
  );
}
