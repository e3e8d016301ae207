export const TAPER_UNIT_LABELS = { ml: 'Milliliters', puff: 'Puffs', pouch: 'Pouches' };

export const LIMIT_ROUNDING_TEXTS = {
  ml: 'Limits round up to tenths of a ml.',
  puff: 'Limits round up to whole puffs.',
  pouch: 'Limits round up to whole pouches.',
};

const VAPE_TIPS = [
  'Try keeping your vape in another room, so each use is a decision.',
  'Try waiting ten minutes when the next urge comes. It may fade by then.',
  'Pick one place to keep vape-free tomorrow, such as your bed or your car.',
];

const POUCH_TIPS = [
  'Try keeping the can out of reach, so each pouch is a decision.',
  'Try gum or a mint first when the next urge comes, and wait ten minutes.',
  'Try starting tomorrow’s first pouch half an hour later.',
];

/** Tips by taper unit, shown in rotation on days over the limit. */
export const OVER_LIMIT_TIPS = { ml: VAPE_TIPS, puff: VAPE_TIPS, pouch: POUCH_TIPS };
