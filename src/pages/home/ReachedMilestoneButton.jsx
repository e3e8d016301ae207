import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { FadeIn } from '../../shared/components/FadeIn';
import { IconTile } from '../../shared/components/IconTile';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { getRecentMilestone } from '../../shared/domain/milestones';
import { applyOpacity, colors, radii, sizes, spacing } from '../../shared/theme';
import { MilestoneSheet } from '../common/progress/MilestoneSheet';

const ICON_TILE_SIZE = 28;

/** Names the result of `getRecentMilestone`. It overlays the landscape, so it moves no card. */
export function ReachedMilestoneButton() {
  const milestone = useProgressValue(getRecentMilestone);
  const [openMilestoneId, setOpenMilestoneId] = useState(null);

  return (
    <>
      {milestone !== null && (
        <FadeIn key={milestone.id} style={styles.container}>
          <Touchable onPress={() => setOpenMilestoneId(milestone.id)} style={styles.button}>
            <IconTile icon={Check} size={ICON_TILE_SIZE} />
            <Stack gap="none" style={styles.texts}>
              <Text variant="tiny" color="primary">{`${milestone.name} reached`}</Text>
              <Text variant="captionStrong">{milestone.headline}</Text>
            </Stack>
            <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
          </Touchable>
        </FadeIn>
      )}
      {openMilestoneId !== null && (
        <MilestoneSheet milestoneId={openMilestoneId} onClose={() => setOpenMilestoneId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    marginTop: spacing.lg,
    marginHorizontal: sizes.screenMargin,
  },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primary, 0.35),
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1 },
});
