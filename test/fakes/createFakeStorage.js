import { createFailureInjector } from './createFailureInjector';

const MAX_KEYS_PER_BATCH = 999;

async function simulateLatency(latencyMs) {
  if (latencyMs > 0) {
    await new Promise(resolve => setTimeout(resolve, latencyMs));
  }
}

/**
 * An in-memory AsyncStorage. `onChange` receives all values after each write, and `getMany` takes
 * `readLatencyMs`. A call that is made to fail rejects without any effect.
 */
export function createFakeStorage({
  initialValues = {},
  onChange = () => {},
  readLatencyMs = 0,
} = {}) {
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
      await simulateLatency(readLatencyMs);
      validateCall('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    async setMany(entries) {
      await simulateLatency(writeLatencyMs);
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
