import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Sheet } from '../../shared/components/Sheet';
import { SourceLink } from '../../shared/components/SourceLink';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { toLocalDate } from '../../shared/domain/calendar';
import { isIntervalMilestone } from '../../shared/domain/milestones';
import { formatRemainingTime } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { colors } from '../../shared/theme';
import { useMilestone } from './useMilestone';

function MilestoneStatus({ milestone, now }) {
  const formatters = useFormatters();
  const { isReached, at, fraction } = milestone;

  return (
    <Card accessible style={styles.status}>
      <RowContent
        icon={isReached ? Check : Flag}
        title={isReached ? 'Reached' : `${formatRemainingTime(at - now, formatters)} to go`}
        description={formatters.formatRelativeDateTime(at, toLocalDate(now))}
      />
      {!isReached && (
        <>
          <ProgressBar fraction={fraction} />
          <Text variant="caption" color="textSecondary">
            {isIntervalMilestone(milestone)
              ? 'This one takes an unbroken stretch. Once reached, it stays yours.'
              : 'This one counts clean days. A slip can delay it, but never resets it.'}
          </Text>
        </>
      )}
    </Card>
  );
}

/** A milestone's description, source and live status. */
export function MilestoneSheet({ milestoneId, onClose }) {
  const { milestone, now } = useMilestone(milestoneId);

  return (
    <Sheet title={milestone.name} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="headline" color="primary">
          {milestone.headline}
        </Text>
        <Text>{milestone.description}</Text>
        {milestone.source && <SourceLink source={milestone.source} />}
      </Stack>
      <MilestoneStatus milestone={milestone} now={now} />
      {milestone.source && (
        <Text variant="caption" color="textSecondary">
          These are typical times. Yours may differ.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { backgroundColor: colors.tabBar },
});
