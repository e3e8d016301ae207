import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateField, TimeField } from '../../../shared/components/DateTimeFields';
import { FieldError } from '../../../shared/components/Field';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Row, Stack } from '../../../shared/components/Stack';
import { useToday } from '../../../shared/hooks/clockHooks';
import {
  EARLIEST_QUIT_DATE,
  getFutureQuitDateRange,
  QUIT_DATE_ERROR_NAMES,
} from './profileFormSchemas';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Right now' },
  { value: 'future', label: 'Pick a day' },
  { value: 'past', label: 'Already quit' },
];

function PastQuitFields({ form }) {
  const { control } = form;
  const today = useToday();
  const date = useController({ control, name: 'pastDate' });
  const time = useController({ control, name: 'pastTime' });

  // The date and the time are validated together, and the error belongs to pastTime.
  function changeField(field, value) {
    field.onChange(value);
    form.trigger('pastTime');
  }

  return (
    <Stack gap="sm">
      <FieldError message={time.fieldState.error?.message} />
      <Row wrap align="flex-start">
        <DateField
          label="Quit date"
          value={date.field.value}
          onChange={value => changeField(date.field, value)}
          minimumDate={EARLIEST_QUIT_DATE}
          maximumDate={today}
          style={styles.picker}
        />
        <TimeField
          label="Time"
          value={time.field.value}
          onChange={value => changeField(time.field, value)}
          style={styles.picker}
        />
      </Row>
    </Stack>
  );
}

function FutureQuitField({ control }) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'futureDate' });

  return (
    <DateField
      label="Quit date"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...getFutureQuitDateRange(today)}
    />
  );
}

/** The fields of `createQuitDateSchema`. */
export function QuitDateFields({ form }) {
  const { control } = form;
  const { field } = useController({ control, name: 'quitTiming' });

  function selectTiming(quitTiming) {
    field.onChange(quitTiming);
    form.trigger(QUIT_DATE_ERROR_NAMES);
  }

  return (
    <Stack gap="lg">
      <SegmentedControl
        label="When you quit"
        options={TIMING_OPTIONS}
        value={field.value}
        onChange={selectTiming}
      />
      {field.value === 'past' && <PastQuitFields form={form} />}
      {field.value === 'future' && <FutureQuitField control={control} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1 },
});
