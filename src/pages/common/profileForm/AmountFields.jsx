import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Row, Stack } from '../../../shared/components/Stack';
import { NumberField } from '../../../shared/components/TextField';
import { parseDecimal } from '../../../shared/format/parseDecimal';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { changeUnit, replaceFormValues } from './profileFormValues';
import { AMOUNT_INPUTS, PUFF_CONVERSION_INPUTS } from './unitInputs';

const VAPE_UNIT_OPTIONS = [
  { value: 'device', label: 'Devices' },
  { value: 'ml', label: 'Liquid' },
  { value: 'puff', label: 'Puffs' },
];

function AmountPresets({ form, presets }) {
  const amount = parseDecimal(useWatch({ control: form.control, name: 'amount' }));
  const { formatInputNumber, formatNumber } = useFormatters();

  function selectPreset(preset) {
    form.setValue('amount', formatInputNumber(preset), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Common amounts">
      {presets.map(preset => (
        <View key={preset} style={styles.preset}>
          <Chip
            role="radio"
            label={formatNumber(preset)}
            isSelected={preset === amount}
            onPress={() => selectPreset(preset)}
          />
        </View>
      ))}
    </Row>
  );
}

/** The fields of `AmountSchema`. */
export function AmountFields({ form }) {
  const { control } = form;
  const [nicotineType, unit] = useWatch({ control, name: ['nicotineType', 'unit'] });
  const { label, hint, presets } = AMOUNT_INPUTS[unit];

  return (
    <Stack gap="lg">
      {nicotineType === 'vape' && (
        <SegmentedControl
          label="Count in"
          options={VAPE_UNIT_OPTIONS}
          value={unit}
          onChange={nextUnit => replaceFormValues(form, changeUnit(form.getValues(), nextUnit))}
        />
      )}
      <Stack>
        <NumberField control={control} name="amount" label={label} hint={hint} />
        <AmountPresets form={form} presets={presets} />
      </Stack>
      {unit in PUFF_CONVERSION_INPUTS && (
        <NumberField
          control={control}
          name="puffsPerUnit"
          label={PUFF_CONVERSION_INPUTS[unit].label}
          hint="Leave this as it is if you’re not sure."
          inputMode="numeric"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
});
