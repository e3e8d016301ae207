import { selectProfile } from '../../services/store/profileSlice';
import { useProgress, useSavings } from '../../services/store/progressHooks';
import { useAppStore } from '../../services/store/StoreContext';
import { PageHeading } from '../../shared/components/PageHeading';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { useFormatters } from '../../shared/hooks/useFormatters';

const DESCRIPTION = 'A slip is information. Let’s use it.';

/** States what a slip leaves intact. The counters are omitted while they are still 0. */
export function RetainedProgress() {
  const { hasQuit, daysOff, cleanDays } = useProgress();
  const savings = useSavings();
  const { currency } = useAppStore(selectProfile);
  const { formatDayNumber, formatMoney, formatNumber } = useFormatters();

  if (!hasQuit) {
    return (
      <PageHeading title={'Day 0 is still ahead.\nNothing is lost.'} description={DESCRIPTION} />
    );
  }
  if (daysOff === 0) {
    return <PageHeading title={'Still on Day 0.\nYour quit goes on.'} description={DESCRIPTION} />;
  }
  return (
    <>
      <PageHeading
        title={`Still on ${formatDayNumber(daysOff)}.\nYour base is intact.`}
        description={DESCRIPTION}
      />
      <StatGroup>
        <Stat value={formatNumber(daysOff)} label={daysOff === 1 ? 'day off' : 'days off'} />
        <Stat
          value={formatNumber(cleanDays)}
          label={cleanDays === 1 ? 'clean day' : 'clean days'}
          color="primary"
        />
        <Stat value={formatMoney(savings, currency)} label="saved" color="amber" />
      </StatGroup>
    </>
  );
}
