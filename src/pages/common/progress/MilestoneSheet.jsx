import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet } from 'react-native';

import { useMilestone } from '../../../services/store/hooks/useMilestone';
import { Card } from '../../../shared/components/Card';
import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/RowContent';
import { MilestoneScene } from '../../../shared/components/scene/MilestoneScene';
import { Sheet } from '../../../shared/components/Sheet';
import { SourceLink } from '../../../shared/components/SourceLink';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { isIntervalMilestone } from '../../../shared/domain/milestones';
import { formatRemainingTime } from '../../../shared/format/durations';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, spacing } from '../../../shared/theme';
import { MS_PER_DAY, toLocalDate } from '../../../shared/utils/calendar';

const TIME_OF_DAY_HORIZON_MS = 2 * MS_PER_DAY;

function formatMilestoneDate({ isReached, at }, now, formatters) {
  const today = toLocalDate(now);
  return isReached || at - now > TIME_OF_DAY_HORIZON_MS
    ? formatters.formatRelativeDate(toLocalDate(at), today)
    : formatters.formatRelativeDateTime(at, today);
}

/** Returns an empty string for a reached milestone without a source. */
function buildFootnote(milestone) {
  const countingRule = isIntervalMilestone(milestone)
    ? 'It takes one unbroken stretch, then stays yours.'
    : 'It counts clean days, so a slip only delays it.';
  return [!milestone.isReached && countingRule, milestone.source && 'Recovery times vary.']
    .filter(Boolean)
    .join(' ');
}

function MilestoneOverview({ milestone: { durationMs, fraction, headline, description, source } }) {
  return (
    <Card gap="none" isPadded={false} style={styles.card}>
      <MilestoneScene dayCount={durationMs / MS_PER_DAY} fraction={fraction} />
      <Stack gap="none" style={[styles.texts, source && styles.textsWithSource]}>
        <CenteredHeading variant="subtitle" title={headline} message={description} />
        {source && <SourceLink source={source} style={styles.source} />}
      </Stack>
    </Card>
  );
}

function MilestoneStatus({ milestone, now }) {
  const formatters = useFormatters();
  const { isReached, at, fraction } = milestone;

  return (
    <Card accessible style={styles.card}>
      <RowContent
        icon={isReached ? Check : Flag}
        title={isReached ? 'Reached' : `${formatRemainingTime(at - now, formatters)} to go`}
        description={formatMilestoneDate(milestone, now, formatters)}
      />
      {!isReached && <ProgressBar fraction={fraction} />}
    </Card>
  );
}

/** A milestone's description, source and live status. */
export function MilestoneSheet({ milestoneId, onClose }) {
  const { milestone, now } = useMilestone(milestoneId);
  const footnote = buildFootnote(milestone);

  return (
    <Sheet title={milestone.name} onClose={onClose}>
      <MilestoneOverview milestone={milestone} />
      <MilestoneStatus milestone={milestone} now={now} />
      {footnote !== '' && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  texts: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  textsWithSource: { paddingBottom: spacing.xs },
  source: { alignSelf: 'center' },
});
