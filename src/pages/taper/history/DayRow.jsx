import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { DOSE_FRACTION_DIGITS } from '../../../shared/domain/taperDays';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors, sizes, spacing } from '../../../shared/theme';
import { DayBar } from './DayBar';

function describeDose({ planned, actual }, { formatNumber }) {
  return actual === null
    ? 'Not logged'
    : `${formatNumber(actual, DOSE_FRACTION_DIGITS)} of ${formatNumber(planned)}`;
}

function DoseValue({ day, text, isEditable }) {
  if (day.actual !== null) {
    return (
      <>
        <Text variant="bodyStrong" color={day.overLimit ? 'amber' : 'text'}>
          {text}
        </Text>
        {isEditable && <Pencil size={sizes.smallIcon} color={colors.textSecondary} />}
      </>
    );
  }
  if (!isEditable) {
    return <Text color="textSecondary">{text}</Text>;
  }
  return (
    <>
      <Text variant="bodyStrong" color="primary">
        Add
      </Text>
      <Plus size={sizes.smallIcon} color={colors.primary} />
    </>
  );
}

/** An earlier `day` with its dose. `onEdit` receives the day; without it the row is read-only. */
export function DayRow({ day, today, maxDose, onEdit }) {
  const formatters = useFormatters();
  const dateText = formatters.formatShortDate(day.date, today);
  const doseText = describeDose(day, formatters);
  const isEditable = onEdit !== undefined;
  const Container = isEditable ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${dateText}: ${doseText}`}
      onPress={isEditable ? () => onEdit(day) : undefined}
      style={styles.row}
    >
      <Row gap="sm">
        <Row fill wrap gap="sm" align="baseline">
          <Text>{dateText}</Text>
          <Text variant="caption" color="textSecondary">
            {formatters.formatDate(day.date, 'shortWeekday')}
          </Text>
        </Row>
        <DoseValue day={day} text={doseText} isEditable={isEditable} />
      </Row>
      <DayBar day={day} maxDose={maxDose} />
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
});
