const COMMON_SUGGESTIONS = [
  'Rode out a craving',
  'Told a friend',
  'Took a walk instead',
  'Slept well',
];

/** One-tap texts for a win, by nicotine type. Each also applies before Day 0. */
export const WIN_SUGGESTIONS = {
  cigarette: ['Skipped a smoke', 'Didn’t buy a pack', ...COMMON_SUGGESTIONS],
  vape: ['Turned down a hit', 'Didn’t buy a vape', ...COMMON_SUGGESTIONS],
  snus: ['Coffee without snus', 'Didn’t buy a can', ...COMMON_SUGGESTIONS],
  pouch: ['Skipped a pouch', 'Didn’t buy a can', ...COMMON_SUGGESTIONS],
};
