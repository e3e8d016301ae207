import { createListenerSet } from './createListenerSet';

/** The parts of react-native-notify-kit that PushGateway uses. `overrides` replace its methods. */
export function createFakeNotificationModule(overrides) {
  const pendingById = new Map();
  const foregroundListeners = createListenerSet();
  let backgroundHandler;

  return {
    createChannel: jest.fn(),
    isChannelBlocked: async () => false,
    createTriggerNotification: async (notification, trigger) =>
      pendingById.set(notification.id, { notification, trigger }),
    getTriggerNotifications: async () => [...pendingById.values()],
    cancelTriggerNotifications: async () => pendingById.clear(),
    cancelAllNotifications: async () => pendingById.clear(),
    onForegroundEvent: listener => foregroundListeners.addListener(listener).remove,
    onBackgroundEvent(handler) {
      backgroundHandler = handler;
    },

    emitForegroundEvent: foregroundListeners.emitEvent,
    emitBackgroundEvent: event => backgroundHandler(event),
    ...overrides,
  };
}
