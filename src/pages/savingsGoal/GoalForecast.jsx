import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Telescope from 'lucide-react-native/icons/telescope';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { countDaysBetween } from '../../shared/domain/calendar';
import { MAX_FORECAST_YEARS } from '../../shared/domain/savingsGoals';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useToday } from '../../shared/hooks/useNow';

const CONTENT_BY_STATUS = {
  reached: {
    icon: PartyPopper,
    title: 'You’ve saved the full price',
    description: 'All of it used to go to nicotine. Anything extra carries over to your next goal.',
  },
  noSavings: {
    icon: Info,
    title: 'No expected date',
    description: 'What you used to pay is set to 0, so nothing adds up. Change it in Settings.',
  },
  beyondForecast: {
    icon: Telescope,
    title: `More than ${MAX_FORECAST_YEARS} years away`,
    description: 'A smaller first step would come into view sooner.',
  },
  currencyMismatch: {
    icon: ArrowLeftRight,
    title: 'Your currency has changed',
    description: 'Edit the goal and enter its price again to see your progress.',
  },
};

function ExpectedDate({ date, hasStarted }) {
  const { formatCount, formatDate } = useFormatters();
  const dayCount = countDaysBetween(useToday(), date);
  const dueText = dayCount === 0 ? 'later today' : `in ${formatCount(dayCount, 'day')}`;

  return (
    <RowContent
      icon={CalendarCheck}
      iconColor="amber"
      title={formatDate(date, 'full')}
      description={
        hasStarted ? `Expected ${dueText}` : `Expected ${dueText}. Saving starts on Day 0.`
      }
    />
  );
}

/** The expected date of a goal, or the reason that it has none. */
export function GoalForecast({ progress: { status, expectedDate } }) {
  return (
    <Card accessible>
      {expectedDate === undefined ? (
        <RowContent iconColor="amber" {...CONTENT_BY_STATUS[status]} />
      ) : (
        <ExpectedDate date={expectedDate} hasStarted={status === 'inProgress'} />
      )}
    </Card>
  );
}
