import * as v from 'valibot';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { FormSheet } from '../../shared/components/FormSheet';
import { NumberField, TextField } from '../../shared/components/TextField';
import { useToast } from '../../shared/components/Toast';
import { MAX_GOAL_NAME_LENGTH } from '../../shared/domain/records/savingsGoalRecords';
import { calculateYearlySavings } from '../../shared/domain/savings';
import { createNumberInputSchema, createTextInputSchema } from '../../shared/format/inputSchemas';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { MONTHS_PER_YEAR } from '../../shared/utils/calendar';

const MAX_PRICE = 1_000_000_000;

const GoalFormSchema = v.object({
  name: createTextInputSchema({
    maxLength: MAX_GOAL_NAME_LENGTH,
    emptyMessage: 'Give your goal a name.',
  }),
  price: createNumberInputSchema({
    emptyMessage: 'Enter what it costs.',
    minimum: 1,
    maximum: MAX_PRICE,
  }),
});

/** Edits or deletes `goal`. Without `goal` it starts a new one. */
export function GoalSheet({ goal, onClose }) {
  const currency = useAppStore(state => selectProfile(state).currency);
  const startSavingsGoal = useAppStore(state => state.startSavingsGoal);
  const updateSavingsGoal = useAppStore(state => state.updateSavingsGoal);
  const deleteSavingsGoal = useAppStore(state => state.deleteSavingsGoal);
  const restoreSavingsGoal = useAppStore(state => state.restoreSavingsGoal);
  const showToast = useToast();
  const monthlySavings = useProgressValue(calculateYearlySavings) / MONTHS_PER_YEAR;
  const { formatInputNumber, formatWholeMoney } = useFormatters();
  const form = useSchemaForm({
    schema: GoalFormSchema,
    defaultValues: {
      name: goal?.name ?? '',
      price: goal?.currency === currency ? formatInputNumber(goal.price) : '',
    },
  });
  const savingsHint = `Quitting saves you about ${formatWholeMoney(monthlySavings, currency)} a month.`;

  async function saveGoal(fields) {
    const { ok } = await (goal ? updateSavingsGoal(goal.id, fields) : startSavingsGoal(fields));
    if (ok) {
      onClose();
    }
  }

  async function deleteGoal() {
    const { ok } = await deleteSavingsGoal(goal.id);
    if (ok) {
      onClose();
      showToast({ message: 'Goal deleted.', onUndo: () => restoreSavingsGoal(goal) });
    }
  }

  return (
    <FormSheet
      form={form}
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel="Save goal"
      deleteLabel="Delete goal"
      onSubmit={saveGoal}
      onDelete={goal && deleteGoal}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="What are you saving for?"
        placeholder="A weekend away"
        characterLimit={MAX_GOAL_NAME_LENGTH}
        autoFocus={!goal}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <NumberField
        control={form.control}
        name="price"
        label="Price"
        suffix={currency}
        hint={monthlySavings > 0 ? savingsHint : undefined}
      />
    </FormSheet>
  );
}
