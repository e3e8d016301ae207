import Pencil from 'lucide-react-native/icons/pencil';

import { ListRow } from '../../shared/components/ListRow';
import { Text } from '../../shared/components/Text';
import { DOSE_FRACTION_DIGITS } from '../../shared/domain/taperDays';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** An earlier `day` with its logged dose. `onEdit` receives the day. */
export function DayRow({ day, today, onEdit }) {
  const { date, planned, actual, overLimit } = day;
  const { formatNumber, formatShortDate } = useFormatters();

  return (
    <ListRow
      title={formatShortDate(date, today)}
      titleVariant="body"
      value={actual === null ? 'Not logged' : undefined}
      trailingIcon={Pencil}
      onPress={() => onEdit(day)}
    >
      {actual !== null && (
        <Text variant="bodyStrong" color={overLimit ? 'amber' : 'text'}>
          {`${formatNumber(actual, DOSE_FRACTION_DIGITS)} of ${formatNumber(planned)}`}
        </Text>
      )}
    </ListRow>
  );
}
