import { StackActions } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { PageHeading } from '../../../shared/components/PageHeading';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { getStartOfDate } from '../../../shared/utils/calendar';
import { formatLifetimeTotals } from '../../common/progress/useLifetimeTexts';
import { EditEffects } from '../edit/EditEffects';
import { ProfileEditScreen } from '../edit/ProfileEditScreen';
import { ScheduleFields } from '../edit/ScheduleFields';
import { createUsageSchema, UsageFields } from '../edit/UsageFields';
import { useScheduleForm } from '../edit/useScheduleForm';
import { describeUsage } from '../profileTexts';

const CONFIRMATION = {
  title: 'Ready for a new Day\u00A00?',
  message: 'Your counters start fresh, and this attempt moves to your record.',
  confirmLabel: 'Set new quit date',
};

const DISPLAYED_EFFECT_KEYS = ['isTapering', 'quitAt', 'dayNumber'];

/** Shows the new schedule and the retained totals, instead of each counter that returns to 0. */
function NewAttemptEffects({ effects, after }) {
  const { bestStreakText, savingsText } = formatLifetimeTotals(
    after.lifetimeTotals,
    useFormatters(),
  );
  const streakText =
    after.lifetimeTotals.bestStreakDays > 0 ? `your best streak of ${bestStreakText}, ` : '';

  return (
    <>
      <EditEffects effects={effects.filter(({ key }) => DISPLAYED_EFFECT_KEYS.includes(key))} />
      <Notice
        icon={ShieldCheck}
        color="primary"
        title="What you keep"
        message={`${savingsText} saved, ${streakText}your base, your badges and your log.`}
      />
    </>
  );
}

/** Shows the stored product and amount in one row, which expands to their fields. */
function CollapsedUsageFields({ form }) {
  const profile = useAppStore(selectProfile);
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded) {
    return <UsageFields form={form} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Package}
        iconColor="violet"
        title="Same as last time?"
        description={describeUsage(profile, formatters)}
        trailingIcon={Pencil}
        onPress={() => setIsExpanded(true)}
      />
    </ListGroup>
  );
}

export function NewAttemptSchedulePage({ route }) {
  const { relapseDate } = route.params;
  const profile = useAppStore(selectProfile);
  const form = useScheduleForm({
    minimumQuitAt: Math.max(profile.quitAt, getStartOfDate(relapseDate)),
    minimumReason: 'the day you started using again',
    additionalSchemas: [
      v.pipe(
        createUsageSchema(profile),
        v.transform(usage => ({ ...usage, relapseDate })),
      ),
    ],
  });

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
        title={'Your new Day\u00A00'}
        description="Start now, or take time to prepare."
      />
      <CollapsedUsageFields form={form} />
      <ScheduleFields form={form} />
    </ProfileEditScreen>
  );
}
