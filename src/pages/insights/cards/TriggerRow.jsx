import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Signpost from 'lucide-react-native/icons/signpost';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../shared/components/IconTile';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes, spacing } from '../../../shared/theme';
import { usePlanLink } from '../../common/plans/usePlanLink';

function describeChange(change) {
  return change === 0
    ? 'the same as the week before'
    : `${Math.abs(change)} ${change < 0 ? 'fewer' : 'more'} than the week before`;
}

function ChangeIndicator({ change }) {
  if (change === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        same
      </Text>
    );
  }
  const [Arrow, color] = change < 0 ? [ArrowDown, 'primary'] : [ArrowUp, 'amber'];
  return (
    <Row gap="none">
      <Arrow size={14} color={colors[color]} />
      <Text variant="caption" color={color}>
        {Math.abs(change)}
      </Text>
    </Row>
  );
}

/** One result of `listTriggerChanges`, as a button that opens the trigger's plan. */
export function TriggerRow({ trigger: { triggerId, count, change }, label, maximumCount }) {
  const { formatCount, formatNumber } = useFormatters();
  const { plan, openPlan } = usePlanLink(triggerId);
  const changeText = change === null ? '' : `, ${describeChange(change)}`;

  return (
    <Touchable
      aria-label={`${label}, ${formatCount(count, 'time')}${changeText}. ${plan ? 'Edit plan' : 'Make a plan'}`}
      onPress={openPlan}
      style={styles.row}
    >
      <Stack fill gap="xs">
        <Row gap="sm">
          <Text style={styles.label}>{label}</Text>
          {change !== null && <ChangeIndicator change={change} />}
          <Text variant="bodyStrong" align="right" style={styles.count}>
            {formatNumber(count)}
          </Text>
        </Row>
        <ProgressBar fraction={count / maximumCount} color="violet" />
      </Stack>
      <IconTile icon={plan ? Signpost : Plus} color={plan ? 'violet' : 'primary'} size={32} />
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
  label: { flex: 1 },
  count: { minWidth: spacing.xl },
});
