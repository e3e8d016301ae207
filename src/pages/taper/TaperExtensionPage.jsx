import { useAppStore } from '../../services/store/hooks/useAppStore';
import { Button } from '../../shared/components/Button';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { MIN_TAPER_DAYS } from '../../shared/domain/profile/quitMethods';
import { getCompletedTaperPlan, getNextPlanStart } from '../../shared/domain/taperCompletion';
import { useToday } from '../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { HomeRedirect } from '../common/HomeRedirect';
import { TaperPlanFields } from '../common/taper/TaperPlanFields';
import { createNewPlanSchema, createNewPlanValues } from '../common/taper/taperPlanForm';

const DEFAULT_EXTENSION = { durationDays: MIN_TAPER_DAYS, stepDays: 2 };

function ExtensionForm({ completedPlan }) {
  const extendTaper = useAppStore(state => state.extendTaper);
  const start = getNextPlanStart(completedPlan, useToday());
  const form = useSchemaForm({
    schema: createNewPlanSchema(start.startDate),
    defaultValues: createNewPlanValues({ startDate: start.startDate, ...DEFAULT_EXTENSION }),
  });
  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(({ taper }) => extendTaper(taper)),
  );

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="More time" />}
      footer={<Button label="Start new plan" isLoading={isSaving} onPress={handleSave} />}
    >
      <PageHeading title="One more orbit" description="You continue from your last limit." />
      <TaperPlanFields form={form} start={start} />
      <Notice message="Your chart and badges stay. Days off and milestones count from the new Day 0." />
    </Screen>
  );
}

export function TaperExtensionPage() {
  const completedPlan = useAppStore(state => getCompletedTaperPlan(state.records));
  return completedPlan === null ? (
    <HomeRedirect />
  ) : (
    <ExtensionForm completedPlan={completedPlan} />
  );
}
