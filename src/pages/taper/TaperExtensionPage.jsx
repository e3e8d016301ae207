import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectTaperDays } from '../../services/store/slices/taperSlice';
import { Button } from '../../shared/components/Button';
import { Field } from '../../shared/components/Field';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { MIN_TAPER_DAYS } from '../../shared/domain/profile/quitMethods';
import { getExtendablePlan, getNextPlanStart } from '../../shared/domain/taperCompletion';
import { calculateRecentDose } from '../../shared/domain/taperDays';
import { useToday } from '../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { HomeRedirect } from '../common/HomeRedirect';
import { TaperPlanFields } from '../common/taper/TaperPlanFields';
import { createNewPlanSchema, createNewPlanValues } from '../common/taper/taperPlanForm';

/** Keyed by the source of the start dose. The recent dose is higher, so its plan is longer. */
const DEFAULT_SCHEDULES = {
  lastLimit: { durationDays: MIN_TAPER_DAYS, stepDays: 2 },
  recentDose: { durationDays: 28, stepDays: 3 },
};

function DoseSourceField({ doses, ...controlProps }) {
  const { formatNumber } = useFormatters();
  const options = [
    { value: 'lastLimit', label: `Last limit:\u00A0${formatNumber(doses.lastLimit)}` },
    { value: 'recentDose', label: `Recent use:\u00A0${formatNumber(doses.recentDose)}` },
  ];

  return (
    <Field label="Start from">
      <SegmentedControl label="Start from" options={options} {...controlProps} />
    </Field>
  );
}

function ExtensionForm({ plan }) {
  const extendTaper = useAppStore(state => state.extendTaper);
  const days = useAppStore(selectTaperDays);
  const today = useToday();
  const { unit, startDate, startDose: lastLimit } = getNextPlanStart(plan, today);
  const doses = { lastLimit, recentDose: calculateRecentDose({ plan, days }, today) };
  const isRecentDoseHigher = doses.recentDose > lastLimit;
  const [doseSource, setDoseSource] = useState(
    plan.status === 'active' ? 'recentDose' : 'lastLimit',
  );
  const startDose = isRecentDoseHigher ? doses[doseSource] : lastLimit;
  const getDefaultValues = source =>
    createNewPlanValues({ startDate, ...DEFAULT_SCHEDULES[source] });
  const form = useSchemaForm({
    schema: createNewPlanSchema(startDate),
    defaultValues: getDefaultValues(doseSource),
  });
  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(({ taper }) => extendTaper({ ...taper, startDose })),
  );

  function changeDoseSource(source) {
    setDoseSource(source);
    form.reset(getDefaultValues(source), { keepDirtyValues: true });
  }

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="More time" />}
      footer={<Button label="Start new plan" isLoading={isSaving} onPress={handleSave} />}
    >
      <PageHeading
        title="One more orbit"
        description={
          isRecentDoseHigher
            ? 'Begin with a limit you can stick to.'
            : 'You continue from your last limit.'
        }
      />
      <Stack gap="lg">
        {isRecentDoseHigher && (
          <DoseSourceField doses={doses} value={doseSource} onChange={changeDoseSource} />
        )}
        <TaperPlanFields form={form} start={{ unit, startDose, startDate }} />
      </Stack>
      <Notice message="Your chart and badges stay. Days off and milestones count from the new Day 0." />
    </Screen>
  );
}

/** Starts a new plan during a taper or after it, and then returns to the home page. */
export function TaperExtensionPage() {
  const plan = useAppStore(state => getExtendablePlan(state.records));
  const [initialPlanId] = useState(plan?.id);

  if (plan === null || plan.id !== initialPlanId) {
    return <HomeRedirect />;
  }
  return <ExtensionForm plan={plan} />;
}
