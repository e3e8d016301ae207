import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../services/store/slices/insightSlice';
import { Button } from '../../shared/components/Button';
import { FormScrollView } from '../../shared/components/FormScrollView';
import { IconButton } from '../../shared/components/IconButton';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { MAX_PLAN_ACTION_LENGTH } from '../../shared/domain/records/insightRecords';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { useScrollToError } from '../../shared/hooks/useScrollToError';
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
  const { scrollRef, recordFieldLayout, scrollToError } = useScrollToError();
  const { control, formState, handleSubmit } = useSchemaForm({
    schema: PlanFormSchema,
    defaultValues: { triggerId: plan?.triggerId ?? triggerId, action: plan?.action ?? '' },
  });
  const { leavePage, discardSheet } = useDiscardGuard(formState.isDirty);
  const { savePlan, deletePlan } = usePlanActions({ plan, leavePage });
  const [handleSave, isSaving] = useAsyncAction(handleSubmit(savePlan, scrollToError));
  const [handleDelete, isDeleting] = useAsyncAction(deletePlan);

  return (
    <Screen
      glow="violet"
      header={
        <ScreenHeader
          title={plan ? 'Edit plan' : 'New plan'}
          leadingButton="close"
          action={
            plan && (
              <IconButton
                icon={Trash}
                label="Delete plan"
                disabled={isSaving}
                onPress={handleDelete}
              />
            )
          }
        />
      }
      footer={
        <Button label="Save plan" isLoading={isSaving} disabled={isDeleting} onPress={handleSave} />
      }
      renderList={listProps => (
        <FormScrollView {...listProps} ref={scrollRef}>
          <Stack>
            <PlanPreview control={control} />
            <View onLayout={event => recordFieldLayout('triggerId', event)}>
              <TriggerField control={control} />
            </View>
            <View onLayout={event => recordFieldLayout('action', event)}>
              <ActionField control={control} />
            </View>
            {plan && <Notice message="Changing a plan restarts its results." />}
          </Stack>
          {discardSheet}
        </FormScrollView>
      )}
    />
  );
}
