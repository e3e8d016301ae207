import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField, TimeField } from '../../../shared/components/DateTimeFields';
import { Field, FieldError } from '../../../shared/components/Field';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import {
  isFromOtherTimeZone,
  resolveNewTimestamp,
  toDateAndTime,
} from '../../../shared/domain/log/entryTime';
import { useClockValue } from '../../../shared/hooks/clockHooks';
import { useServices } from '../../../shared/hooks/useServices';
import { toLocalDate } from '../../../shared/utils/calendar';

const OFFSET_LABEL = 'How long ago';
const CUSTOM_OFFSET = 'custom';
const OFFSET_OPTIONS = [
  { value: 0, label: 'Now' },
  { value: 15, label: '15 min' },
  { value: 60, label: '1 h' },
  { value: 180, label: '3 h' },
  { value: CUSTOM_OFFSET, label: 'Other' },
];

function OffsetField({ selection, error, onChange }) {
  const { clock } = useServices();

  function selectOffset(offset) {
    onChange(
      offset === CUSTOM_OFFSET
        ? toDateAndTime({ at: resolveNewTimestamp(selection, clock.getTimestamp()) })
        : { minutesAgo: offset },
    );
  }

  return (
    <Field label={OFFSET_LABEL} error={error}>
      <SegmentedControl
        label={OFFSET_LABEL}
        options={OFFSET_OPTIONS}
        value={selection.minutesAgo ?? CUSTOM_OFFSET}
        onChange={selectOffset}
      />
    </Field>
  );
}

/** `utcOffsetMinutes` is the offset of `selection`, or undefined for the device time zone. */
function DateAndTimeFields({ selection, utcOffsetMinutes, onChange }) {
  const today = useClockValue(now => toLocalDate(now, utcOffsetMinutes));

  return (
    <Row wrap align="flex-start">
      <DateField
        label="Date"
        value={selection.date}
        maximumDate={today}
        onChange={date => onChange({ ...selection, date })}
        style={styles.picker}
      />
      <TimeField
        label="Time"
        value={selection.time}
        onChange={time => onChange({ ...selection, time })}
        style={styles.picker}
      />
    </Row>
  );
}

/** Edits a time selection. Only a new entry is offered the offsets from now. */
export function EntryTimeField({ control, name, entry }) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const hasOtherTimeZone = entry !== undefined && isFromOtherTimeZone(entry);

  function changeSelection(selection) {
    field.onChange(selection);
    // A picker has no blur event, and the form validates a field from its first blur.
    field.onBlur();
  }

  return (
    <Stack>
      {entry === undefined ? (
        <OffsetField selection={field.value} error={error} onChange={changeSelection} />
      ) : (
        <FieldError message={error} />
      )}
      {field.value.minutesAgo === undefined && (
        <DateAndTimeFields
          selection={field.value}
          utcOffsetMinutes={hasOtherTimeZone ? entry.utcOffsetMinutes : undefined}
          onChange={changeSelection}
        />
      )}
      {hasOtherTimeZone && (
        <Text variant="caption" color="textSecondary">
          In the time zone where you logged it.
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1 },
});
