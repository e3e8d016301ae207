import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useMilestone } from '../../../services/store/hooks/useMilestone';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/RowContent';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { formatRemainingTime } from '../../../shared/format/durations';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { gradients, spacing } from '../../../shared/theme';
import { MS_PER_DAY, toLocalDate } from '../../../shared/utils/calendar';
import { CurrentMarker, PathMarker } from '../PathMarker';
import { PathRow } from '../PathRow';
import { MILESTONE_ICONS } from './milestoneIcons';

function formatStatus({ isReached, at, durationMs }, today, { formatInlineDate, formatTimeAt }) {
  const text = `${isReached ? 'Reached' : 'Expected'} ${formatInlineDate(toLocalDate(at), today)}`;
  return durationMs < MS_PER_DAY ? `${text}, ${formatTimeAt(at)}` : text;
}

function CountdownCard({ milestoneId, statusText }) {
  const { milestone, now } = useMilestone(milestoneId);
  const formatters = useFormatters();

  return (
    <Card gap="sm" gradient={gradients.accent}>
      <Text variant="label" color="textOnGradient">{`Next · ${milestone.name}`}</Text>
      <RowContent
        title={milestone.headline}
        titleVariant="headline"
        description={statusText}
        trailingIcon={ChevronRight}
      />
      <ProgressBar fraction={milestone.fraction} />
      <Text variant="captionStrong" color="primary">
        {`${formatRemainingTime(milestone.at - now, formatters)} to go`}
      </Text>
    </Card>
  );
}

function MilestoneSummary({ milestone: { name, headline, isReached }, statusText }) {
  return (
    <Stack gap="xs" style={styles.summary}>
      <Text variant="label" color={isReached ? 'primary' : 'violet'}>
        {name}
      </Text>
      <RowContent title={headline} description={statusText} trailingIcon={ChevronRight} />
    </Stack>
  );
}

export function MilestoneRow({ milestone, today, isNext, index, isLast, ...touchableProps }) {
  const { id, name, headline, isReached } = milestone;
  const statusText = formatStatus(milestone, today, useFormatters());
  const variant = isReached ? 'completed' : 'upcoming';

  return (
    <Touchable aria-label={`${name}, ${headline}, ${statusText}`} {...touchableProps}>
      <PathRow
        index={index}
        isLast={isLast}
        isTraveled={isReached || isNext}
        marker={
          isNext ? <CurrentMarker /> : <PathMarker variant={variant} icon={MILESTONE_ICONS[id]} />
        }
      >
        {isNext ? (
          <CountdownCard milestoneId={id} statusText={statusText} />
        ) : (
          <MilestoneSummary milestone={milestone} statusText={statusText} />
        )}
      </PathRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
});
