import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../services/store/slices/triggerSlice';
import { Card } from '../../shared/components/Card';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getPlanCondition } from '../../shared/content/planSuggestions';
import { colors, gradients, sizes, spacing } from '../../shared/theme';

/** Shows one of the non-empty `plans`. With several, a press shows the next. */
export function PlanReminder({ plans }) {
  const [pressCount, setPressCount] = useState(0);
  const planIndex = pressCount % plans.length;
  const plan = plans[planIndex];
  const condition = getPlanCondition(plan.triggerId, useAppStore(selectTriggerLabels));
  const hasOtherPlans = plans.length > 1;
  const buttonProps = hasOtherPlans && {
    accessibilityHint: 'Shows your next plan',
    onPress: () => setPressCount(pressCount + 1),
  };

  return (
    <Card accessible gradient={gradients.accent} style={styles.card} {...buttonProps}>
      <Row gap="sm">
        <Stack fill gap="none">
          <Text variant="caption" color="textOnGradient">
            {`If ${condition}, then I will…`}
          </Text>
          <Text variant="bodyStrong">{plan.action}</Text>
        </Stack>
        {hasOtherPlans && (
          <Row gap="none">
            <Text
              variant="caption"
              color="textOnGradient"
            >{`${planIndex + 1} of ${plans.length}`}</Text>
            <ChevronRight size={sizes.smallIcon} color={colors.textOnGradient} />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
