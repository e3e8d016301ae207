import fc from 'fast-check';

import { buildProfile } from '../../../../test/factories/profiles';
import { NOW } from '../../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../../test/support/propertyOptions';
import { NICOTINE_TYPES, UNITS_BY_NICOTINE_TYPE } from '../../../shared/domain/profile/units';
import { createNumberFormatters } from '../../../shared/format/numberFormatters';
import {
  changeNicotineType,
  changeUnit,
  createBlankFormValues,
  createUsageFormValues,
} from './profileFormValues';

const BLANK_VALUES = createBlankFormValues({ currency: 'USD', now: NOW });
const VAPE_VALUES = {
  ...changeNicotineType(BLANK_VALUES, 'vape'),
  amount: '2',
  packagePrice: '12',
};

test('changeNicotineType starts a new type with its own defaults', () => {
  expect(changeNicotineType(VAPE_VALUES, 'snus')).toMatchObject({
    unit: 'portion',
    amount: '',
    priceBasis: 'package',
    packagePrice: '',
    packageSize: '24',
  });
});

test('changeNicotineType keeps the input when the type is unchanged', () => {
  expect(changeNicotineType(VAPE_VALUES, 'vape')).toMatchObject({
    amount: '2',
    packagePrice: '12',
  });
});

test('changeNicotineType restores the most recent unit of a previous type with its input', () => {
  const liquidValues = { ...changeUnit(VAPE_VALUES, 'ml'), amount: '14' };

  const values = changeNicotineType(changeNicotineType(liquidValues, 'snus'), 'vape');

  expect(values).toMatchObject({ unit: 'ml', amount: '14' });
});

test('changeUnit applies the default puff conversion of the new unit', () => {
  expect(changeUnit(VAPE_VALUES, 'ml').puffsPerUnit).toBe('300');
});

test('changeUnit restores the latest input of a previous unit', () => {
  const editedValues = { ...changeUnit(changeUnit(VAPE_VALUES, 'ml'), 'device'), amount: '3' };

  const values = changeUnit(changeUnit(editedValues, 'puff'), 'device');

  expect(values.amount).toBe('3');
});

test('unit belongs to nicotineType after any sequence of type changes', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...NICOTINE_TYPES), { minLength: 1 }), nicotineTypes => {
      const values = nicotineTypes.reduce(changeNicotineType, BLANK_VALUES);

      expect(UNITS_BY_NICOTINE_TYPE[nicotineTypes.at(-1)]).toContain(values.unit);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { packagePrice: 12.5, languageTag: 'en-US', expected: '12.50' },
  { packagePrice: 8.7, languageTag: 'de-DE', expected: '8,70' },
  { packagePrice: 54.95, languageTag: 'sv-SE', expected: '54,95' },
  { packagePrice: 1200, languageTag: 'ja-JP', expected: '1200' },
])(
  'createUsageFormValues writes packagePrice $packagePrice as $expected in $languageTag',
  ({ packagePrice, languageTag, expected }) => {
    const profile = buildProfile({ prices: [{ effectiveAt: 0, packagePrice, packageSize: 20 }] });

    const values = createUsageFormValues(profile, NOW, createNumberFormatters({ languageTag }));

    expect(values.packagePrice).toBe(expected);
  },
);
