import { screen } from '@testing-library/react-native';

import { openSetupStep } from '../../../../test/flows/completeOnboarding';
import { pickDate, pressButton, pressRadio } from '../../../../test/support/userActions';

function openTaperStep() {
  return openSetupStep('schedule', { answers: { nicotineType: 'vape', method: 'taper' } });
}

test('previews the schedule for the selected days per step', async () => {
  await openTaperStep();

  await pressRadio('7');

  expect(screen.getByText('First step: down to 129 on Jan 15')).toBeOnTheScreen();
});

test('names the allowed range when a step is as long as the plan', async () => {
  await openTaperStep();
  await pickDate('Taper end date', '2027-01-15');

  await pressRadio('7');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose 1 to 6 days per step, or a later end date.',
  );
});

test('writes the profile and the plan in one call', async () => {
  const app = await openTaperStep();
  const setMany = jest.spyOn(app.services.storage, 'setMany');

  await pressButton('Finish setup');

  expect(Object.keys(setMany.mock.calls[0][0])).toEqual(
    expect.arrayContaining(['profile', 'taperPlans']),
  );
});
