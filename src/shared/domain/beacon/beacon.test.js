import { buildProfile } from '../../../../test/factories/profiles';
import { buildSignal } from '../../../../test/factories/signals';
import { getTimestampDaysAgo, NOW } from '../../../../test/factories/time';
import { addViewerSupport, isBeaconUnlocked, mergeSignals } from './beacon';

describe('isBeaconUnlocked', () => {
  test.each([
    ['2027-01-10T19:59:59.999Z', false],
    ['2027-01-10T20:00:00.000Z', true],
  ])('at %s is %s for a profile created on January 8 at 20:00', (time, expected) => {
    const profile = buildProfile({ createdAt: Date.parse('2027-01-08T20:00:00Z') });

    expect(isBeaconUnlocked(profile, Date.parse(time))).toBe(expected);
  });

  test('ignores a quit date before the profile was created', () => {
    const profile = buildProfile({ quitAt: getTimestampDaysAgo(40), createdAt: NOW });

    expect(isBeaconUnlocked(profile, NOW)).toBe(false);
  });
});

test('mergeSignals lists a signal that is in both lists once', () => {
  const signals = mergeSignals([{ id: 'c' }, { id: 'b' }], [{ id: 'b' }, { id: 'a' }]);

  expect(signals).toEqual([{ id: 'c' }, { id: 'b' }, { id: 'a' }]);
});

test('addViewerSupport is idempotent', () => {
  const signal = addViewerSupport(addViewerSupport(buildSignal({ supportCount: 4 })));

  expect(signal).toMatchObject({ supportCount: 5, hasViewerSupported: true });
});
