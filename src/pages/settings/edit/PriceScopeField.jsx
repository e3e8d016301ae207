import { useController } from 'react-hook-form';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectProfile } from '../../../services/store/slices/profileSlice';
import { Field } from '../../../shared/components/Field';
import { OptionCard } from '../../../shared/components/OptionCard';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Stack } from '../../../shared/components/Stack';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { describePrice } from '../profileTexts';

const REASON_LABEL = 'Reason for the change';

const REASON_OPTIONS = [
  { value: 'today', label: 'New price' },
  { value: 'latest', label: 'Correct a mistake' },
];

function CorrectionOptions({ profile, scope, onChange }) {
  const formatters = useFormatters();
  const { prices } = profile;
  const earlierPriceTexts = prices
    .slice(0, -1)
    .map(price => describePrice(profile, price, formatters));

  return (
    <Stack role="radiogroup" aria-label="Prices to correct">
      <OptionCard
        title="Only the latest price"
        description={`Applies from ${formatters.formatDateAt(prices.at(-1).effectiveAt, 'medium')}`}
        isSelected={scope === 'latest'}
        onPress={() => onChange('latest')}
      />
      <OptionCard
        title="From the start"
        description={`Also replaces what you paid earlier: ${earlierPriceTexts.join(', ')}`}
        isSelected={scope === 'all'}
        onPress={() => onChange('all')}
      />
    </Stack>
  );
}

/** The `scope` of a price edit. With one stored price, 'latest' applies from the start. */
export function PriceScopeField({ control }) {
  const profile = useAppStore(selectProfile);
  const { field } = useController({ control, name: 'scope' });
  const isCorrection = field.value !== 'today';
  const hasCorrectionOptions = isCorrection && profile.prices.length > 1;
  const hint = isCorrection ? 'Applies from the start.' : 'Applies from today.';

  return (
    <Stack>
      <Field label={REASON_LABEL} hint={hasCorrectionOptions ? undefined : hint}>
        <SegmentedControl
          label={REASON_LABEL}
          options={REASON_OPTIONS}
          value={isCorrection ? 'latest' : 'today'}
          onChange={field.onChange}
        />
      </Field>
      {hasCorrectionOptions && (
        <CorrectionOptions profile={profile} scope={field.value} onChange={field.onChange} />
      )}
    </Stack>
  );
}
