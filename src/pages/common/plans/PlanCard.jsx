import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { selectPlanResult } from '../../../services/store/insightSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { selectTriggerLabels } from '../../../services/store/triggerSlice';
import { Card } from '../../../shared/components/Card';
import { ProgressBar, SegmentedProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, gradients, sizes } from '../../../shared/theme';
import { usePlanCondition } from './usePlanCondition';

const MAX_SEGMENT_COUNT = 12;

function PlanResult({ plan }) {
  const { passedCount, totalCount } = useAppStore(state => selectPlanResult(state, plan));
  const labelsById = useAppStore(selectTriggerLabels);
  const { formatNumber } = useFormatters();

  if (totalCount === 0) {
    return (
      <Text variant="caption" color="textOnGradient">
        {`Not tested yet. Tag a craving “${labelsById[plan.triggerId]}” to see how it holds.`}
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      {totalCount <= MAX_SEGMENT_COUNT ? (
        <SegmentedProgressBar filledCount={passedCount} segmentCount={totalCount} />
      ) : (
        <ProgressBar fraction={passedCount / totalCount} />
      )}
      <Text variant="captionStrong">
        {`${formatNumber(passedCount)} of ${formatNumber(totalCount)} passed since this plan`}
      </Text>
    </Stack>
  );
}

/** A plan with its result, as a button that opens the editor. */
export function PlanCard({ plan }) {
  const navigation = useNavigation();
  const condition = usePlanCondition(plan);

  return (
    <Card
      gradient={gradients.mission}
      accessibilityHint="Edits this plan"
      onPress={() => navigation.navigate('IfThenPlanEditor', { planId: plan.id })}
    >
      <Row align="flex-start">
        <Stack fill gap="xs">
          <Text color="textOnGradient">{condition}</Text>
          <Text variant="headline">{plan.action}</Text>
        </Stack>
        <Pencil size={sizes.smallIcon} color={colors.textOnGradient} />
      </Row>
      <PlanResult plan={plan} />
    </Card>
  );
}
