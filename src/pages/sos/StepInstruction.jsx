import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { BREATH_CYCLE_MS, getBreathPhase } from '../../shared/domain/sos/sosTimeline';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { ReasonsCard } from './ReasonsCard';
import { TICK_INTERVAL_MS } from './tickInterval';
import { useCue } from './useCue';

const BREATH_PHASE_TITLES = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };

function InstructionText({ title, text }) {
  const messageVariant = useIsViewportShort() ? 'body' : 'bodyLarge';
  return <CenteredHeading title={title} message={text} messageVariant={messageVariant} />;
}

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

  return <InstructionText title={title} text={step.text} />;
}

/** Cues the step once. A reframe also presents the user's reasons for quitting. */
function StaticInstruction({ step }) {
  const profile = useAppStore(selectProfile);
  const reasons = step.type === 'reframe' && profile !== null ? profile.reasons : [];
  useCue([step.title, step.text, ...reasons].join('\n'), 'stepChange');

  return (
    <>
      <InstructionText title={step.title} text={step.text} />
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
