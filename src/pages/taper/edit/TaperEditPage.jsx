import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { useToast } from '../../../shared/components/Toast';
import { applyTaperPlanEdit } from '../../../shared/domain/taperEdits';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { ActiveTaperGuard } from '../ActiveTaperGuard';
import { PlanComparison } from './PlanComparison';
import { PlanEditFields } from './PlanEditFields';
import { createPlanEditSchema, createPlanEditValues } from './planEditForm';
import { QuitNowButton } from './QuitNowButton';
import { StepRestartNotice } from './StepRestartNotice';

function PlanEditForm({ taper, initialKind }) {
  const { plan, currentDay } = taper;
  const navigation = useNavigation();
  const showToast = useToast();
  const editTaperPlan = useAppStore(state => state.editTaperPlan);
  const formatters = useFormatters();
  const schema = createPlanEditSchema(plan, currentDay.date, formatters);
  const [defaultValues] = useState(() => createPlanEditValues(plan, initialKind, formatters));
  const form = useSchemaForm({ schema, defaultValues });
  const values = useWatch({ control: form.control });
  const isHold = values.kind === 'hold';
  // Each other kind edits the field of the same name.
  const isFieldChanged = !isHold && values[values.kind] !== defaultValues[values.kind];
  const hasEdit = isHold || isFieldChanged;
  const { success, output } = v.safeParse(schema, values);
  const editedPlan = hasEdit && success ? applyTaperPlanEdit(plan, output, currentDay.date) : plan;
  const { leavePage, discardSheet } = useDiscardGuard(isFieldChanged);

  async function savePlan(edit) {
    // A hold is not idempotent, so a second tap while the page closes must be ignored.
    if (!navigation.isFocused()) {
      return;
    }
    const { ok } = await editTaperPlan(edit);
    if (ok) {
      leavePage();
      showToast({ message: 'Plan updated.' });
    }
  }

  const [handleSave, isSaving] = useAsyncAction(form.handleSubmit(savePlan));

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Edit taper" leadingButton="close" />}
      footer={
        <Button label="Save plan" disabled={!hasEdit} isLoading={isSaving} onPress={handleSave} />
      }
    >
      <Stack gap="lg">
        <PlanEditFields control={form.control} taper={taper} />
        <PlanComparison taper={taper} editedPlan={editedPlan} />
        {isFieldChanged && success && (
          <StepRestartNotice editedPlan={editedPlan} currentDay={currentDay} />
        )}
        <QuitNowButton />
      </Stack>
      {discardSheet}
    </Screen>
  );
}

/** Params: `kind`, the kind of edit that is selected first. */
export function TaperEditPage({ route }) {
  return (
    <ActiveTaperGuard
      renderPage={taper => <PlanEditForm taper={taper} initialKind={route.params.kind} />}
    />
  );
}
