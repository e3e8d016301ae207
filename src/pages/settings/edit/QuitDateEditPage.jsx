import { useWatch } from 'react-hook-form';

import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useActiveTaper } from '../../../services/store/hooks/useActiveTaper';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile, selectQuitAttempts } from '../../../services/store/slices/profileSlice';
import { PageHeading } from '../../../shared/components/PageHeading';
import { getMinimumQuitAt } from '../../../shared/domain/profile/quitAttempts';
import { QuitDateFields } from '../../common/profileForm/QuitDateFields';
import { getQuitMethod } from '../../common/profileForm/scheduleForm';
import { NewAttemptLink, TaperEditLink } from './AlternativeLinks';
import { DayPreviewCard } from './DayPreviewCard';
import { ProfileEditScreen } from './ProfileEditScreen';
import { ScheduleFields } from './ScheduleFields';
import { useScheduleForm } from './useScheduleForm';

function CorrectionContent({ form }) {
  return (
    <>
      <PageHeading
        title={'Correct your Day\u00A00'}
        description="Days, savings and slips count from the date you set. Your log stays as it is."
      />
      <QuitDateFields form={form} />
      <DayPreviewCard form={form} />
      <NewAttemptLink />
    </>
  );
}

function TaperContent({ form }) {
  return (
    <>
      <PageHeading
        title={'Your taper sets Day\u00A00'}
        description="Choosing another date here ends the taper."
      />
      <QuitDateFields form={form} />
      <DayPreviewCard form={form} />
      <TaperEditLink />
    </>
  );
}

function CountdownContent({ form }) {
  return (
    <>
      <PageHeading title="When is Day 0?" description="Days and savings count from then." />
      <ScheduleFields form={form} />
    </>
  );
}

export function QuitDateEditPage() {
  const { quitAt } = useAppStore(selectProfile);
  const quitAttempts = useAppStore(selectQuitAttempts);
  const { hasQuit } = useProgress();
  const isTapering = useActiveTaper() !== null;
  const form = useScheduleForm({
    initialQuitAt: quitAt,
    minimumQuitAt: getMinimumQuitAt(quitAttempts),
    minimumReason: 'when your last attempt ended',
  });
  const method = useWatch({ control: form.control, compute: getQuitMethod });
  // The countdown can end while a taper is selected, and the form would still submit that taper.
  const isCorrection = hasQuit && method === 'cold';
  const FutureContent = isTapering ? TaperContent : CountdownContent;

  return (
    <ProfileEditScreen title="Quit date" kind="quitDate" form={form}>
      {isCorrection ? <CorrectionContent form={form} /> : <FutureContent form={form} />}
    </ProfileEditScreen>
  );
}
