import { useState } from 'react';
import * as v from 'valibot';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../services/store/slices/insightSlice';
import { FormScreen, FormSection } from '../../shared/components/FormScreen';
import { Notice } from '../../shared/components/Notice';
import { Stack } from '../../shared/components/Stack';
import { MAX_PLAN_ACTION_LENGTH } from '../../shared/domain/records/insightRecords';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { ActionField, PlanPreview, TriggerField } from './PlanFields';
import { usePlanActions } from './usePlanActions';

const PlanFormSchema = v.object({
  triggerId: v.string('Choose the trigger this plan is for.'),
  action: createTextInputSchema({
    maxLength: MAX_PLAN_ACTION_LENGTH,
    emptyMessage: 'Choose what you’ll do, or write your own.',
  }),
});

/** Params: `planId` to edit a plan, or the optional `triggerId` of a new one. */
export function IfThenPlanEditorPage({ route }) {
  const { planId, triggerId } = route.params;
  const plans = useAppStore(selectIfThenPlans);
  // Read once, so that the form stays on screen between deleting the plan and leaving the page.
  const [plan] = useState(() => plans.find(({ id }) => id === planId));
  const form = useSchemaForm({
    schema: PlanFormSchema,
    defaultValues: { triggerId: plan?.triggerId ?? triggerId, action: plan?.action ?? '' },
  });
  const { leavePage, discardSheet } = useDiscardGuard(form.formState.isDirty);
  const { savePlan, deletePlan } = usePlanActions({ plan, leavePage });

  return (
    <FormScreen
      form={form}
      glow="violet"
      title={plan ? 'Edit plan' : 'New plan'}
      submitLabel="Save plan"
      deleteLabel="Delete plan"
      onSubmit={savePlan}
      onDelete={plan && deletePlan}
    >
      <Stack>
        <PlanPreview control={form.control} />
        <FormSection name="triggerId">
          <TriggerField control={form.control} />
        </FormSection>
        <FormSection name="action">
          <ActionField control={form.control} />
        </FormSection>
        {plan && <Notice message="Changing a plan restarts its results." />}
      </Stack>
      {discardSheet}
    </FormScreen>
  );
}
