import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectPlansForProtocol } from '../../services/store/slices/insightSlice';
import { Button } from '../../shared/components/Button';
import { FadeIn } from '../../shared/components/FadeIn';
import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getTotalDurationMs } from '../../shared/domain/sos/sosTimeline';
import { useBackConfirmation } from '../../shared/hooks/useBackConfirmation';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { useKeepAwake } from '../../shared/hooks/useKeepAwake';
import { spacing } from '../../shared/theme';
import { PlanReminder } from './PlanReminder';
import { QuickRating } from './QuickRating';
import { StepHeader } from './StepHeader';
import { StepInstruction } from './StepInstruction';
import { useCountdown } from './useCountdown';
import { StepVisual } from './visuals/StepVisual';

const GLOWS_BY_STEP_TYPE = { breathing: 'blue', delay: 'blue', action: 'violet', reframe: 'plum' };

function ProgressLabel({ steps, step }) {
  const countdown = useCountdown(step.endsAt + getTotalDurationMs(steps.slice(step.index + 1)));

  return (
    <Text variant="label" color="textSecondary" align="center" style={styles.progressLabel}>
      Step {step.index + 1} of {steps.length} · {countdown} left
    </Text>
  );
}

/**
 * A safety step stands alone, and a reframe shows the user's reasons. A short viewport has room for
 * a plan only in an action step, whose visual has no countdown to keep legible.
 */
function canShowPlan(step, isViewportShort) {
  if (step.isSafetyStep) {
    return false;
  }
  return isViewportShort ? step.type === 'action' : step.type !== 'reframe';
}

/** `step` is the `currentStep` of `useStepTimeline`. */
export function StepScreen({
  protocol,
  step,
  isAutoSelected,
  rating,
  onRate,
  onSkip,
  onOpenProtocolList,
}) {
  useKeepAwake();
  useBackConfirmation('Go back again to end the mission.');
  const plans = useAppStore(state => selectPlansForProtocol(state, protocol));
  const isViewportShort = useIsViewportShort();
  const isPlanVisible = plans.length > 0 && canShowPlan(step, isViewportShort);

  return (
    <Screen
      glow={GLOWS_BY_STEP_TYPE[step.type]}
      header={<StepHeader protocol={protocol} stepIndex={step.index} />}
      footer={
        <Row wrap gap="none" justify="center">
          {isAutoSelected && (
            <Button label="Pick another" variant="text" onPress={onOpenProtocolList} />
          )}
          <Button label="Skip this step" variant="text" onPress={onSkip} />
        </Row>
      }
    >
      <ProgressLabel steps={protocol.steps} step={step} />
      <FadeIn key={step.index} offsetY={0} style={styles.step}>
        <StepVisual {...step} />
        <StepInstruction step={step} />
        {step.type === 'breathing' && <QuickRating value={rating} onChange={onRate} />}
      </FadeIn>
      {isPlanVisible && <PlanReminder plans={plans} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressLabel: { fontVariant: ['tabular-nums'] },
  step: { flexGrow: 1, gap: spacing.md },
});
