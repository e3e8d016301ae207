import { buildPurchase, createSubscribedBilling } from '../../../test/factories/premium';
import { createFakeBilling } from '../../../test/fakes/createFakeBilling';

const YEARLY_ID = 'app.landfall.premium.yearly';

describe('getProducts', () => {
  test('lists the yearly product first', async () => {
    expect(await createFakeBilling().getProducts()).toMatchObject([
      { id: YEARLY_ID, displayPrice: '$24.99' },
      { id: 'app.landfall.premium.monthly', displayPrice: '$3.99' },
    ]);
  });

  test('is empty when the app store is unreachable', async () => {
    const billing = createFakeBilling();
    billing.setOnline(false);

    expect(await billing.getProducts()).toEqual([]);
  });
});

describe('purchase', () => {
  test.each(['purchased', 'pending', 'cancelled'])('returns the native result %s', async result => {
    const billing = createFakeBilling();
    billing.setPurchaseResult(result);

    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: result });
  });

  test.each([
    ['unavailable', 'failed'],
    ['unverified', 'failed'],
    ['failed', 'failed'],
    ['cancelled', 'cancelled'],
  ])('maps the error code %s to %s', async (errorCode, expectedStatus) => {
    const billing = createFakeBilling();
    billing.setPromptFailure(errorCode);

    expect(await billing.purchase(YEARLY_ID)).toEqual({ status: expectedStatus });
  });
});

describe('getEntitlement', () => {
  test.each([
    [[], { status: 'inactive', hasPendingPurchase: false }],
    [['pending'], { status: 'inactive', hasPendingPurchase: true }],
    [['pending', 'purchased'], { status: 'active', productId: YEARLY_ID }],
  ])('maps purchases in the states %j to %j', async (states, expectedEntitlement) => {
    const billing = createFakeBilling({
      initialPurchases: states.map(state => buildPurchase({ state })),
    });

    expect(await billing.getEntitlement()).toEqual(expectedEntitlement);
  });

  test('is unknown when the app store is unreachable', async () => {
    const billing = createFakeBilling();
    billing.setOnline(false);

    expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
  });
});

describe('restore', () => {
  test('returns the entitlement of the account', async () => {
    expect(await createSubscribedBilling().restore()).toEqual({
      status: 'active',
      productId: YEARLY_ID,
    });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unavailable', 'unknown'],
  ])('maps the error code %s to %s', async (errorCode, expectedStatus) => {
    const billing = createFakeBilling();
    billing.setPromptFailure(errorCode);

    expect(await billing.restore()).toEqual({ status: expectedStatus });
  });
});
