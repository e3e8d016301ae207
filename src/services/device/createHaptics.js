const SYSTEM_EFFECTS = {
  impact: 'impactHeavy',
  selection: 'selection',
  success: 'notificationSuccess',
};

// `time` and `duration` are in milliseconds. The patterns differ in rhythm as well as intensity,
// because some Android vibrators have no amplitude control.
const PATTERNS = {
  // Taps that accelerate and strengthen.
  inhale: [
    { time: 0, intensity: 0.4 },
    { time: 320, intensity: 0.5 },
    { time: 590, intensity: 0.6 },
    { time: 810, intensity: 0.7 },
    { time: 980, intensity: 0.8 },
  ],
  // One sharp tap.
  hold: [{ time: 0, intensity: 0.8, sharpness: 1 }],
  // One long vibration that fades.
  exhale: [
    { type: 'continuous', time: 0, duration: 400, intensity: 0.55, sharpness: 0.1 },
    { type: 'continuous', time: 400, duration: 400, intensity: 0.4, sharpness: 0.1 },
    { type: 'continuous', time: 800, duration: 400, intensity: 0.25, sharpness: 0.1 },
  ],
  // Two strong pulses.
  stepChange: [
    { type: 'continuous', time: 0, duration: 160, intensity: 1 },
    { type: 'continuous', time: 300, duration: 160, intensity: 1 },
  ],
};

// Without this option, Android's silent mode disables the breathing pacer.
const PATTERN_OPTIONS = { ignoreAndroidSystemSettings: true };

/** Adapts react-native-haptic-feedback, passed as `hapticModule`. */
export function createHaptics({ hapticModule }) {
  return {
    /** `effectName` is a key of PATTERNS or SYSTEM_EFFECTS. */
    playEffect(effectName) {
      if (effectName in PATTERNS) {
        hapticModule.triggerPattern(PATTERNS[effectName], PATTERN_OPTIONS);
      } else {
        hapticModule.trigger(SYSTEM_EFFECTS[effectName]);
      }
    },
  };
}
