import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { FormSheet } from '../../../shared/components/FormSheet';
import { NumberField } from '../../../shared/components/TextField';
import { useToast } from '../../../shared/components/Toast';
import { TAPER_UNIT_LABELS } from '../../../shared/content/taperTexts';
import { roundDose } from '../../../shared/domain/taperDays';
import { createNumberInputSchema } from '../../../shared/format/inputSchemas';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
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
  const showToast = useToast();
  const today = useToday();
  const { formatAmount, formatInlineDate, formatInputNumber } = useFormatters();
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

  async function deleteTotal() {
    const { ok } = await setDoseTotal({ date, actual: null });
    if (ok) {
      onClose();
      showToast({ message: 'Total deleted.', onUndo: () => setDoseTotal({ date, actual }) });
    }
  }

  return (
    <FormSheet
      form={form}
      title={`Total for ${formatInlineDate(date, today)}`}
      deleteLabel="Delete total"
      onDelete={actual === null ? undefined : deleteTotal}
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
      <Button isCompact variant="secondary" label="I used none" onPress={() => saveTotal(0)} />
    </FormSheet>
  );
}
