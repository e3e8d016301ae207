import { describeEvaluation } from './describeEvaluation';

test.each([
  ['below', 'inside', 'better', 'faster'],
  ['above', 'inside', 'worse', 'slower'],
  ['inside', 'above', 'better', 'more accurate'],
  ['above', 'below', 'worse', 'slower and less accurate'],
  ['below', 'below', 'mixed', 'faster but less accurate'],
])(
  'describes reaction time %s and accuracy %s the range as %s',
  (meanReactionMs, accuracy, kind, deviationText) => {
    const evaluation = { verdict: 'outside', comparisons: { meanReactionMs, accuracy } };

    expect(describeEvaluation(evaluation)).toMatchObject({ kind, deviationText });
  },
);
