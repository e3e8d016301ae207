/** Keyed by the `id` of a part. */
export const PART_TEXTS = {
  targets: { title: 'Tap each target', instruction: 'Use one finger, as fast as you can.' },
  signals: { title: 'Tap only the circle', instruction: 'When a triangle appears, let it pass.' },
};

/** Feedback for each outcome but 'hit', which shows its reaction time. */
export const OUTCOME_TEXTS = {
  correctRejection: 'Good hold',
  miss: 'Missed',
  falseStart: 'Too early',
  falseAlarm: 'Let triangles pass',
};

/** Keyed by metric, then by its comparison with the user's range. */
export const DEVIATIONS = {
  meanReactionMs: {
    below: { text: 'faster', direction: 'better' },
    above: { text: 'slower', direction: 'worse' },
  },
  accuracy: {
    below: { text: 'less accurate', direction: 'worse' },
    above: { text: 'more accurate', direction: 'better' },
  },
};

export const VERDICT_MESSAGES = {
  calibrating: 'Landfall is learning what is usual for you. There is no good or bad score.',
  calibrated: 'Your range is ready. Your next daily check will be compared with it.',
  inside: 'Your speed and accuracy are as usual.',
  better: 'This is one of your sharper days.',
  worse: 'Sleep, stress or a distraction can do that. One day is not a trend.',
  mixed: 'One is better and one is worse: speed and accuracy often trade off.',
};

export const DIAGNOSTICS_DISCLAIMER =
  'This visual check compares you only with yourself. It is not a medical or driving test.';
