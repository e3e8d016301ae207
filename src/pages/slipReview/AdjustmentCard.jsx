import Pin from 'lucide-react-native/icons/pin';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTriggerLabels } from '../../services/store/slices/triggerSlice';
import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { RECENT_TRIGGER_DAYS } from '../../shared/domain/sos/protocolSelection';
import { colors, gradients, sizes } from '../../shared/theme';

function describeReason({ triggerId, triggerCount }, labelsById) {
  if (triggerId === null) {
    return 'It fits many kinds of craving.';
  }
  const label = labelsById[triggerId];
  return triggerCount > 1
    ? `“${label}” came up ${triggerCount} times in the last ${RECENT_TRIGGER_DAYS} days.`
    : `It’s a good match for “${label}.”`;
}

/** `adjustment` is the result of `suggestAdjustment`. */
export function AdjustmentCard({ adjustment }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { protocol, precedingProtocol } = adjustment;
  const positionText = precedingProtocol
    ? `We’ll pin this in SOS, right after “${precedingProtocol.title}.”`
    : 'We’ll pin this to the top of SOS.';

  return (
    <Card accessible gradient={gradients.accent} gap="xs">
      <Row gap="sm">
        <Pin size={sizes.smallIcon} color={colors.textOnGradient} />
        <Text variant="label" color="textOnGradient">
          One adjustment
        </Text>
      </Row>
      <Text variant="headline">
        {precedingProtocol ? `Add a backup: ${protocol.title}` : `Put “${protocol.title}” first`}
      </Text>
      <Text>
        {describeReason(adjustment, labelsById)} {positionText}
      </Text>
    </Card>
  );
}
