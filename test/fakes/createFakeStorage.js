import { createFailureInjector } from './createFailureInjector';

const MAX_KEYS_PER_BATCH = 999;

/**
 * An in-memory AsyncStorage. `onChange` receives all values after each write. A call that is made
 * to fail rejects without any effect.
 */
export function createFakeStorage({ initialValues = {}, onChange = () => {} } = {}) {
  const { throwIfFailing, failureControls } = createFailureInjector('storage');
  const values = { ...initialValues };
  let writeLatencyMs = 0;

  function validateCall(methodName, keys = []) {
    throwIfFailing(methodName);
    if (keys.length > MAX_KEYS_PER_BATCH) {
      throw new Error(`storage.${methodName} received ${keys.length} keys`);
    }
  }

  return {
    async getAllKeys() {
      validateCall('getAllKeys');
      return Object.keys(values);
    },
    async getMany(keys) {
      validateCall('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    async setMany(entries) {
      if (writeLatencyMs > 0) {
        await new Promise(resolve => setTimeout(resolve, writeLatencyMs));
      }
      validateCall('setMany');
      Object.assign(values, entries);
      onChange(values);
    },
    async removeMany(keys) {
      validateCall('removeMany', keys);
      keys.forEach(key => delete values[key]);
      onChange(values);
    },

    getValues: () => ({ ...values }),
    setWriteLatency(latencyMs) {
      writeLatencyMs = latencyMs;
    },
    ...failureControls,
  };
}
