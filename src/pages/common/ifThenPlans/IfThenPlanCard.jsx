import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { useInsightValue } from '../../../services/store/hooks/insightHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../../services/store/slices/triggerSlice';
import { Card } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Stack';
import { getCenteredViewBox } from '../../../shared/components/svg/Drawing';
import { SegmentedRing } from '../../../shared/components/svg/SegmentedRing';
import { Text } from '../../../shared/components/Text';
import { calculateIfThenPlanResult } from '../../../shared/domain/insights/ifThenPlans';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes, spacing } from '../../../shared/theme';
import { clampNumber } from '../../../shared/utils/numbers';
import { PlanSentence } from './PlanSentence';

const MAX_SEGMENT_COUNT = 8;

function ResultRing({ passedCount, totalCount }) {
  const segmentCount = clampNumber(totalCount, 1, MAX_SEGMENT_COUNT);

  return (
    <Svg width={sizes.icon} height={sizes.icon} viewBox={getCenteredViewBox(sizes.icon)}>
      <SegmentedRing
        radius={9.5}
        segmentCount={segmentCount}
        filledCount={totalCount === 0 ? 0 : Math.floor((segmentCount * passedCount) / totalCount)}
        gapDegrees={segmentCount === 1 ? 0 : 26}
        strokeWidth={3}
        color={colors.primary}
      />
    </Svg>
  );
}

function PlanResult({ plan }) {
  const { passedCount, totalCount } = useInsightValue(
    useCallback(records => calculateIfThenPlanResult(records, plan), [plan]),
  );
  const labelsById = useAppStore(selectTriggerLabels);
  const { formatNumber } = useFormatters();

  return (
    <Row style={styles.result}>
      <ResultRing passedCount={passedCount} totalCount={totalCount} />
      {totalCount === 0 ? (
        <Text fill variant="caption" color="textSecondary">
          {`Not tested yet. Tag a craving “${labelsById[plan.triggerId]}” to see how it holds.`}
        </Text>
      ) : (
        <Text fill variant="captionStrong">
          {`${formatNumber(passedCount)} of ${formatNumber(totalCount)} passed since this plan`}
        </Text>
      )}
      <Pencil size={sizes.smallIcon} color={colors.textSecondary} />
    </Row>
  );
}

/** A plan with its result, as a button that opens the editor. */
export function IfThenPlanCard({ plan }) {
  const navigation = useNavigation();

  return (
    <Card
      accessibilityHint="Edits this plan"
      onPress={() => navigation.navigate('IfThenPlanEditor', { planId: plan.id })}
    >
      <PlanSentence triggerId={plan.triggerId} action={plan.action} />
      <PlanResult plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
