import { useStore } from 'zustand';

import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { getMultiplier, getTracingScore } from '../../../shared/domain/games/tracingRun';
import { formatCountdown } from '../../../shared/format/durations';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { Readout } from '../Readout';

function getInstruction(run, isRunning) {
  if (!isRunning) {
    return run.elapsedMs === 0 ? 'Hold the comet to start' : 'Hold the comet to continue';
  }
  return run.isOnTarget ? 'Stay inside the ring' : 'Catch the comet';
}

/** The only component that renders on every sample of a run. */
export function RunStatus({ course, runStore, isRunning }) {
  const run = useStore(runStore);
  const { formatNumber } = useFormatters();

  return (
    <Stack gap="sm">
      <Row>
        <Readout label="Score" value={formatNumber(getTracingScore(run))} />
        <Readout
          label="Combo"
          value={`×${getMultiplier(run)}`}
          color={course.color}
          align="center"
        />
        <Readout
          label="Time"
          value={formatCountdown(course.durationMs - run.elapsedMs)}
          align="flex-end"
        />
      </Row>
      <ProgressBar fraction={run.elapsedMs / course.durationMs} color={course.color} />
      {/* A second line would resize the field during a run. */}
      <Text
        variant="bodyStrong"
        color={isRunning && run.isOnTarget ? 'textSecondary' : 'text'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {getInstruction(run, isRunning)}
      </Text>
    </Stack>
  );
}
