import { StyleSheet, View } from 'react-native';

import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { OUTCOME_TEXTS, PART_TEXTS } from '../../../shared/content/diagnostics';
import {
  DIAGNOSTIC_PARTS,
  getCurrentTrial,
  isCorrectResult,
} from '../../../shared/domain/diagnostics/diagnosticSession';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useBackConfirmation } from '../../../shared/hooks/useBackConfirmation';
import { useContentWidth } from '../../../shared/hooks/useContentWidth';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import { Radar } from './Radar';
import { ResponsePads } from './ResponsePads';
import { PartCountdown, RunProgress } from './RunTimers';
import { useDiagnosticSession } from './useDiagnosticSession';
import { useInterruption } from './useInterruption';

// A non-breaking space keeps the line's height, so the radar does not move.
const EMPTY_FEEDBACK = { text: '\u00A0' };

function getFeedback({ phase, partIndex, results }) {
  if (phase === 'countdown') {
    return { text: 'Get ready', color: 'textSecondary' };
  }
  const result = results.at(-1);
  // The previous trial's "Missed" below a decoy would read as a prompt to tap it.
  const canShowDecoy = phase === 'stimulus' && DIAGNOSTIC_PARTS[partIndex].hasDecoys;
  if (canShowDecoy || result?.partIndex !== partIndex) {
    return EMPTY_FEEDBACK;
  }
  return {
    text: OUTCOME_TEXTS[result.outcome] ?? `${Math.round(result.reactionMs)} ms`,
    color: isCorrectResult(result) ? 'textSecondary' : 'amber',
  };
}

function PartHeading({ partIndex }) {
  const { title, instruction } = PART_TEXTS[DIAGNOSTIC_PARTS[partIndex].id];
  useAnnouncement(`${title}. ${instruction}`);

  return (
    <CenteredHeading
      overline={`Part ${partIndex + 1} of ${DIAGNOSTIC_PARTS.length}`}
      overlineColor="blue"
      title={title}
      message={instruction}
    />
  );
}

export function DiagnosticRunScreen({ onFinish, onInterrupt }) {
  const { session, handleTouchDown } = useDiagnosticSession(onFinish);
  const maxRadarSize = useContentWidth();
  useInterruption(onInterrupt);
  useBackConfirmation('Go back again to discard this run.');
  useKeepAwake();

  const { phase, phaseEndsAt, partIndex, partEndsAt } = session;
  const feedback = getFeedback(session);

  return (
    <Screen
      glow="blue"
      isScrollEnabled={false}
      header={
        <ScreenHeader leadingButton="close">
          <RunProgress partIndex={partIndex} partEndsAt={partEndsAt} />
        </ScreenHeader>
      }
    >
      <PartHeading partIndex={partIndex} />
      <Stack fill gap="xl" align="center" justify="center">
        <View style={[styles.radar, { maxHeight: maxRadarSize }]}>
          <Radar />
          {phase === 'countdown' ? (
            <PartCountdown endsAt={phaseEndsAt} />
          ) : (
            <ResponsePads
              partId={DIAGNOSTIC_PARTS[partIndex].id}
              visibleTrial={phase === 'stimulus' ? getCurrentTrial(session) : null}
              onTouchDown={handleTouchDown}
            />
          )}
        </View>
        <Text variant="subtitle" color={feedback.color}>
          {feedback.text}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  radar: { flex: 1, aspectRatio: 1 },
});
