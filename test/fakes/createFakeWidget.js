import { createFailureInjector } from './createFailureInjector';

/** Records each written snapshot in `snapshots`. */
export function createFakeWidget() {
  const { throwIfFailing, failureControls } = createFailureInjector('widget');
  const snapshots = [];

  return {
    async setSnapshot(snapshot) {
      throwIfFailing('setSnapshot');
      snapshots.push(snapshot);
    },

    snapshots,
    ...failureControls,
  };
}
