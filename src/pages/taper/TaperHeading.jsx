import { PageHeading } from '../../shared/components/PageHeading';
import { calculateRecentDose, isRepeatedlyOverLimit } from '../../shared/domain/taperDays';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** Each title applies from `minimumFraction` of the way from the first limit to 0. */
const STAGES = [
  { minimumFraction: 0.8, title: 'Final approach' },
  { minimumFraction: 0.6, title: 'Past halfway' },
  { minimumFraction: 0.5, title: 'Halfway down' },
  { minimumFraction: 0, title: 'On the way down' },
];

export function TaperHeading({ taper }) {
  const { plan, days, currentDay } = taper;
  const { date: today, planned: limit } = currentDay;
  const { formatAmount, formatDate, formatNumber } = useFormatters();
  const firstLimit = days[0].planned;
  const fraction = 1 - limit / firstLimit;
  const limitText = `${formatAmount(limit, plan.unit)} a day`;

  if (isRepeatedlyOverLimit(days, { firstDate: plan.startDate, today })) {
    return (
      <PageHeading
        title="Find your pace"
        description={`Your limit is ${limitText}. Lately you’ve logged about ${formatNumber(calculateRecentDose(taper, today))}.`}
      />
    );
  }
  // A later plan can start above the first one.
  if (fraction <= 0) {
    return (
      <PageHeading
        title="Your descent begins"
        description={`From ${limitText} to 0 on ${formatDate(plan.endDate, 'short')}.`}
      />
    );
  }
  return (
    <PageHeading
      title={STAGES.find(stage => fraction >= stage.minimumFraction).title}
      description={`Your limit is ${limitText}, down from\u00A0${formatNumber(firstLimit)}.`}
    />
  );
}
