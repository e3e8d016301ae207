import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { sizes, spacing } from '../../../shared/theme';
import { PlanPill } from '../../common/ifThenPlans/PlanPill';
import { useIfThenPlanLink } from '../../common/ifThenPlans/useIfThenPlanLink';

function formatDifference(change) {
  return `${Math.abs(change)} ${change < 0 ? 'fewer' : 'more'}`;
}

function describeChange(change) {
  return change === 0
    ? 'the same as the week before'
    : `${formatDifference(change)} than the week before`;
}

function ChangeCaption({ change }) {
  if (change === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        Same
      </Text>
    );
  }
  return (
    <Text variant="caption" color={change < 0 ? 'primary' : 'amber'}>
      {formatDifference(change)}
    </Text>
  );
}

/** One result of `listTriggerChanges`, as a button that opens the trigger's plan. */
export function TriggerRow({ trigger: { triggerId, count, change }, label, maximumCount }) {
  const { formatCount, formatNumber } = useFormatters();
  const { plan, openPlan } = useIfThenPlanLink(triggerId);
  const changeText = change === null ? '' : `, ${describeChange(change)}`;

  return (
    <Touchable
      aria-label={`${label}, ${formatCount(count, 'time')}${changeText}. ${plan ? 'Edit plan' : 'Make a plan'}`}
      onPress={openPlan}
      style={styles.row}
    >
      <Stack fill gap="xs">
        <Row gap="sm" align="flex-end">
          <Stack fill gap="none">
            <Text>{label}</Text>
            {change !== null && <ChangeCaption change={change} />}
          </Stack>
          <Text variant="headline">{formatNumber(count)}</Text>
        </Row>
        <ProgressBar fraction={count / maximumCount} color="violet" />
      </Stack>
      <PlanPill hasPlan={plan !== undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
