import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildCachedEntitlement,
  buildPurchase,
  createSubscribedBilling,
} from '../../../test/factories/premium';
import { getTimestampDaysAgo } from '../../../test/factories/time';
import { createFakeBilling } from '../../../test/fakes/createFakeBilling';
import { openPaywall } from '../../../test/flows/openPaywall';
import { queryButton, queryHeading } from '../../../test/support/queries';
import { SMALL_WINDOW } from '../../../test/support/renderApp';
import { pressButton, pressLink, pressRadio } from '../../../test/support/userActions';

const createUnsettledPromise = () => new Promise(() => {});

let billing;

beforeEach(() => {
  billing = createFakeBilling();
});

describe('plans', () => {
  test.each(['Yearly, $24.99 a year, Save 47%', 'Monthly, $3.99 a month'])(
    'offers “%s”',
    async name => {
      await openPaywall();

      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    },
  );

  test('states the renewal terms of the selected plan', async () => {
    await openPaywall();

    await pressRadio(/^Monthly/);

    expect(screen.getByText(/^Renews automatically at \$3\.99 a month until/)).toBeOnTheScreen();
  });

  test.each([
    ['ios', /in your App Store account\.$/],
    ['android', /in your Google Play account\.$/],
  ])('says where to cancel on %s', async (platform, expectedText) => {
    await openPaywall({ billing: createFakeBilling({ platform }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows that the prices are loading', async () => {
    billing.getProducts = createUnsettledPromise;

    await openPaywall({ billing });

    expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();
  });

  test('says when the plans are unavailable', async () => {
    billing.setOnline(false);

    await openPaywall({ billing });

    expect(screen.getByText(/^Plans aren’t available/)).toBeOnTheScreen();
  });

  test('reloads the plans', async () => {
    billing.setOnline(false);
    await openPaywall({ billing });
    billing.setOnline(true);

    await pressButton('Reload plans');

    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });
});

describe('purchase', () => {
  test('activates the selected plan', async () => {
    await openPaywall();
    await pressRadio(/^Monthly/);

    await pressButton('Subscribe monthly');

    expect(screen.getByText(/cancel your monthly plan/)).toBeOnTheScreen();
  });

  test.each([1, 2])('is offered on a small phone at font scale %d', async fontScale => {
    await openPaywall({ window: { ...SMALL_WINDOW, fontScale } });

    await pressButton('Subscribe yearly');

    expect(queryHeading('Premium is active')).toBeOnTheScreen();
  });

  test('starts once on a double tap', async () => {
    jest.spyOn(billing, 'purchase').mockImplementation(createUnsettledPromise);
    await openPaywall({ billing });
    const button = screen.getByRole('button', { name: 'Subscribe yearly' });

    await userEvent.press(button);
    await userEvent.press(button);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['pending', /^Your purchase is pending/],
    ['cancelled', 'Canceled. Nothing has changed.'],
  ])('explains the result %s', async (result, expectedMessage) => {
    billing.setPurchaseResult(result);
    await openPaywall({ billing });

    await pressButton('Subscribe yearly');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('explains a failure', async () => {
    billing.setPromptFailure('unverified');
    await openPaywall({ billing });

    await pressButton('Subscribe yearly');

    expect(screen.getByText(/^The purchase didn’t finish/)).toBeOnTheScreen();
  });
});

describe('with a purchase pending since an earlier launch', () => {
  beforeEach(async () => {
    billing.setPurchases([buildPurchase({ state: 'pending' })]);
    await openPaywall({ billing });
  });

  test('says that it is pending', () => {
    expect(screen.getByText(/^Your purchase is pending/)).toBeOnTheScreen();
  });

  test('disables a second purchase', () => {
    expect(screen.getByRole('button', { name: 'Purchase pending' })).toBeDisabled();
  });

  test('still says that it is pending after a restore', async () => {
    await pressButton('Restore purchases');

    expect(screen.getByText(/^Your purchase is pending/)).toBeOnTheScreen();
  });

  test('activates Premium when the app store approves it', async () => {
    billing.setPurchases([buildPurchase()]);

    await act(async () => billing.emitPurchasesChanged());

    expect(queryHeading('Premium is active')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  beforeEach(() => openPaywall({ billing }));

  test('activates an existing subscription', async () => {
    billing.setPurchases([buildPurchase()]);

    await pressButton('Restore purchases');

    expect(queryHeading('Premium is active')).toBeOnTheScreen();
  });

  test('says when there is no subscription', async () => {
    await pressButton('Restore purchases');

    expect(screen.getByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  test('says when the app store is unreachable', async () => {
    billing.setOnline(false);

    await pressButton('Restore purchases');

    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });
});

describe('offline after the cached entitlement expired', () => {
  beforeEach(async () => {
    const cachedEntitlement = buildCachedEntitlement({ premiumCheckedAt: getTimestampDaysAgo(15) });
    billing.setOnline(false);
    await openPaywall({ billing, records: { cachedEntitlement } });
  });

  test('says why Premium is locked', () => {
    expect(screen.getByText(/^Premium is locked until the store confirms/)).toBeOnTheScreen();
  });

  test('shows no second notice about the plans', () => {
    expect(screen.queryByText(/^Plans aren’t available/)).not.toBeOnTheScreen();
  });

  test('restores Premium once online', async () => {
    billing.setPurchases([buildPurchase()]);
    billing.setOnline(true);

    await pressButton('Restore Premium');

    expect(queryHeading('Premium is active')).toBeOnTheScreen();
  });
});

test('offers no plan to a subscriber', async () => {
  await openPaywall({ billing: createSubscribedBilling() });

  expect(queryButton(/^Subscribe/)).not.toBeOnTheScreen();
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('opens the subscription settings on %s', async (platform, expectedUrl) => {
  const { services } = await openPaywall({ billing: createFakeBilling({ platform }) });

  await pressLink('Manage subscription');

  expect(services.linking.openedUrls).toEqual([expectedUrl]);
});
