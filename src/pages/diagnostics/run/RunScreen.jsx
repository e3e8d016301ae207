import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { OUTCOME_TEXTS, PART_TEXTS } from '../../../shared/content/diagnostics';
import { getCurrentTrial, isCorrectResult, PARTS } from '../../../shared/domain/diagnosticSession';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useKeepAwake } from '../../../shared/hooks/useKeepAwake';
import { sizes } from '../../../shared/theme';
import { Radar } from './Radar';
import { ResponsePads } from './ResponsePads';
import { PartCountdown, RunProgress } from './RunTimers';
import { useDiagnosticSession } from './useDiagnosticSession';
import { useInterruption } from './useInterruption';

const MAX_RADAR_HEIGHT_FRACTION = 0.48;
// A non-breaking space keeps the line's height, so the radar does not move.
const EMPTY_FEEDBACK = { text: '\u00A0' };

function getFeedback({ phase, partIndex, results }) {
  if (phase === 'countdown') {
    return { text: 'Get ready', color: 'textSecondary' };
  }
  const result = results.at(-1);
  if (result?.partIndex !== partIndex) {
    return EMPTY_FEEDBACK;
  }
  return {
    text: OUTCOME_TEXTS[result.outcome] ?? `${Math.round(result.reactionMs)} ms`,
    color: isCorrectResult(result) ? 'textSecondary' : 'amber',
  };
}

function PartHeading({ partIndex }) {
  const { title, instruction } = PART_TEXTS[PARTS[partIndex].id];
  useAnnouncement(`${title}. ${instruction}`);

  return (
    <Stack gap="sm">
      <Text variant="label" color="blue" align="center">
        Part {partIndex + 1} of {PARTS.length}
      </Text>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {instruction}
      </Text>
    </Stack>
  );
}

export function RunScreen({ onFinish, onInterrupt }) {
  const { session, handleTouchDown } = useDiagnosticSession(onFinish);
  const { width, height } = useWindowDimensions();
  useInterruption(onInterrupt);
  useKeepAwake();

  const { phase, phaseEndsAt, partIndex, partEndsAt } = session;
  const radarSize = Math.min(width - 2 * sizes.screenMargin, height * MAX_RADAR_HEIGHT_FRACTION);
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
        <View style={{ width: radarSize, height: radarSize }}>
          <Radar />
          {phase === 'countdown' ? (
            <PartCountdown endsAt={phaseEndsAt} />
          ) : (
            <ResponsePads
              partId={PARTS[partIndex].id}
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
