import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';

import { Card } from '../../shared/components/Card';
import { RowContent } from '../../shared/components/ListRow';
import { Text } from '../../shared/components/Text';
import { toLocalDate, toLocalTime } from '../../shared/domain/calendar';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useToday } from '../../shared/hooks/useNow';
import { colors } from '../../shared/theme';

/** The amount, time and note of the slip `entry`, as a button that calls `onEdit`. */
export function SlipDetails({ entry, onEdit }) {
  const today = useToday();
  const { formatAmount, formatRelativeDate, formatTime } = useFormatters();
  const amountText = formatAmount(entry.amount, entry.unit);
  const dateText = formatRelativeDate(toLocalDate(entry.at, entry.utcOffsetMinutes), today);
  const timeText = formatTime(toLocalTime(entry.at, entry.utcOffsetMinutes));

  return (
    <Card accessibilityHint="Edits the amount, time and note" onPress={onEdit}>
      <RowContent
        icon={Clock}
        iconColor="blue"
        title={amountText}
        description={`${dateText} at ${timeText}`}
      >
        <Pencil size={18} color={colors.textSecondary} />
      </RowContent>
      {entry.note !== '' && <Text color="textSecondary">{entry.note}</Text>}
    </Card>
  );
}
