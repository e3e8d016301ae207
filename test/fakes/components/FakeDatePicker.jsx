import moment from 'moment';
import * as v from 'valibot';

import { Button } from '../../../src/shared/components/Button';
import { Sheet } from '../../../src/shared/components/Sheet';
import { TextField } from '../../../src/shared/components/TextField';
import { useSchemaForm } from '../../../src/shared/hooks/useSchemaForm';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes typed text where the phone shows its calendar or wheel, and enforces the same bounds. */
export function FakeDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const schema = v.object({
    text: v.pipe(
      v.string(),
      v.check(text => moment(text, FORMATS[mode], true).isValid(), `Use ${FORMATS[mode]}.`),
      v.check(text => !minimumDate || text >= minimumDate, `The earliest date is ${minimumDate}.`),
      v.check(text => !maximumDate || text <= maximumDate, `The latest date is ${maximumDate}.`),
    ),
  });
  const form = useSchemaForm({ schema, defaultValues: { text: value } });

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label={`Set ${mode}`} onPress={form.handleSubmit(({ text }) => onConfirm(text))} />
      }
    >
      <TextField
        control={form.control}
        name="text"
        label={FORMATS[mode]}
        hint="On a phone, the system picker opens here."
        autoFocus
      />
    </Sheet>
  );
}
