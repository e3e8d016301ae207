import { mentionsSelfHarm } from './mentionsSelfHarm';

test.each([
  ['I want to kill myself', true],
  ['Feeling suicidal since day 3', true],
  ['thinking about ending it all', true],
  ['These cravings are killing me', false],
  ['I want to diet as well', false],
])('returns for "%s": %s', (text, expected) => {
  expect(mentionsSelfHarm(text)).toBe(expected);
});
