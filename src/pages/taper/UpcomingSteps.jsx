import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { listUpcomingSteps } from '../../shared/domain/taper';
import { useFormatters } from '../../shared/hooks/useFormatters';

const NEXT_STEP_COUNT = 3;

/** The next steps, followed by Day 0. */
export function UpcomingSteps({ taper: { plan, currentDay } }) {
  const { formatNumber, formatShortDate } = useFormatters();
  const steps = listUpcomingSteps(plan, currentDay.date).filter(
    ({ limit }, index) => index < NEXT_STEP_COUNT || limit === 0,
  );

  return (
    <Section title="Coming up">
      <ListGroup>
        {steps.map(({ date, limit }) => (
          <ListRow key={date} title={formatShortDate(date, currentDay.date)} titleVariant="body">
            <Text variant="bodyStrong" color={limit === 0 ? 'primary' : 'text'}>
              {limit === 0 ? 'Day 0' : `${formatNumber(limit)} a day`}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
