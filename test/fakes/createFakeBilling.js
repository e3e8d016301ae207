import { createBilling } from '../../src/services/billing/createBilling';
import { createFakeBillingModule } from './createFakeBillingModule';

/** The real billing service on a fake native module, with that module's options and controls. */
export function createFakeBilling({ platform = 'ios', ...moduleOptions } = {}) {
  const { billingModule, billingEvents, controls } = createFakeBillingModule(moduleOptions);
  return { ...createBilling({ billingModule, billingEvents, platform }), ...controls };
}
