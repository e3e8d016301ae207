import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../services/store/slices/insightSlice';
import { FormScreen, FormSection } from '../../shared/components/FormScreen';
import { Notice } from '../../shared/components/Notice';
import { Stack } from '../../shared/components/Stack';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { PlanArtwork } from './PlanArtwork';
import { ActionField, TriggerField } from './PlanFields';
import { PlanFormSchema } from './planFormSchema';
import { usePlanActions } from './usePlanActions';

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
  // In a short viewport, the hero would push the actions off the screen.
  const isViewportShort = useIsViewportShort();

  return (
    <FormScreen
      form={form}
      title={plan ? 'Edit plan' : 'New plan'}
      heroProps={!isViewportShort && { artwork: <PlanArtwork control={form.control} /> }}
      submitLabel="Save plan"
      deleteLabel="Delete plan"
      onSubmit={savePlan}
      onDelete={plan && deletePlan}
    >
      <Stack gap="xl">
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
