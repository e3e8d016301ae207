import CirclePause from 'lucide-react-native/icons/circle-pause';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import {
  MIN_PART_RESPONSE_COUNT,
  MIN_RESPONSE_COUNT,
} from '../../shared/domain/diagnostics/diagnosticSession';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useServices } from '../../shared/hooks/useServices';
import { sumBy } from '../../shared/utils/arrays';
import { toLocalDate } from '../../shared/utils/calendar';
import { DiagnosticResultScreen } from './result/DiagnosticResultScreen';
import { UncountedScreen } from './result/UncountedScreen';
import { DiagnosticRunScreen } from './run/DiagnosticRunScreen';

const INITIAL_STATE = { status: 'running' };

function describeResponseCounts(responseCounts) {
  const totalCount = sumBy(responseCounts, count => count);
  return totalCount < MIN_RESPONSE_COUNT
    ? `A check needs ${MIN_RESPONSE_COUNT} correct taps. This run had ${totalCount}.`
    : `A check needs at least ${MIN_PART_RESPONSE_COUNT} correct taps in each of its two parts.`;
}

export function DiagnosticRunPage() {
  const { clock, generateId } = useServices();
  const playHaptic = useHaptics();
  const [saveRun, isSaving] = useAsyncAction(useAppStore(store => store.saveDiagnosticRun));
  const [state, setState] = useState(INITIAL_STATE);
  const restartRun = () => setState(INITIAL_STATE);

  function finishRun({ responseCounts, metrics }) {
    if (metrics === null) {
      setState({ status: 'tooFewResponses', responseCounts });
      return;
    }
    const completedAt = clock.getTimestamp();
    const run = { id: generateId(), completedAt, date: toLocalDate(completedAt), ...metrics };
    playHaptic('success');
    setState({ status: 'completed', run });
    saveRun(run);
  }

  switch (state.status) {
    case 'running':
      return (
        <DiagnosticRunScreen
          onFinish={finishRun}
          onInterrupt={() => setState({ status: 'interrupted' })}
        />
      );
    case 'interrupted':
      return (
        <UncountedScreen
          icon={CirclePause}
          title="Run discarded"
          message="The check needs one unbroken minute, and this one was interrupted. Nothing was saved."
          onRestart={restartRun}
        />
      );
    case 'tooFewResponses':
      return (
        <UncountedScreen
          icon={TimerOff}
          title="Too few taps to count"
          message={describeResponseCounts(state.responseCounts)}
          onRestart={restartRun}
        />
      );
    default:
      return (
        <DiagnosticResultScreen
          run={state.run}
          isSaving={isSaving}
          onSave={() => saveRun(state.run)}
        />
      );
  }
}
