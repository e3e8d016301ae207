import { screen } from '@testing-library/react-native';

import { openPaywall } from '../../../test/flows/openPaywall';
import { queryButton, queryHeading } from '../../../test/support/queries';
import { pressButton } from '../../../test/support/userActions';

describe('after a purchase that could not be saved', () => {
  let storage;

  beforeEach(async () => {
    const { services } = await openPaywall();
    storage = services.storage;
    storage.failCalls(['setMany']);
    await pressButton('Subscribe yearly');
  });

  test('explains the failure', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save\./);
  });

  test('confirms the purchase', () => {
    expect(queryHeading('You’re subscribed')).toBeOnTheScreen();
  });

  test('offers no second purchase', () => {
    expect(queryButton(/^Subscribe/)).not.toBeOnTheScreen();
  });

  test('restores Premium once storage works', async () => {
    storage.clearFailures();

    await pressButton('Restore Premium');

    expect(queryHeading('Premium is active')).toBeOnTheScreen();
  });
});
