import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { formatRemainingTime } from '../../shared/format/durations';
import { useNow } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { DurationSuffix, HeroHeading } from './HeroHeading';

function RemainingTime({ quitAt }) {
  const now = useNow();
  const formatters = useFormatters();
  return <DurationSuffix text={`in ${formatRemainingTime(quitAt - now, formatters)}`} />;
}

/** The heading before `quitAt`. `dayNumber` is negative, or 0 when `quitAt` is later today. */
export function CountdownHeading({ dayNumber }) {
  const quitAt = useAppStore(state => selectProfile(state).quitAt);
  const { formatDateAt, formatDayNumber, formatTimeAt } = useFormatters();

  if (dayNumber === 0) {
    return (
      <HeroHeading
        overline="Final approach"
        title="Today"
        titleSuffix={<RemainingTime quitAt={quitAt} />}
        description={`Landfall at ${formatTimeAt(quitAt)}`}
      />
    );
  }
  return (
    <HeroHeading
      overline="On approach"
      title={formatDayNumber(dayNumber)}
      description={`Landfall on ${formatDateAt(quitAt, 'long')}`}
    />
  );
}
