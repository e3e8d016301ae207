import { useState } from 'react';

import { useProgress, useProgressValue } from '../../services/store/progressHooks';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { StatCard } from '../../shared/components/StatCard';
import { getNextMilestone, listMilestones } from '../../shared/domain/milestones';
import { formatRemainingTime } from '../../shared/format/durations';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { MilestoneSheet } from '../common/MilestoneSheet';

/** Returns the next milestone, or the last one once all are reached, with its `remainingMs`. */
function getDisplayedMilestone(records, now) {
  const milestone = getNextMilestone(records, now) ?? listMilestones(records, now).at(-1);
  return { ...milestone, remainingMs: milestone.at - now };
}

export function NextMilestoneCard() {
  const { id, name, isReached, fraction, remainingMs } = useProgressValue(getDisplayedMilestone);
  const { hasQuit } = useProgress();
  const formatters = useFormatters();
  const [openMilestoneId, setOpenMilestoneId] = useState(null);
  const dueText = hasQuit ? `in ${formatRemainingTime(remainingMs, formatters)}` : 'after landfall';

  return (
    <>
      <StatCard
        label={isReached ? 'Milestones' : 'Next milestone'}
        value={name}
        caption={isReached ? 'All reached' : dueText}
        onPress={() => setOpenMilestoneId(id)}
      >
        {hasQuit && <ProgressBar fraction={fraction} />}
      </StatCard>
      {openMilestoneId !== null && (
        <MilestoneSheet milestoneId={openMilestoneId} onClose={() => setOpenMilestoneId(null)} />
      )}
    </>
  );
}
