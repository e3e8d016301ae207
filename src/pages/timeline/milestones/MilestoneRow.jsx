import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { toLocalDate } from '../../../shared/domain/calendar';
import { formatRemainingTime } from '../../../shared/format/durations';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToday } from '../../../shared/hooks/useNow';
import { gradients } from '../../../shared/theme';
import { useMilestone } from '../../common/useMilestone';
import { CurrentMarker, PathMarker } from '../PathMarker';
import { PathRow } from '../PathRow';

function MilestoneCountdown({ milestoneId }) {
  const { milestone, now } = useMilestone(milestoneId);
  const formatters = useFormatters();

  return (
    <>
      <Text variant="captionStrong" color="primary">
        {`${formatRemainingTime(milestone.at - now, formatters)} to go`}
      </Text>
      <ProgressBar fraction={milestone.fraction} />
    </>
  );
}

export function MilestoneRow({ milestone, isNext, index, isLast, ...touchableProps }) {
  const { id, name, headline, isReached, at } = milestone;
  const { formatInlineDate } = useFormatters();
  const today = useToday();
  const dateText = `${isReached ? 'Reached' : 'Expected'} ${formatInlineDate(toLocalDate(at), today)}`;
  const variant = isReached ? 'completed' : 'upcoming';

  return (
    <Touchable aria-label={`${name}, ${headline}, ${dateText}`} {...touchableProps}>
      <PathRow
        index={index}
        isLast={isLast}
        isTraveled={isReached || isNext}
        marker={isNext ? <CurrentMarker /> : <PathMarker variant={variant} />}
      >
        <Card gap="xs" gradient={isNext ? gradients.mission : undefined}>
          <Text variant="caption" color={isNext ? 'textOnGradient' : 'textSecondary'}>
            {dateText}
          </Text>
          <Text variant="subtitle" color={isReached ? 'primary' : 'text'}>
            {name}
          </Text>
          <Text color={isReached || isNext ? 'text' : 'textSecondary'}>{headline}</Text>
          {isNext && <MilestoneCountdown milestoneId={id} />}
        </Card>
      </PathRow>
    </Touchable>
  );
}
