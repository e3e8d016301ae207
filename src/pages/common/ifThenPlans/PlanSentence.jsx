import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { getPlanCondition } from '../../../shared/content/planSuggestions';
import { applyOpacity, colors, radii, spacing } from '../../../shared/theme';

const NODE_SIZE = 22;
const NODE_CORE_SIZE = 10;

function RailNode({ color }) {
  return (
    <View style={[styles.node, { backgroundColor: applyOpacity(color, 0.2) }]}>
      <View style={[styles.nodeCore, { backgroundColor: color }]} />
    </View>
  );
}

/** The two clauses of a plan on a rail. */
export function PlanSentence({ triggerId, action }) {
  const condition = getPlanCondition(triggerId, useAppStore(selectTriggerLabels));

  return (
    <View>
      <Row align="stretch">
        <Stack gap="none" align="center">
          <RailNode color={colors.violet} />
          <View style={styles.rail} />
        </Stack>
        <Text variant="bodyStrong" color="violet" style={styles.condition}>
          {`If ${condition},`}
        </Text>
      </Row>
      <Row align="flex-start">
        <RailNode color={colors.primary} />
        <Stack fill gap="xs">
          <Text variant="bodyStrong" color="primary">
            then I will…
          </Text>
          <Text variant="bodyLarge">{action}</Text>
        </Stack>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  node: { padding: (NODE_SIZE - NODE_CORE_SIZE) / 2, borderRadius: radii.pill },
  nodeCore: { width: NODE_CORE_SIZE, height: NODE_CORE_SIZE, borderRadius: radii.pill },
  rail: { flex: 1, width: 2, backgroundColor: colors.progressTrack },
  condition: { flex: 1, paddingBottom: spacing.md },
});
