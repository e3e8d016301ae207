import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { selectProfile } from '../../../services/store/profileSlice';
import { useAppStore } from '../../../services/store/StoreContext';
import { Section } from '../../../shared/components/Section';
import { SelectField } from '../../../shared/components/SelectField';
import { Text } from '../../../shared/components/Text';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import { AmountFields } from '../../common/profileForm/AmountFields';
import { PriceFields } from '../../common/profileForm/PriceFields';
import {
  AmountSchema,
  NicotineTypeSchema,
  PriceSchema,
} from '../../common/profileForm/profileFormSchemas';
import {
  changeNicotineType,
  createUsageFormValues,
  replaceFormValues,
} from '../../common/profileForm/profileFormValues';
import { ProfileEditScreen } from './ProfileEditScreen';

const NICOTINE_TYPE_OPTIONS = Object.entries(NICOTINE_TYPE_DETAILS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** The form includes the price only while its unit differs from `profile.unit`. */
function useUsageForm() {
  const profile = useAppStore(selectProfile);
  const { clock } = useServices();
  const formatters = useFormatters();
  const form = useSchemaForm({
    schema: v.lazy(({ unit }) =>
      v.intersect([
        NicotineTypeSchema,
        AmountSchema,
        ...(unit === profile.unit ? [] : [PriceSchema]),
      ]),
    ),
    defaultValues: createUsageFormValues(profile, clock.getTimestamp(), formatters),
  });
  const unit = useWatch({ control: form.control, name: 'unit' });
  return { form, isUnitChanged: unit !== profile.unit };
}

/** A picker instead of NicotineTypeField, whose cards would push the other fields off-screen. */
function NicotineTypeSelect({ form }) {
  const nicotineType = useWatch({ control: form.control, name: 'nicotineType' });

  return (
    <SelectField
      label="What you’re quitting"
      options={NICOTINE_TYPE_OPTIONS}
      value={nicotineType}
      onChange={nextType => replaceFormValues(form, changeNicotineType(form.getValues(), nextType))}
    />
  );
}

export function UsageEditPage() {
  const { form, isUnitChanged } = useUsageForm();

  return (
    <ProfileEditScreen title="What you used" kind="usage" form={form}>
      <Text color="textSecondary">
        Savings are counted from what you used before quitting or cutting down.
      </Text>
      <NicotineTypeSelect form={form} />
      <AmountFields form={form} />
      {isUnitChanged && (
        <Section title="What it costs">
          <PriceFields form={form} />
        </Section>
      )}
    </ProfileEditScreen>
  );
}
