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
import { MilestoneSheet } from '../common/progress/MilestoneSheet';
import { StatCard } from './StatCard';

/**
 * Returns the next milestone, or the last one once all are reached, with its `remainingMs` and
 * `isRestarted`, which is true if its interval begins at a slip.
 */
function getDisplayedMilestone(records, now) {
  const milestone = getNextMilestone(records, now) ?? listMilestones(records, now).at(-1);
  const isRestarted =
    isIntervalMilestone(milestone) && milestone.at - milestone.durationMs > records.profile.quitAt;
  return { ...milestone, isRestarted, remainingMs: milestone.at - now };
}

function formatCaption({ isReached, isRestarted, remainingMs }, formatters) {
  if (isReached) {
    return 'All reached';
  }
  const remainingText = `${formatRemainingTime(remainingMs, formatters)} to go`;
  return isRestarted ? `in a row\n${remainingText}` : remainingText;
}

export function NextMilestoneCard() {
  const milestone = useProgressValue(getDisplayedMilestone);
  const { id, name, isReached, fraction } = milestone;
  const { hasQuit } = useProgress();
  const formatters = useFormatters();
  const [openMilestoneId, setOpenMilestoneId] = useState(null);

  return (
    <>
      <StatCard
        label={isReached ? 'Milestones' : 'Next milestone'}
        value={name}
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
  // The bar lies on the card's bottom edge, which clips it, and so adds no height.
  progress: { position: 'absolute', left: 0, right: 0, bottom: -2 },
});
