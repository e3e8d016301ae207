import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { selectProfile } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { Notice } from '../../../shared/components/Notice';
import { OptionCard } from '../../../shared/components/OptionCard';
import { Stack } from '../../../shared/components/Stack';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import { PriceFields } from '../../common/profileForm/PriceFields';
import { PriceSchema } from '../../common/profileForm/profileFormSchemas';
import { createUsageFormValues } from '../../common/profileForm/profileFormValues';
import { ProfileEditScreen } from './ProfileEditScreen';

const PriceEditSchema = v.intersect([PriceSchema, v.object({ isCorrection: v.boolean() })]);

const SCOPE_OPTIONS = [
  { isCorrection: false, title: 'The price changed', description: 'Applies from today' },
  { isCorrection: true, title: 'Correct a mistake', description: 'Applies from the start' },
];

function PriceScopeField({ control }) {
  const { field } = useController({ control, name: 'isCorrection' });

  return (
    <Stack role="radiogroup" aria-label="Reason for the change">
      {SCOPE_OPTIONS.map(({ isCorrection, title, description }) => (
        <OptionCard
          key={title}
          title={title}
          description={description}
          isSelected={isCorrection === field.value}
          onPress={() => field.onChange(isCorrection)}
        />
      ))}
    </Stack>
  );
}

export function PriceEditPage() {
  const profile = useAppStore(selectProfile);
  const { clock } = useServices();
  const formatters = useFormatters();
  const form = useSchemaForm({
    schema: PriceEditSchema,
    defaultValues: {
      ...createUsageFormValues(profile, clock.getTimestamp(), formatters),
      isCorrection: false,
    },
  });
  const currency = useWatch({ control: form.control, name: 'currency' });

  return (
    <ProfileEditScreen title="Price" kind="price" form={form}>
      <PriceFields form={form} />
      {currency === profile.currency ? (
        <PriceScopeField control={form.control} />
      ) : (
        <Notice
          message={`Landfall doesn’t convert currencies. Enter the price in ${currency}, and it applies from the start.`}
        />
      )}
    </ProfileEditScreen>
  );
}
