import moment from 'moment';

import { ConfirmSheet } from '../../shared/components/ConfirmSheet';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { MONTHS_PER_YEAR, toLocalDate } from '../../shared/utils/calendar';
import { NewBadgesNotice } from '../common/profileForm/NewBadgesNotice';

/** "2 months", "1 year", "3 years and 1 month". */
function formatYearsAndMonths(monthCount, { formatCount }) {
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
  const today = useToday();
  const monthCount = moment(today).diff(toLocalDate(quitAt), 'months');
  const elapsedText =
    monthCount === 0
      ? formatters.formatCount(daysOff, 'day')
      : formatYearsAndMonths(monthCount, formatters);
  const savingsText = formatters.formatWholeMoney(Math.floor(savings), currency);

  return (
    <ConfirmSheet
      title={`Did you quit ${elapsedText} ago?`}
      message={`That was ${formatters.formatDateAt(quitAt, 'full')}.`}
      confirmLabel="Yes, finish setup"
      cancelLabel="Change the date"
      {...sheetProps}
    >
      <StatGroup>
        <Stat value={formatters.formatNumber(daysOff)} label="days off" color="primary" />
        <Stat value={savingsText} label="saved" color="amber" />
      </StatGroup>
      <NewBadgesNotice badgeCount={badgeCount} />
    </ConfirmSheet>
  );
}
