import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { listUpcomingSteps } from '../../shared/domain/taper';
import { useFormatters } from '../../shared/hooks/useFormatters';

const NEXT_STEP_COUNT = 3;

/** The next steps, followed by Day 0. */
export function UpcomingSteps({ taper: { plan, currentDay } }) {
  const { formatAmount, formatCount, formatShortDate } = useFormatters();
  const steps = listUpcomingSteps(plan, currentDay.date).filter(({ limit }) => limit > 0);
  const hiddenCount = steps.length - NEXT_STEP_COUNT;

  return (
    <Section title="Coming up">
      <ListGroup>
        {steps.slice(0, NEXT_STEP_COUNT).map(({ date, limit }) => (
          <ListRow key={date} title={formatShortDate(date, currentDay.date)} titleVariant="body">
            <Text variant="bodyStrong">{`${formatAmount(limit, plan.unit)} a day`}</Text>
          </ListRow>
        ))}
        <ListRow
          title={formatShortDate(plan.endDate, currentDay.date)}
          titleVariant="body"
          description={
            hiddenCount > 0 ? `After ${formatCount(hiddenCount, 'more step')}` : undefined
          }
        >
          <Text variant="bodyStrong" color="primary">
            Day 0
          </Text>
        </ListRow>
      </ListGroup>
    </Section>
  );
}
