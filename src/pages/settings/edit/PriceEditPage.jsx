import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { PageHeading } from '../../../shared/components/PageHeading';
import { Section } from '../../../shared/components/Section';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { useServices } from '../../../shared/hooks/useServices';
import { PriceFields } from '../../common/profileForm/PriceFields';
import { PriceSchema } from '../../common/profileForm/profileFormSchemas';
import { createUsageFormValues } from '../../common/profileForm/profileFormValues';
import { YearlyCostCard } from '../../common/profileForm/yearlyCards';
import { PriceScopeField } from './PriceScopeField';
import { ProfileEditScreen } from './ProfileEditScreen';

const PriceEditSchema = v.intersect([PriceSchema, v.object({ scope: v.string() })]);

function PriceHistory({ profile: { prices, currency, unit } }) {
  const { formatAmount, formatDateAt, formatMoney } = useFormatters();

  return (
    <Section title="Your prices so far">
      <ListGroup>
        {prices.map(({ effectiveAt, packagePrice, packageSize }, index) => (
          <ListRow
            key={effectiveAt}
            title={`${formatMoney(packagePrice, currency)} for ${formatAmount(packageSize, unit)}`}
            description={`From ${index === 0 ? 'the start' : formatDateAt(effectiveAt, 'medium')}`}
          />
        ))}
      </ListGroup>
    </Section>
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
      scope: 'today',
    },
  });
  const [currency, scope] = useWatch({ control: form.control, name: ['currency', 'scope'] });
  const isSameCurrency = currency === profile.currency;
  // The scope field can be outside the viewport, so the confirmation repeats it.
  const message =
    isSameCurrency && scope === 'today'
      ? 'The new price applies from today.'
      : 'Past savings are counted again at this price.';

  return (
    <ProfileEditScreen title="Price" kind="price" form={form} confirmation={{ message }}>
      <PageHeading title="What it costs" />
      <YearlyCostCard form={form} />
      <PriceFields form={form}>
        {isSameCurrency && <PriceScopeField control={form.control} />}
      </PriceFields>
      {!isSameCurrency && (
        <Notice
          message={`Landfall doesn’t convert currencies. Your price in ${currency} applies from the start and replaces any earlier ones.`}
        />
      )}
      {profile.prices.length > 1 && <PriceHistory profile={profile} />}
    </ProfileEditScreen>
  );
}
