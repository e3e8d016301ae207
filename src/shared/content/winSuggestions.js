const COMMON_SUGGESTIONS = ['Rode out a craving', 'Told someone my plan'];

/** One-tap texts for a win, by nicotine type. Each also holds before Day 0. */
export const WIN_SUGGESTIONS = {
  cigarette: ['Skipped a smoke break', 'Didn’t buy a pack', ...COMMON_SUGGESTIONS],
  vape: ['Went out without a vape', 'Turned down a hit', ...COMMON_SUGGESTIONS],
  snus: ['Had coffee without snus', 'Didn’t buy a can', ...COMMON_SUGGESTIONS],
  pouch: ['Focused without a pouch', 'Didn’t buy a can', ...COMMON_SUGGESTIONS],
};
