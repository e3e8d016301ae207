import { selectProfile } from '../../services/store/profileSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { BREATH_CYCLE_MS, getBreathPhase } from '../../shared/domain/sosTimeline';
import { useClockValue } from '../../shared/hooks/useNow';
import { ReasonsCard } from './ReasonsCard';
import { useCue } from './useCue';
import { TICK_INTERVAL_MS } from './useStepTimeline';

const BREATH_PHASE_TITLES = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };

/** Cues each breath phase. The step's text is announced with the first phase only. */
function BreathingInstruction({ step }) {
  const { phaseName, isFirstCycle } = useClockValue(
    now => ({
      phaseName: getBreathPhase(now - step.startedAt).name,
      isFirstCycle: now - step.startedAt < BREATH_CYCLE_MS,
    }),
    TICK_INTERVAL_MS,
  );
  const title = BREATH_PHASE_TITLES[phaseName];
  useCue(isFirstCycle && phaseName === 'inhale' ? `${title}. ${step.text}` : title, phaseName);

  return <CenteredHeading title={title} messageVariant="bodyLarge" message={step.text} />;
}

/** Cues the step once. A reframe also presents the user's reasons for quitting. */
function StaticInstruction({ step }) {
  const profile = useAppStore(selectProfile);
  const reasons = step.type === 'reframe' && profile !== null ? profile.reasons : [];
  useCue([step.title, step.text, ...reasons].join('\n'), 'stepChange');

  return (
    <>
      <CenteredHeading title={step.title} messageVariant="bodyLarge" message={step.text} />
      {reasons.length > 0 && <ReasonsCard reasons={reasons} />}
    </>
  );
}

export function StepInstruction({ step }) {
  return step.type === 'breathing' ? (
    <BreathingInstruction step={step} />
  ) : (
    <StaticInstruction step={step} />
  );
}
