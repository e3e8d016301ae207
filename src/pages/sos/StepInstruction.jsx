import { StyleSheet } from 'react-native';

import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { BREATH_CYCLE_MS, getBreathPhase } from '../../shared/domain/sosTimeline';
import { useClockValue } from '../../shared/hooks/useNow';
import { useCue } from './useCue';
import { TICK_INTERVAL_MS } from './useStepTimeline';

const BREATH_PHASE_TITLES = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };

function InstructionText({ title, text }) {
  return (
    <Stack gap="sm" align="center">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {text}
      </Text>
    </Stack>
  );
}

export function StepInstruction({ step }) {
  useCue(`${step.title}. ${step.text}`, 'stepChange');

  return <InstructionText title={step.title} text={step.text} />;
}

/** Cues each breath phase. The step's text is announced with the first phase only. */
export function BreathingInstruction({ step }) {
  const { phaseName, isFirstCycle } = useClockValue(
    now => ({
      phaseName: getBreathPhase(now - step.startedAt).name,
      isFirstCycle: now - step.startedAt < BREATH_CYCLE_MS,
    }),
    TICK_INTERVAL_MS,
  );
  const title = BREATH_PHASE_TITLES[phaseName];
  useCue(isFirstCycle && phaseName === 'inhale' ? `${title}. ${step.text}` : title, phaseName);

  return <InstructionText title={title} text={step.text} />;
}

const styles = StyleSheet.create({
  text: { maxWidth: 340, fontSize: 17, lineHeight: 24 },
});
