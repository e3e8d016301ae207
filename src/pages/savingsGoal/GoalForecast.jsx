import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Telescope from 'lucide-react-native/icons/telescope';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { MAX_FORECAST_YEARS } from '../../shared/domain/savingsGoals';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { countDaysBetween, DAYS_PER_YEAR } from '../../shared/utils/calendar';

const MAX_EXACT_DAY_COUNT = 2 * DAYS_PER_YEAR;

const CONTENT_BY_STATUS = {
  reached: {
    icon: PartyPopper,
    title: 'You’ve saved the full price',
    description: 'All of it used to go to nicotine. Anything extra carries over to your next goal.',
  },
  noSavings: {
    icon: Info,
    title: 'No expected date',
    description: 'The price you paid for nicotine is set to 0, so no savings add up.',
  },
  beyondForecast: {
    icon: Telescope,
    title: `More than ${MAX_FORECAST_YEARS} years away`,
    description: 'Try a smaller goal first.',
  },
  currencyMismatch: {
    icon: ArrowLeftRight,
    title: 'Your currency has changed',
    description: 'Edit the goal and enter its price again to see your progress.',
  },
};

function formatDueText(dayCount, { formatCount }) {
  if (dayCount > MAX_EXACT_DAY_COUNT) {
    return `in about ${formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year')}`;
  }
  if (dayCount > 1) {
    return `in ${formatCount(dayCount, 'day')}`;
  }
  return dayCount === 1 ? 'tomorrow' : 'later today';
}

function ExpectedDate({ date, hasStarted }) {
  const formatters = useFormatters();
  const dueText = formatDueText(countDaysBetween(useToday(), date), formatters);

  return (
    <RowContent
      icon={CalendarCheck}
      iconColor="amber"
      title={formatters.formatDate(date, 'full')}
      description={
        hasStarted ? `Expected ${dueText}` : `Expected ${dueText}. Saving starts on Day\u00A00.`
      }
    />
  );
}

/** The expected date of a goal, or the reason that it has none. */
export function GoalForecast({ progress: { status, savedAmount, expectedDate } }) {
  return (
    <Card accessible>
      {expectedDate === undefined ? (
        <RowContent iconColor="amber" {...CONTENT_BY_STATUS[status]} />
      ) : (
        <ExpectedDate date={expectedDate} hasStarted={status === 'inProgress' || savedAmount > 0} />
      )}
    </Card>
  );
}
