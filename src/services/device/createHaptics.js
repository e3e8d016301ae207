const SYSTEM_EFFECTS = {
  selection: 'selection',
  success: 'notificationSuccess',
};

/** Adapts react-native-haptic-feedback, passed as `hapticModule`. */
export function createHaptics({ hapticModule }) {
  return {
    playEffect: effectName => hapticModule.trigger(SYSTEM_EFFECTS[effectName]),
  };
}
