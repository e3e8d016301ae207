import { ConfirmSheet } from '../../shared/components/ConfirmSheet';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../../shared/utils/calendar';
import { NewBadgesNotice } from '../common/profileForm/NewBadgesNotice';

/** Rounds `dayCount` to whole months: "2 months", "1 year", "3 years and 1 month". */
function formatYearsAndMonths(dayCount, { formatCount }) {
  const monthCount = Math.round((dayCount / DAYS_PER_YEAR) * MONTHS_PER_YEAR);
  return [
    { count: Math.floor(monthCount / MONTHS_PER_YEAR), unitName: 'year' },
    { count: monthCount % MONTHS_PER_YEAR, unitName: 'month' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unitName }) => formatCount(count, unitName).replace(' ', '\u00A0'))
    .join(' and ');
}

/** `preview` is the result of `previewProfileCreation`. */
export function DistantQuitSheet({ preview, ...sheetProps }) {
  const { quitAt, daysOff, savings, currency, badgeCount } = preview;
  const formatters = useFormatters();

  return (
    <ConfirmSheet
      title={`Did you quit ${formatYearsAndMonths(daysOff, formatters)} ago?`}
      message={`That was ${formatters.formatDateAt(quitAt, 'full')}.`}
      confirmLabel="Yes, finish setup"
      cancelLabel="Change the date"
      {...sheetProps}
    >
      <StatGroup>
        <Stat value={formatters.formatNumber(daysOff)} label="days off" color="primary" />
        <Stat value={formatters.formatWholeMoney(savings, currency)} label="saved" color="amber" />
      </StatGroup>
      <NewBadgesNotice badgeCount={badgeCount} />
    </ConfirmSheet>
  );
}
