const MAX_KEYS_PER_BATCH = 999;

/**
 * An in-memory AsyncStorage. `onChange` receives all values after each write. A call that is made
 * to fail rejects without any effect.
 */
export function createFakeStorage({ initialValues = {}, onChange = () => {} } = {}) {
  const values = { ...initialValues };
  let shouldFailCall = () => false;
  let writeLatencyMs = 0;

  function throwIfFailing(methodName, keys = []) {
    if (shouldFailCall(methodName)) {
      throw new Error(`Injected failure in storage.${methodName}`);
    }
    if (keys.length > MAX_KEYS_PER_BATCH) {
      throw new Error(`storage.${methodName} received ${keys.length} keys`);
    }
  }

  return {
    async getAllKeys() {
      throwIfFailing('getAllKeys');
      return Object.keys(values);
    },
    async getMany(keys) {
      throwIfFailing('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    async setMany(entries) {
      if (writeLatencyMs > 0) {
        await new Promise(resolve => setTimeout(resolve, writeLatencyMs));
      }
      throwIfFailing('setMany');
      Object.assign(values, entries);
      onChange(values);
    },
    async removeMany(keys) {
      throwIfFailing('removeMany', keys);
      keys.forEach(key => delete values[key]);
      onChange(values);
    },

    getValues: () => ({ ...values }),
    setWriteLatency(latencyMs) {
      writeLatencyMs = latencyMs;
    },
    /** Without `methodNames`, every method fails. */
    failCalls(methodNames) {
      shouldFailCall = methodName => methodNames?.includes(methodName) ?? true;
    },
    failCallsWhen(shouldFail) {
      shouldFailCall = shouldFail;
    },
    failWrites() {
      shouldFailCall = methodName => methodName === 'setMany';
    },
    clearFailures() {
      shouldFailCall = () => false;
    },
  };
}
