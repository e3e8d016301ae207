import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useProgressValue } from '../../../services/store/hooks/progressHooks';
import { getNextMilestone, listMilestones } from '../../../shared/domain/milestones';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { MilestoneSheet } from '../../common/progress/MilestoneSheet';
import { ProgressSummary } from '../ProgressSummary';
import { useScrollToRow } from '../useScrollToRow';
import { MilestoneRow } from './MilestoneRow';

/** The timer re-renders only when `nextId` changes. */
function useMilestones() {
  const { clock } = useServices();
  const { progressRecords, nextId } = useProgressValue((records, now) => ({
    progressRecords: records,
    nextId: getNextMilestone(records, now)?.id,
  }));
  return { milestones: listMilestones(progressRecords, clock.getTimestamp()), nextId };
}

export function MilestoneList({ ref, ...listProps }) {
  const { milestones, nextId } = useMilestones();
  const { scrollProps, onRowLayout } = useScrollToRow(ref);
  const [openId, setOpenId] = useState(null);
  const today = useToday();
  const reachedCount = milestones.filter(({ isReached }) => isReached).length;

  return (
    <>
      <ProgressSummary
        text={`${reachedCount} of ${milestones.length} reached`}
        fraction={reachedCount / milestones.length}
      />
      <ScrollView ref={ref} {...listProps} {...scrollProps}>
        {milestones.map((milestone, index) => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
            today={today}
            index={index}
            isNext={milestone.id === nextId}
            isLast={index === milestones.length - 1}
            onLayout={milestone.id === nextId ? onRowLayout : undefined}
            onPress={() => setOpenId(milestone.id)}
          />
        ))}
      </ScrollView>
      {openId !== null && <MilestoneSheet milestoneId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
