import { useController, useWatch } from 'react-hook-form';

import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { SelectField } from '../../../shared/components/SelectField';
import { Stack } from '../../../shared/components/Stack';
import { NumberField } from '../../../shared/components/TextField';
import { listCurrencyOptions } from '../../../shared/content/currencies';
import { UNIT_NAMES } from '../../../shared/content/unitNames';
import { useServices } from '../../../shared/hooks/useServices';
import { PRICE_INPUTS } from './unitInputs';

/** The fields of `PriceSchema`. `children` precede the currency, which rarely changes. */
export function PriceFields({ form, children }) {
  const { control } = form;
  const { locale } = useServices();
  const unit = useWatch({ control, name: 'unit' });
  const { field: priceBasis } = useController({ control, name: 'priceBasis' });
  const { field: currency } = useController({ control, name: 'currency' });
  const { packageName, sizeLabel, priceBases } = PRICE_INPUTS[unit];
  const basisNames = { package: packageName, single: UNIT_NAMES[unit].singular };

  function selectCurrency(code) {
    currency.onChange(code);
    const { defaultValues } = form.formState;
    const packagePrice = form.getValues('packagePrice');
    if (code !== defaultValues.currency && packagePrice === defaultValues.packagePrice) {
      // The stored packagePrice is valid only in the stored currency.
      form.setValue('packagePrice', '', { shouldValidate: true });
    } else if (packagePrice !== '') {
      // The maximum of packagePrice depends on the currency.
      form.trigger('packagePrice');
    }
  }

  return (
    <Stack gap="lg">
      {priceBases.length > 1 && (
        <SegmentedControl
          label="How you buy it"
          options={priceBases.map(value => ({ value, label: `Per ${basisNames[value]}` }))}
          value={priceBasis.value}
          onChange={priceBasis.onChange}
        />
      )}
      <NumberField
        control={control}
        name="packagePrice"
        label={`Price per ${basisNames[priceBasis.value]}`}
        suffix={currency.value}
      />
      {priceBasis.value === 'package' && (
        <NumberField control={control} name="packageSize" label={sizeLabel} />
      )}
      {children}
      <SelectField
        label="Currency"
        options={listCurrencyOptions([form.formState.defaultValues.currency, locale.currency])}
        value={currency.value}
        onChange={selectCurrency}
      />
    </Stack>
  );
}
