import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { useIsDayZeroPromptDue } from '../../../services/store/hooks/useIsDayZeroPromptDue';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Stack } from '../../../shared/components/Stack';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { addDays, getStartOfDate } from '../../../shared/utils/calendar';
import { HomeRedirect } from '../../common/HomeRedirect';
import { ScheduleFields } from './ScheduleFields';
import { useScheduleForm } from './useScheduleForm';

function RescheduleForm({ plannedQuitAt }) {
  const editProfile = useAppStore(state => state.editProfile);
  const today = useToday();
  const form = useScheduleForm({
    initialQuitAt: getStartOfDate(addDays(today, 1)),
    minimumQuitAt: plannedQuitAt,
    minimumReason: 'when you had planned to quit',
  });
  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(schedule => editProfile({ kind: 'quitDate', ...schedule })),
  );

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Quit date" />}
      footer={<Button label="Set new quit date" isLoading={isSaving} onPress={handleSave} />}
    >
      <Stack gap="xl">
        <PageHeading
          title="One more orbit"
          description={'Plans change, and that’s okay. Choose a Day\u00A00 that works for you.'}
        />
        <ScheduleFields form={form} />
        <Notice message={'Days off, savings and milestones count from the new Day\u00A00.'} />
      </Stack>
    </Screen>
  );
}

/** Moves a `quitAt` that has arrived, while the Day 0 prompt still withholds its badges. */
export function ReschedulePage() {
  const { quitAt } = useAppStore(selectProfile);
  const isPromptDue = useIsDayZeroPromptDue();

  return isPromptDue ? <RescheduleForm plannedQuitAt={quitAt} /> : <HomeRedirect />;
}
