import { createBilling } from '../../src/services/billing/createBilling';
import { YEARLY_PRODUCT_ID } from '../../src/shared/domain/premium';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { IOS_MODULE_DIRECTORY, KOTLIN_DIRECTORY, readInjectedModuleName } from './nativeModules';
import { readValues } from './readValues';

const SWIFT_MODULE_PATH = `${IOS_MODULE_DIRECTORY}/LandfallBilling.swift`;
const SWIFT_ERROR_PATH = `${IOS_MODULE_DIRECTORY}/BillingError.swift`;
const KOTLIN_MODULE_PATH = `${KOTLIN_DIRECTORY}/billing/BillingModule.kt`;

const SWIFT_ENUM_CASE_PATTERN = /case (\w+)\n/;
const SWIFT_CODES = readValues(SWIFT_ERROR_PATH, SWIFT_ENUM_CASE_PATTERN);
const [CANCELLATION_CODE] = readValues(SWIFT_ERROR_PATH, /userCancelled:\s+self = \.(\w+)/);

function createRejectingBilling(code) {
  const rejectCall = () => Promise.reject(Object.assign(new Error('Injected failure'), { code }));
  return createBilling({ billingModule: { purchase: rejectCall, restore: rejectCall } });
}

function getEntitlementFrom(purchase) {
  const billingModule = { getPurchases: async () => [purchase] };
  return createBilling({ billingModule }).getEntitlement();
}

describe('change event', () => {
  test('comes from the billing module', () => {
    expect(readInjectedModuleName('billingEvents')).toBe(readInjectedModuleName('billingModule'));
  });

  test.each([
    ['Swift', SWIFT_MODULE_PATH, /Event = "(\w+)"/],
    ['Kotlin', KOTLIN_MODULE_PATH, /_EVENT = "(\w+)"/],
  ])('has the name in %s that JavaScript subscribes to', (language, filePath, pattern) => {
    const addListener = jest.fn();

    createBilling({ billingEvents: { addListener } }).addChangeListener(jest.fn());

    const eventNames = addListener.mock.calls.map(([eventName]) => eventName);
    expect(readValues(filePath, pattern)).toEqual(eventNames);
  });

  test.each(['addListener', 'removeListeners'])('has %s in Kotlin for NativeEventEmitter', name => {
    expect(readValues(KOTLIN_MODULE_PATH, /@ReactMethod\s+fun (\w+)/)).toContain(name);
  });
});

describe('rejection codes', () => {
  test('are the same in Kotlin, except for cancellation, which only iOS rejects', () => {
    const exceptionPath = `${KOTLIN_DIRECTORY}/billing/BillingException.kt`;

    const kotlinCodes = readValues(exceptionPath, /const val ERROR_\w+ = "(\w+)"/);

    expect(new Set([...kotlinCodes, CANCELLATION_CODE])).toEqual(new Set(SWIFT_CODES));
  });

  test('let JavaScript recognize a cancelled restore', async () => {
    const billing = createRejectingBilling(CANCELLATION_CODE);

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  test.each(SWIFT_CODES.filter(code => code !== CANCELLATION_CODE))(
    'include %s, which JavaScript reports as a failed purchase',
    async code => {
      expect(await createRejectingBilling(code).purchase(YEARLY_PRODUCT_ID)).toEqual({
        status: 'failed',
      });
    },
  );
});

describe('results', () => {
  test.each([
    ['Swift', SWIFT_MODULE_PATH, /"(\w+)": .*product\./],
    ['Kotlin', KOTLIN_MODULE_PATH, /put\w+\("(\w+)", (?:productId|recurringPhase)/],
  ])('of getProducts in %s have the fields of the fake', async (language, filePath, pattern) => {
    const [product] = await createFakeBilling().getProducts();

    expect(readValues(filePath, pattern).sort()).toEqual(Object.keys(product).sort());
  });

  test('of purchase are the same in Swift and Kotlin', () => {
    const subscriptionsPath = `${IOS_MODULE_DIRECTORY}/Subscriptions.swift`;

    const swiftOutcomes = readValues(subscriptionsPath, SWIFT_ENUM_CASE_PATTERN);
    const kotlinOutcomes = readValues(KOTLIN_MODULE_PATH, /(?:PURCHASED\)|else|\?:) "(\w+)"/);

    expect(swiftOutcomes.sort()).toEqual(['cancelled', 'pending', 'purchased']);
    expect(kotlinOutcomes.sort()).toEqual(swiftOutcomes);
  });

  test('of getPurchases in Swift grant the entitlement', async () => {
    const [dictionaryEntries] = readValues(SWIFT_MODULE_PATH, /entitledIds\.map \{ \[(.+)\] \}/);
    const purchase = JSON.parse(`{${dictionaryEntries.replace('$0', `"${YEARLY_PRODUCT_ID}"`)}}`);

    const entitlement = await getEntitlementFrom(purchase);

    expect(entitlement).toEqual({ status: 'active', productId: YEARLY_PRODUCT_ID });
  });

  test.each([
    ['completed', /PURCHASED\) "(\w+)"/, { status: 'active', productId: YEARLY_PRODUCT_ID }],
    ['pending', /else "(\w+)"/, { status: 'inactive', hasPendingPurchase: true }],
  ])('of getPurchases in Kotlin identify a %s purchase', async (name, statePattern, expected) => {
    const [idKey] = readValues(KOTLIN_MODULE_PATH, /putString\("(\w+)", products\./);
    const [stateKey] = readValues(KOTLIN_MODULE_PATH, /putString\("(\w+)", getStateName/);
    const [state] = readValues(KOTLIN_MODULE_PATH, statePattern);

    const entitlement = await getEntitlementFrom({ [idKey]: YEARLY_PRODUCT_ID, [stateKey]: state });

    expect(entitlement).toEqual(expected);
  });
});
