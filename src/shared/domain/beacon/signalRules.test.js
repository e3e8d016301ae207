import { NICOTINE_TYPES } from '../profile/units';
import { getSignalLength, SIGNAL_NICOTINE_TYPES } from './signalRules.mjs';

test('getSignalLength ignores surrounding whitespace', () => {
  expect(getSignalLength('  Day 3\n')).toBe(5);
});

test('getSignalLength counts a surrogate pair as one code point', () => {
  expect(getSignalLength('🚀🚀')).toBe(2);
});

test('a signal can have every nicotine type of a profile', () => {
  expect(SIGNAL_NICOTINE_TYPES).toEqual(NICOTINE_TYPES);
});
