// Long and short texts alternate, so that two chips fit each row of a small phone.
function listSuggestions(skippedUseText, skippedPurchaseText) {
  return [
    skippedUseText,
    'Rode it out',
    skippedPurchaseText,
    'Slept well',
    'Told a friend',
    'Took a walk',
  ];
}

/** One-tap texts for a win, by nicotine type. Each also applies before Day 0. */
export const WIN_SUGGESTIONS = {
  cigarette: listSuggestions('Skipped a smoke', 'Didn’t buy a pack'),
  vape: listSuggestions('Turned down a hit', 'Didn’t buy a vape'),
  snus: listSuggestions('Skipped a portion', 'Didn’t buy a can'),
  pouch: listSuggestions('Skipped a pouch', 'Didn’t buy a can'),
};
