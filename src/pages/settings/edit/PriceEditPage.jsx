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
import { describePrice } from '../profileTexts';
import { PriceScopeField } from './PriceScopeField';
import { ProfileEditScreen } from './ProfileEditScreen';

const PriceEditSchema = v.intersect([PriceSchema, v.object({ scope: v.string() })]);

function PriceHistory({ profile }) {
  const formatters = useFormatters();

  return (
    <Section title="Your prices so far">
      <ListGroup>
        {profile.prices.map((price, index) => (
          <ListRow
            key={price.effectiveAt}
            title={describePrice(profile, price, formatters)}
            description={`From ${index === 0 ? 'the start' : formatters.formatDateAt(price.effectiveAt, 'medium')}`}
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
  const currency = useWatch({ control: form.control, name: 'currency' });
  const isSameCurrency = currency === profile.currency;

  return (
    <ProfileEditScreen title="Price" kind="price" form={form}>
      <PageHeading title="What it costs" />
      {isSameCurrency && <PriceScopeField control={form.control} />}
      <PriceFields form={form} />
      {!isSameCurrency && (
        <Notice
          message={`Landfall doesn’t convert currencies. Your price in ${currency} applies from the start and replaces any earlier ones.`}
        />
      )}
      {profile.prices.length > 1 && <PriceHistory profile={profile} />}
    </ProfileEditScreen>
  );
}
