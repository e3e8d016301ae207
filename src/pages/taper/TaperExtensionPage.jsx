import { StackActions } from '@react-navigation/native';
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
import { MAX_TAPER_DAYS, MIN_TAPER_DAYS } from '../../shared/domain/profile/quitMethods';
import { getExtendablePlan, getNextPlanStart } from '../../shared/domain/taperCompletion';
import { calculateRecentDose } from '../../shared/domain/taperDays';
import { useToday } from '../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { countDaysBetween } from '../../shared/utils/calendar';
import { clampNumber } from '../../shared/utils/numbers';
import { TaperPlanFields } from '../common/taper/TaperPlanFields';
import {
  createNewPlanSchema,
  createNewPlanValues,
  DEFAULT_TAPER_SCHEDULE,
} from '../common/taper/taperPlanForm';

/** Keyed by the source of the start dose. The recent dose is higher, so its plan is longer. */
const DEFAULT_SCHEDULES = {
  lastLimit: { durationDays: MIN_TAPER_DAYS, stepDays: 2 },
  recentDose: DEFAULT_TAPER_SCHEDULE,
};

/** Lengthens the default schedule of `doseSource`, so that it does not end before `plan`. */
function createDefaultValues({ plan, startDate, doseSource }) {
  const schedule = DEFAULT_SCHEDULES[doseSource];
  const remainingDays = countDaysBetween(startDate, plan.endDate);
  const durationDays = clampNumber(remainingDays, schedule.durationDays, MAX_TAPER_DAYS);
  return createNewPlanValues({ ...schedule, startDate, durationDays });
}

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

/** Starts a new plan during a taper, or from the Day 0 page after one. */
export function TaperExtensionPage() {
  // Read once, so that the form does not show the new plan while the page closes.
  const [plan] = useState(useAppStore(state => getExtendablePlan(state.records)));
  const extendTaper = useAppStore(state => state.extendTaper);
  const days = useAppStore(selectTaperDays);
  const today = useToday();
  const { unit, startDate, startDose: lastLimit } = getNextPlanStart(plan, today);
  const doses = { lastLimit, recentDose: calculateRecentDose({ plan, days }, today) };
  const isRecentDoseHigher = doses.recentDose > lastLimit;
  const isPlanActive = plan.status === 'active';
  const [doseSource, setDoseSource] = useState(isPlanActive ? 'recentDose' : 'lastLimit');
  const startDose = isRecentDoseHigher ? doses[doseSource] : lastLimit;
  const form = useSchemaForm({
    schema: createNewPlanSchema(startDate),
    defaultValues: createDefaultValues({ plan, startDate, doseSource }),
  });
  const { leavePage, discardSheet } = useDiscardGuard(form.formState.isDirty);

  async function savePlan({ taper }) {
    const { ok } = await extendTaper({ ...taper, startDose });
    if (ok) {
      // After a completed plan, the Day 0 page beneath this one closes too.
      leavePage(StackActions.pop(isPlanActive ? 1 : 2));
    }
  }

  const [handleSave, isSaving] = useAsyncAction(form.handleSubmit(savePlan));

  function changeDoseSource(source) {
    setDoseSource(source);
    const defaultValues = createDefaultValues({ plan, startDate, doseSource: source });
    form.reset(defaultValues, { keepDirtyValues: true });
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
      {discardSheet}
    </Screen>
  );
}
