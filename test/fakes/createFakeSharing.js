import { createFailureInjector } from './createFailureInjector';

/** React Native's Share. It records each message in `sharedMessages`. */
export function createFakeSharing() {
  const { throwIfFailing, failureControls } = createFailureInjector('sharing');
  const sharedMessages = [];

  return {
    async share({ message }) {
      throwIfFailing('share');
      sharedMessages.push(message);
      return { action: 'sharedAction', activityType: null };
    },

    sharedMessages,
    ...failureControls,
  };
}
