import { createHaptics } from './createHaptics';

const PATTERN_NAMES = ['inhale', 'hold', 'exhale', 'stepChange'];

/** Returns the mock module after playing `effectName` on it. */
function playEffect(effectName) {
  const hapticModule = { trigger: jest.fn(), triggerPattern: jest.fn() };
  createHaptics({ hapticModule }).playEffect(effectName);
  return hapticModule;
}

test.each([
  ['success', 'notificationSuccess'],
  ['impact', 'impactHeavy'],
])('plays %s as the system effect %s', (effectName, expected) => {
  expect(playEffect(effectName).trigger).toHaveBeenCalledWith(expected);
});

test('gives each pattern a distinct rhythm', () => {
  const rhythms = PATTERN_NAMES.map(name => {
    const [events] = playEffect(name).triggerPattern.mock.lastCall;
    return events.map(event => event.time).join();
  });

  expect(new Set(rhythms).size).toBe(4);
});

test('plays a pattern in Android’s silent mode', () => {
  const [, options] = playEffect('inhale').triggerPattern.mock.lastCall;

  expect(options).toEqual({ ignoreAndroidSystemSettings: true });
});
