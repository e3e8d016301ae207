import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../../src/shared/domain/premium';
import { createListenerSet } from './createListenerSet';

const PRODUCTS = [
  { id: MONTHLY_PRODUCT_ID, displayPrice: '$3.99', price: 3.99 },
  { id: YEARLY_PRODUCT_ID, displayPrice: '$24.99', price: 24.99 },
];

function createNativeError(code) {
  return Object.assign(new Error(`Injected billing failure with code "${code}"`), { code });
}

/**
 * The LandfallBilling native module, its event emitter, and the `controls` of the app store behind
 * them. `onChange` receives the account's purchases after each change.
 */
export function createFakeBillingModule({ initialPurchases = [], onChange = () => {} }) {
  const listenerSets = { purchasesChanged: createListenerSet() };
  let purchases = initialPurchases;
  let purchaseResult = 'purchased';
  let promptErrorCode = null;
  let isOnline = true;

  function throwIfOffline() {
    if (!isOnline) {
      throw createNativeError('unavailable');
    }
  }

  function throwIfPromptFails() {
    throwIfOffline();
    if (promptErrorCode !== null) {
      throw createNativeError(promptErrorCode);
    }
  }

  function setPurchases(nextPurchases) {
    purchases = nextPurchases;
    onChange(purchases);
  }

  return {
    billingModule: {
      async getProducts(productIds) {
        throwIfOffline();
        return PRODUCTS.filter(product => productIds.includes(product.id));
      },
      async purchase(productId) {
        throwIfPromptFails();
        if (purchaseResult !== 'cancelled') {
          setPurchases([{ productId, state: purchaseResult }]);
        }
        return purchaseResult;
      },
      async getPurchases(productIds) {
        throwIfOffline();
        return purchases.filter(purchase => productIds.includes(purchase.productId));
      },
      async restore() {
        throwIfPromptFails();
        return null;
      },
    },

    billingEvents: {
      addListener: (eventName, listener) => listenerSets[eventName].addListener(listener),
    },

    controls: {
      setPurchases,
      emitPurchasesChanged: () => listenerSets.purchasesChanged.emitEvent(),
      /** `result` is 'purchased', 'pending' or 'cancelled'. */
      setPurchaseResult(result) {
        purchaseResult = result;
      },
      /** Makes `purchase` and `restore` reject with `errorCode`. */
      setPromptFailure(errorCode) {
        promptErrorCode = errorCode;
      },
      setOnline(value) {
        isOnline = value;
      },
    },
  };
}
