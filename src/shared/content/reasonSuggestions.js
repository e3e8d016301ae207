const COMMON_SUGGESTIONS = [
  'For the people I love',
  'To keep more of my money',
  'To stop needing it to feel normal',
];

const ORAL_SUGGESTIONS = [
  'To look after my teeth and gums',
  'To leave home without a can',
  'To focus with nothing under my lip',
  ...COMMON_SUGGESTIONS,
];

export const REASON_SUGGESTIONS_BY_NICOTINE_TYPE = {
  cigarette: [
    'To breathe easier',
    'To stop smelling of smoke',
    'To stop missing things for a smoke',
    ...COMMON_SUGGESTIONS,
  ],
  vape: [
    'To wake up without needing a hit',
    'To stop planning around a battery',
    'To stop sneaking off to vape',
    ...COMMON_SUGGESTIONS,
  ],
  snus: ORAL_SUGGESTIONS,
  pouch: ORAL_SUGGESTIONS,
};
