/**
 * The failure injection of the fake `serviceName`. Its methods call `throwIfFailing`, and it
 * exposes `failureControls` to tests.
 */
export function createFailureInjector(serviceName) {
  let shouldFailCall = () => false;

  return {
    throwIfFailing(methodName) {
      if (shouldFailCall(methodName)) {
        throw new Error(`Injected failure in ${serviceName}.${methodName}`);
      }
    },

    failureControls: {
      /** Without `methodNames`, every method that calls `throwIfFailing` fails. */
      failCalls(methodNames) {
        shouldFailCall = methodName => methodNames?.includes(methodName) ?? true;
      },
      /** `predicate` receives the method name of each call. */
      failCallsWhen(predicate) {
        shouldFailCall = predicate;
      },
      clearFailures() {
        shouldFailCall = () => false;
      },
    },
  };
}
