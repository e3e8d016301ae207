import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import {
  finishSetup,
  openSetupStep,
  pressContinue,
} from '../../../../test/flows/completeOnboarding';
import { enterText, pickOption, pressRadio } from '../../../../test/support/userActions';

const SWEDISH_LOCALE = {
  languageTag: 'sv-SE',
  countryCode: 'SE',
  currency: 'SEK',
  uses24HourClock: true,
};

test('fills the amount from a preset', async () => {
  await openSetupStep('amount');

  await pressRadio('20');

  expect(screen.getByLabelText('Cigarettes a day')).toHaveDisplayValue('20');
});

test('shows no error for an incomplete amount while typing', async () => {
  await openSetupStep('amount');

  await enterText('Cigarettes a day', '0.');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows the error of an invalid amount on Continue', async () => {
  await openSetupStep('amount');
  await enterText('Cigarettes a day', '-3');

  await pressContinue();

  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be negative.');
});

test('writes the minimum amount with the decimal separator of the locale', async () => {
  await openSetupStep('amount', { locale: SWEDISH_LOCALE });
  await enterText('Cigarettes a day', '0');

  await pressContinue();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter at least 0,1.');
});

test('scrolls to the label of a focused field that becomes invalid', async () => {
  await openSetupStep('price');
  await fireEvent(screen.getByLabelText('Price per pack'), 'focus');
  View.prototype.measureLayout.mockImplementationOnce((parent, onSuccess) => onSuccess(20, 208));

  await pressContinue();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 200 }));
});

test('keeps an edited puff conversion while its field is hidden', async () => {
  await openSetupStep('amount', { answers: { nicotineType: 'vape' } });
  await enterText('Puffs per device', '5000');

  await pressRadio('Puffs');
  await pressRadio('Devices');

  expect(screen.getByLabelText('Puffs per device')).toHaveDisplayValue('5000');
});

test('updates the yearly amount while typing', async () => {
  await openSetupStep('amount', { answers: { nicotineType: 'vape' } });

  await enterText('Devices a week', '2');

  expect(screen.getByText('104')).toBeOnTheScreen();
});

test('updates the yearly cost while typing', async () => {
  await openSetupStep('price', { answers: { nicotineType: 'pouch', amount: '20' } });

  await enterText('Price per can', '6');

  expect(screen.getByText('$2,190')).toBeOnTheScreen();
});

test('preselects the currency of the locale', async () => {
  await openSetupStep('price', { locale: SWEDISH_LOCALE });

  expect(screen.getByRole('button', { name: 'Currency, Swedish krona (SEK)' })).toBeOnTheScreen();
});

test('clears the price error when another currency makes the price valid', async () => {
  await openSetupStep('price');
  await enterText('Price per pack', '580');
  await pressContinue();

  await pickOption('Currency', 'Japanese yen (JPY)');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('stores a weekly amount of liquid with its bottle price', async () => {
  const app = await openSetupStep('amount', { answers: { nicotineType: 'vape' } });
  await pressRadio('Liquid');
  await enterText('Milliliters a week', '14');
  await enterText('Puffs per ml', '150');
  await pressContinue();
  await enterText('Price per bottle', '19,99');
  await enterText('Bottle size (ml)', '30');

  expect(await finishSetup(app, { stepCount: 2 })).toMatchObject({
    unit: 'ml',
    baselineDaily: 2,
    puffsPerUnit: 150,
    prices: [{ packagePrice: 19.99, packageSize: 30 }],
  });
});
