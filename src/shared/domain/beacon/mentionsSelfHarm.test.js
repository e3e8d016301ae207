import { mentionsSelfHarm } from './mentionsSelfHarm';

test.each([
  ['I want to kill myself', true],
  ['Feeling suicidal since day 3', true],
  ['thinking about ending it all', true],
  ['i dont want to be here anymore', true],
  ['I don’t wanna be alive', true],
  ['day 4 and i wanna kms', true],
  ['they’d be better off without me', true],
  ['thought about taking my own life', true],
  ['Ran 5 kms today', false],
  ['I don’t want to live like a smoker', false],
  ['Taking my life back', false],
  ['These cravings are killing me', false],
  ['I want to diet as well', false],
])('returns for "%s": %s', (text, expected) => {
  expect(mentionsSelfHarm(text)).toBe(expected);
});
