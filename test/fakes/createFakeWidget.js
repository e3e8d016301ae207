import { createWidget } from '../../src/services/widget/createWidget';
import { createFailureInjector } from './createFailureInjector';

/** The real widget service on a fake native module, which records each snapshot in `snapshots`. */
export function createFakeWidget({ platform = 'ios' } = {}) {
  const { throwIfFailing, failureControls } = createFailureInjector('widget');
  const snapshots = [];
  const widgetModule = {
    async setSnapshot(json) {
      throwIfFailing('setSnapshot');
      snapshots.push(JSON.parse(json));
    },
  };

  return { ...createWidget({ widgetModule, platform }), snapshots, ...failureControls };
}
