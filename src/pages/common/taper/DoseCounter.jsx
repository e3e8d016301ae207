import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { ProgressBar, SegmentedProgressBar } from '../../../shared/components/ProgressBar';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { TAPER_UNIT_LABELS } from '../../../shared/content/taperTexts';
import { DOSE_FRACTION_DIGITS } from '../../../shared/domain/taperDays';
import { getLastDoseTimestamp } from '../../../shared/domain/taperDoses';
import { formatDuration } from '../../../shared/format/durations';
import { useNow } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { colors } from '../../../shared/theme';
import { MS_PER_MINUTE } from '../../../shared/utils/calendar';
import { DoseButtons } from './DoseButtons';
import { useDoseSheet } from './useDoseSheet';

const MAX_SEGMENT_COUNT = 20;

function DoseBar({ day: { planned, actual, overLimit }, unit }) {
  const dose = actual ?? 0;
  const color = overLimit ? 'amber' : 'primary';
  if (unit === 'ml' || planned > MAX_SEGMENT_COUNT) {
    return <ProgressBar fraction={dose / planned} color={color} />;
  }
  return <SegmentedProgressBar filledCount={dose} segmentCount={planned} color={color} />;
}

function describeTotal({ planned, actual, overLimit }) {
  if (actual === null) {
    return 'Not logged yet. Tap + as you go.';
  }
  if (overLimit) {
    return 'Above today’s limit';
  }
  return actual < planned ? 'Within today’s limit' : 'At today’s limit';
}

function describeLastDose({ plan, currentDay, records }, now) {
  const { date, actual } = currentDay;
  if (actual === null && date === plan.startDate) {
    return 'Include any you’ve already had today.';
  }
  const lastDoseAt = getLastDoseTimestamp(records.taperDays, date);
  if (lastDoseAt === null) {
    return describeTotal(currentDay);
  }
  const elapsedMs = now - lastDoseAt;
  const elapsedText = elapsedMs < MS_PER_MINUTE ? 'just now' : `${formatDuration(elapsedMs)} ago`;
  return actual === null ? `Not logged yet · Last one ${elapsedText}` : `Last one ${elapsedText}`;
}

function getDoseColor({ actual, overLimit }) {
  if (actual === null) {
    return 'textPlaceholder';
  }
  return overLimit ? 'amber' : 'text';
}

function LastDoseText({ taper }) {
  const now = useNow();
  return (
    <Text variant="caption" color="textSecondary">
      {describeLastDose(taper, now)}
    </Text>
  );
}

/** Today's dose against its limit, with the controls that change it. */
export function DoseCounter({ taper }) {
  const { currentDay } = taper;
  const { planned, actual } = currentDay;
  const { unit } = taper.plan;
  const { formatNumber } = useFormatters();
  const { editDay, doseSheet } = useDoseSheet(unit);
  const label = `${TAPER_UNIT_LABELS[unit]} today`;
  const doseText = actual === null ? null : formatNumber(actual, DOSE_FRACTION_DIGITS);

  return (
    <Stack>
      <Row gap="sm">
        <Touchable
          aria-label={`${label}: ${doseText ?? 'not logged'}, limit ${formatNumber(planned)}`}
          accessibilityHint="Type today’s total"
          onPress={() => editDay(currentDay)}
          style={styles.total}
        >
          <Row gap="sm">
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Pencil size={13} color={colors.textSecondary} />
          </Row>
          <Row wrap gap="xs" align="baseline">
            <Text variant="largeTitle" color={getDoseColor(currentDay)}>
              {doseText ?? formatNumber(0)}
            </Text>
            <Text
              variant="headline"
              color="textSecondary"
            >{`of\u00A0${formatNumber(planned)}`}</Text>
          </Row>
        </Touchable>
        <DoseButtons day={currentDay} unit={unit} />
      </Row>
      <DoseBar day={currentDay} unit={unit} />
      <LastDoseText taper={taper} />
      {doseSheet}
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
  label: { flexShrink: 1 },
});
