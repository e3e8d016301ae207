import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProgress, useProgressValue } from '../../services/store/hooks/progressHooks';
import { ProgressBar } from '../../shared/components/ProgressBar';
import {
  getNextMilestone,
  isIntervalMilestone,
  listMilestones,
} from '../../shared/domain/milestones';
import { formatRemainingTime } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { spacing } from '../../shared/theme';
import { MS_PER_DAY, MS_PER_HOUR } from '../../shared/utils/calendar';
import { MilestoneSheet } from '../common/progress/MilestoneSheet';
import { StatCard } from './StatCard';

/**
 * Returns the next milestone, or the last one once all are reached, with its `remainingMs` and
 * `isDelayed`, which is true if a slip has postponed it.
 */
function getDisplayedMilestone(records, now) {
  const milestone = getNextMilestone(records, now) ?? listMilestones(records, now).at(-1);
  const { at, durationMs, isReached } = milestone;
  const isDelayed = !isReached && at > records.profile.quitAt + durationMs;
  return { ...milestone, isDelayed, remainingMs: at - now };
}

/** Names what a delayed milestone counts, because that no longer matches the days off. */
function formatName(milestone, { formatCount }) {
  const { name, durationMs, isDelayed } = milestone;
  if (!isDelayed || durationMs < MS_PER_HOUR) {
    return name;
  }
  return isIntervalMilestone(milestone)
    ? `${durationMs / MS_PER_HOUR} h in a row`
    : formatCount(durationMs / MS_PER_DAY, 'clean day');
}

function formatCaption({ isReached, remainingMs }, formatters) {
  return isReached ? 'All reached' : `${formatRemainingTime(remainingMs, formatters)} to\u00A0go`;
}

export function NextMilestoneCard() {
  const milestone = useProgressValue(getDisplayedMilestone);
  const { id, isReached, fraction } = milestone;
  const { hasQuit } = useProgress();
  const formatters = useFormatters();
  const [openMilestoneId, setOpenMilestoneId] = useState(null);

  return (
    <>
      <StatCard
        label={isReached ? 'Milestones' : 'Next milestone'}
        value={formatName(milestone, formatters)}
        caption={hasQuit ? formatCaption(milestone, formatters) : 'after landfall'}
        onPress={() => setOpenMilestoneId(id)}
      >
        {hasQuit && (
          <View style={styles.progress}>
            <ProgressBar fraction={fraction} />
          </View>
        )}
      </StatCard>
      {openMilestoneId !== null && (
        <MilestoneSheet milestoneId={openMilestoneId} onClose={() => setOpenMilestoneId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
