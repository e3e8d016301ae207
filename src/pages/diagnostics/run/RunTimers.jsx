import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import {
  DIAGNOSTIC_PARTS,
  PART_DURATION_MS,
} from '../../../shared/domain/diagnostics/diagnosticSession';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { MS_PER_SECOND } from '../../../shared/utils/calendar';

const TICK_INTERVAL_MS = 100;

/** Returns the whole seconds until the monotonic time `endsAt`, at least 1. */
function useRemainingSeconds(endsAt) {
  const { clock } = useServices();
  return useClockValue(
    () => Math.max(1, Math.ceil((endsAt - clock.getMonotonicTime()) / MS_PER_SECOND)),
    TICK_INTERVAL_MS,
  );
}

export function PartCountdown({ endsAt }) {
  const remainingSeconds = useRemainingSeconds(endsAt);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Starts in ${remainingSeconds}`}
      style={styles.countdown}
    >
      <Text variant="display">{remainingSeconds}</Text>
    </View>
  );
}

/** One bar for each part. */
export function RunProgress({ partIndex, partEndsAt }) {
  const remainingFraction = (useRemainingSeconds(partEndsAt) * MS_PER_SECOND) / PART_DURATION_MS;
  const completedParts = partIndex + Math.max(0, 1 - remainingFraction);

  return (
    <Row gap="xs">
      {DIAGNOSTIC_PARTS.map(({ id }, index) => (
        <Stack key={id} fill>
          <ProgressBar fraction={completedParts - index} color="blue" />
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
