import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { Card } from '../../shared/components/Card';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { applyOpacity, colors, fonts, gradients, sizes, spacing } from '../../shared/theme';
import { FeatureLink } from './FeatureLink';

function CompletedHeading({ day }) {
  const undoMissionCompletion = useAppStore(state => state.undoMissionCompletion);

  return (
    <Row gap="sm">
      <CircleCheck size={sizes.mediumIcon} color={colors.primary} />
      <Text fill role="heading" variant="label" color="primary">
        Completed
      </Text>
      <Touchable
        aria-label="Undo completion"
        onPress={() => undoMissionCompletion(day)}
        style={styles.undoButton}
      >
        <Text variant="captionStrong" color="textSecondary">
          Undo
        </Text>
      </Touchable>
    </Row>
  );
}

export function ActionCard({ mission: { day, action, minutes, feature }, isCompleted }) {
  // On a short screen, a long `action` would push its FeatureLink under the footer.
  const actionVariant = useIsViewportShort() ? 'body' : 'bodyLarge';

  return (
    <Card
      gap="none"
      gradient={isCompleted ? undefined : gradients.accent}
      style={[styles.card, isCompleted && styles.completedCard]}
    >
      {isCompleted ? (
        <CompletedHeading day={day} />
      ) : (
        <Text role="heading" variant="label" color="textOnGradient" style={styles.pendingLabel}>
          {`Your mission · ${minutes} min`}
        </Text>
      )}
      <Stack gap="lg">
        <Text variant={actionVariant} style={styles.action}>
          {action}
        </Text>
        {feature && <FeatureLink feature={feature} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
  completedCard: {
    paddingTop: spacing.xs,
    borderColor: applyOpacity(colors.primary, 0.4),
    backgroundColor: applyOpacity(colors.primary, 0.08),
  },
  pendingLabel: { marginBottom: spacing.sm },
  undoButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  action: { fontFamily: fonts.semiBold },
});
