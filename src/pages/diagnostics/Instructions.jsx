import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { PART_TEXTS } from '../../shared/content/diagnostics';
import {
  DIAGNOSTIC_PARTS,
  PART_DURATION_MS,
} from '../../shared/domain/diagnostics/diagnosticSession';
import { MS_PER_SECOND } from '../../shared/utils/calendar';
import { Radar } from './run/Radar';
import { Stimulus } from './run/Stimulus';

function PartIllustration({ hasDecoys }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Radar />
      <View style={[styles.stimulus, hasDecoys ? styles.signal : styles.target]}>
        <Stimulus />
      </View>
      {hasDecoys && (
        <View style={[styles.stimulus, styles.decoy]}>
          <Stimulus isDecoy />
        </View>
      )}
    </View>
  );
}

export function Instructions() {
  return DIAGNOSTIC_PARTS.map(({ id, hasDecoys }, index) => (
    <Card key={id} accessible>
      <Row gap="lg">
        <PartIllustration hasDecoys={hasDecoys} />
        <Stack fill gap="xs">
          <Text variant="label" color="textSecondary">
            Part {index + 1} · {PART_DURATION_MS / MS_PER_SECOND} seconds
          </Text>
          <Text variant="headline">{PART_TEXTS[id].title}</Text>
          <Text variant="caption" color="textSecondary">
            {PART_TEXTS[id].instruction}
          </Text>
        </Stack>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  illustration: { width: 72, height: 72 },
  stimulus: { position: 'absolute', width: 38, height: 38 },
  target: { top: 6, right: 6 },
  signal: { top: 17, left: 2 },
  decoy: { top: 18, right: 2 },
});
