import { StackActions } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { selectProfile } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { Notice } from '../../../shared/components/Notice';
import { PageHeading } from '../../../shared/components/PageHeading';
import { useLifetimeTexts } from '../../common/useLifetimeTexts';
import { EditEffects } from '../edit/EditEffects';
import { ProfileEditScreen } from '../edit/ProfileEditScreen';
import { ScheduleFields } from '../edit/ScheduleFields';
import { useScheduleForm } from '../edit/useScheduleForm';

const CONFIRMATION = {
  title: 'Ready for a new Day\u00A00?',
  message: 'Your counters start fresh, and this attempt moves to your record.',
  confirmLabel: 'Set new quit date',
};

const DISPLAYED_EFFECT_KEYS = ['isTapering', 'quitAt', 'dayNumber'];

/** Shows the new schedule and the retained totals, instead of each counter that returns to 0. */
function NewAttemptEffects({ effects }) {
  const { bestStreakText, savingsText } = useLifetimeTexts();

  return (
    <>
      <EditEffects effects={effects.filter(({ key }) => DISPLAYED_EFFECT_KEYS.includes(key))} />
      <Notice
        icon={ShieldCheck}
        color="primary"
        title="What you keep"
        message={`${savingsText} saved, your best streak of ${bestStreakText}, your base, your badges and your log.`}
      />
    </>
  );
}

export function NewAttemptSchedulePage() {
  const { quitAt } = useAppStore(selectProfile);
  const form = useScheduleForm({ minimumQuitAt: quitAt, minimumReason: 'when this attempt began' });

  return (
    <ProfileEditScreen
      title="Start again"
      kind="newAttempt"
      form={form}
      canSubmitDefaults
      confirmation={CONFIRMATION}
      Effects={NewAttemptEffects}
      leaveAction={StackActions.popTo('Tabs', { screen: 'Home' })}
      successMessage="Your new quit date is set."
    >
      <PageHeading
        variant="subtitle"
        title={'When is your new Day\u00A00?'}
        description="Start now, or give yourself time to prepare."
      />
      <ScheduleFields form={form} />
    </ProfileEditScreen>
  );
}
