import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Section } from '../../../shared/components/Section';
import { SelectField } from '../../../shared/components/SelectField';
import { NICOTINE_TYPE_DETAILS } from '../../../shared/content/nicotineTypes';
import { AmountFields } from '../../common/profileForm/AmountFields';
import { PriceFields } from '../../common/profileForm/PriceFields';
import {
  AmountSchema,
  NicotineTypeSchema,
  PriceSchema,
} from '../../common/profileForm/profileFormSchemas';
import { changeNicotineType, replaceFormValues } from '../../common/profileForm/profileFormValues';

const NICOTINE_TYPE_OPTIONS = Object.entries(NICOTINE_TYPE_DETAILS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** Outputs the fields of a 'usage' edit, with a price only if the unit differs from `profile.unit`. */
export function createUsageSchema(profile) {
  return v.lazy(({ unit }) =>
    v.intersect([
      NicotineTypeSchema,
      AmountSchema,
      ...(unit === profile.unit ? [] : [PriceSchema]),
    ]),
  );
}

/** A picker instead of NicotineTypeField, whose tiles would push the other fields off-screen. */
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

/** The fields of `createUsageSchema`. */
export function UsageFields({ form }) {
  const profile = useAppStore(selectProfile);
  const unit = useWatch({ control: form.control, name: 'unit' });

  return (
    <>
      <NicotineTypeSelect form={form} />
      <AmountFields form={form} />
      {unit !== profile.unit && (
        <Section title="What it costs">
          <PriceFields form={form} />
        </Section>
      )}
    </>
  );
}
