import { PageHeading } from '../../shared/components/PageHeading';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { countDaysBetween } from '../../shared/utils/calendar';

/** Each title applies from `minimumFraction` of the way from the first limit to 0. */
const STAGES = [
  { minimumFraction: 0.8, title: 'Final approach' },
  { minimumFraction: 0.6, title: 'Past halfway' },
  { minimumFraction: 0.5, title: 'Halfway down' },
  { minimumFraction: 0, title: 'On the way down' },
];

export function TaperHeading({ taper: { plan, days, currentDay } }) {
  const { formatAmount, formatCount, formatDate, formatNumber } = useFormatters();
  const [firstDay] = days;
  const fraction = 1 - currentDay.planned / firstDay.planned;

  // A later plan can start above the first one.
  if (fraction <= 0) {
    return (
      <PageHeading
        title="Your descent begins"
        description={`From ${formatAmount(currentDay.planned, plan.unit)} a day to 0 on ${formatDate(plan.endDate, 'short')}.`}
      />
    );
  }
  const elapsedText = formatCount(countDaysBetween(firstDay.date, currentDay.date), 'day');
  return (
    <PageHeading
      title={STAGES.find(stage => fraction >= stage.minimumFraction).title}
      description={`From ${formatAmount(firstDay.planned, plan.unit)} a day to ${formatNumber(currentDay.planned)}, in ${elapsedText}.`}
    />
  );
}
