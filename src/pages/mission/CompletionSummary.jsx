import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useChapterCounts } from '../../services/store/hooks/missionHooks';
import { Button } from '../../shared/components/Button';
import { FadeIn } from '../../shared/components/FadeIn';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getChapterForDay } from '../../shared/domain/missions/missions';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { applyOpacity, colors, radii, sizes, spacing } from '../../shared/theme';
import { CompletionBurst } from './CompletionBurst';

// The summary is in the fixed footer, which must leave room for the mission's text.
const MAX_FONT_SCALE = 1.2;

export function CompletionSummary({ day, isNewlyCompleted, onDone }) {
  const { completedCount, missionCount } = useChapterCounts(getChapterForDay(day));
  useAnnouncement(isNewlyCompleted ? 'Mission complete' : '');

  return (
    <FadeIn>
      <Row style={styles.summary}>
        <Stack aria-hidden align="center" justify="center">
          {isNewlyCompleted && <CompletionBurst />}
          <View style={styles.checkmark}>
            <Check size={24} color={colors.textOnPrimary} strokeWidth={3} />
          </View>
        </Stack>
        <Stack accessible fill gap="none">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Mission complete
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`${completedCount} of ${missionCount} this chapter`}
          </Text>
        </Stack>
        <Button label="Done" variant="secondary" isCompact onPress={onDone} />
      </Row>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.button },
  checkmark: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 0 18px ${applyOpacity(colors.primary, 0.5)}`,
  },
});
