import * as v from 'valibot';

import { useAppStore } from '../../../services/store/StoreContext';
import { Chip } from '../../../shared/components/Chip';
import { FormSheet } from '../../../shared/components/FormSheet';
import { Row } from '../../../shared/components/Stack';
import { NumberField } from '../../../shared/components/TextField';
import { TAPER_UNIT_LABELS } from '../../../shared/content/taperTexts';
import { roundDose } from '../../../shared/domain/taperDays';
import { createNumberInputSchema } from '../../../shared/format/inputSchemas';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useToday } from '../../../shared/hooks/useNow';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { AMOUNT_INPUTS } from '../profileForm/unitInputs';

function createTotalSchema({ unit, limit }) {
  return v.object({
    total: createNumberInputSchema({
      emptyMessage: 'Enter the day’s total, or 0 for none.',
      minimum: 0,
      // A limit converted from devices can exceed the maximum for typed puffs.
      maximum: Math.max(AMOUNT_INPUTS[unit].maximum, 2 * limit),
      isInteger: unit === 'puff',
    }),
  });
}

/** Edits the total of `day`, an item of `listTaperDays`. */
export function DoseSheet({ day, unit, onClose }) {
  const { date, planned, actual } = day;
  const setDoseTotal = useAppStore(state => state.setDoseTotal);
  const today = useToday();
  const { formatAmount, formatInputNumber, formatRelativeDate } = useFormatters();
  const form = useSchemaForm({
    schema: createTotalSchema({ unit, limit: planned }),
    defaultValues: { total: actual === null ? '' : formatInputNumber(roundDose(actual)) },
  });

  async function saveTotal(total) {
    const { ok } = await setDoseTotal({ date, actual: total });
    if (ok) {
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={formatRelativeDate(date, today)}
      onSubmit={({ total }) => saveTotal(total)}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="total"
        label={`${TAPER_UNIT_LABELS[unit]} in total`}
        hint={`The limit for this day is ${formatAmount(planned, unit)}.`}
        autoFocus
        selectTextOnFocus
      />
      <Row wrap gap="sm">
        <Chip role="button" label="I used none" onPress={() => saveTotal(0)} />
        {actual !== null && (
          <Chip role="button" label="Mark as not logged" onPress={() => saveTotal(null)} />
        )}
      </Row>
    </FormSheet>
  );
}
