import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProtocolCatalog } from '../../services/store/slices/sosSlice';
import { selectTriggerLabels } from '../../services/store/slices/triggerSlice';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/RowContent';
import { Row } from '../../shared/components/Stack';
import { MIN_STRONG_INTENSITY, RISE_WINDOW_DAYS } from '../../shared/domain/insights/earlyWarning';
import { chooseDefaultProtocol } from '../../shared/domain/sos/protocolSelection';
import { useToday } from '../../shared/hooks/clockHooks';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { addDays } from '../../shared/utils/calendar';
import { useIfThenPlanLink } from '../common/ifThenPlans/useIfThenPlanLink';

function describeWarning({ type, count, totalCount }, { triggerLabel, firstWeekday }) {
  if (type === 'dominantTrigger') {
    const shareText =
      count === totalCount ? `all ${count} of your` : `${count} of your ${totalCount}`;
    return {
      icon: Crosshair,
      title: `“${triggerLabel}” keeps coming up`,
      description: `It was behind ${shareText} cravings in the last 7 days.`,
    };
  }
  return {
    icon: TrendingUp,
    title: 'Strong cravings are up',
    description: `You’ve had ${count} since ${firstWeekday}, each rated ${MIN_STRONG_INTENSITY} or higher.`,
  };
}

/** `warning` is the result of `findEarlyWarning`. */
export function EarlyWarningCard({ warning }) {
  const navigation = useNavigation();
  const labelsById = useAppStore(selectTriggerLabels);
  const protocol = chooseDefaultProtocol(useAppStore(selectProtocolCatalog), warning.triggerCounts);
  const triggerId = warning.triggerCounts[0]?.triggerId ?? null;
  const { plan, openPlan } = useIfThenPlanLink(triggerId);
  const today = useToday();
  const { formatDate } = useFormatters();
  const content = describeWarning(warning, {
    triggerLabel: labelsById[triggerId],
    firstWeekday: formatDate(addDays(today, 1 - RISE_WINDOW_DAYS), 'weekday'),
  });

  return (
    <Card>
      <RowContent iconColor="amber" {...content} />
      <Row wrap gap="sm">
        <Button
          isCompact
          variant="secondary"
          label={`Start “${protocol.title}”`}
          onPress={() => navigation.navigate('SosMission', { protocolId: protocol.id })}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={plan ? 'Edit plan' : 'Make a plan'}
          onPress={openPlan}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
