import { useProgress } from '../../../services/store/hooks/progressHooks';
import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { PageHeading } from '../../../shared/components/PageHeading';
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
      <PageHeading
        title="Your usual amount"
        description={hasQuit ? 'As it was before you quit.' : 'As it was before any cutting down.'}
      />
      <YearlyAmountCard form={form} />
      <UsageFields form={form} />
      {hasQuit && <NewAttemptLink />}
    </ProfileEditScreen>
  );
}
