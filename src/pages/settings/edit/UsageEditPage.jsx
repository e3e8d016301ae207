import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Notice } from '../../../shared/components/Notice';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import { createUsageFormValues } from '../../common/profileForm/profileFormValues';
import { YearlyAmountCard } from '../../common/profileForm/yearlyCards';
import { NewAttemptLink } from './AlternativeLinks';
import { ProfileEditScreen } from './ProfileEditScreen';
import { createUsageSchema, UsageFields } from './UsageFields';

export function UsageEditPage() {
  const profile = useAppStore(selectProfile);
  const { hasQuit } = useProgress();
  const { clock } = useServices();
  const formatters = useFormatters();
  const form = useSchemaForm({
    schema: createUsageSchema(profile),
    defaultValues: createUsageFormValues(profile, clock.getTimestamp(), formatters),
  });

  return (
    <ProfileEditScreen title="Product" kind="usage" form={form}>
      <YearlyAmountCard form={form} />
      {!hasQuit && <Notice message="Enter the amount from before you began cutting down." />}
      <UsageFields form={form} />
      {hasQuit && <NewAttemptLink />}
    </ProfileEditScreen>
  );
}
