import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useProgressValue } from '../../../services/store/progressHooks';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { getNextMilestone, listMilestones } from '../../../shared/domain/milestones';
import { useServices } from '../../../shared/hooks/useServices';
import { colors, sizes, spacing } from '../../../shared/theme';
import { MilestoneSheet } from '../../common/MilestoneSheet';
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
  const reachedCount = milestones.filter(({ isReached }) => isReached).length;

  return (
    <>
      <Stack gap="sm" style={styles.summary}>
        <Text variant="headline">{`${reachedCount} of ${milestones.length} reached`}</Text>
        <ProgressBar fraction={reachedCount / milestones.length} />
      </Stack>
      <ScrollView ref={ref} {...listProps} {...scrollProps}>
        {milestones.map((milestone, index) => (
          <MilestoneRow
            key={milestone.id}
            milestone={milestone}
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

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
