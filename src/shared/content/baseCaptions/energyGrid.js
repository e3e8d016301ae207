const ORAL_CAPTIONS = [
  { text: 'The grid runs on the attention that goes into buying, carrying and counting cans.' },
  { text: 'Eight days without shaking the can to hear how many are left.' },
  { text: 'Twenty-five days of afternoon slumps met with a stretch, a snack or some daylight.' },
  { text: 'Leaving home takes one less pocket check: keys, phone, go.' },
  { text: 'Four months without stocking up for a weekend or a trip.' },
  { text: 'Eleven months of effort that went into your own plans.' },
];

export const ENERGY_GRID_CAPTIONS = {
  cigarette: [
    {
      text: 'The grid runs on the time that goes into buying cigarettes and finding a place to smoke them.',
    },
    { text: 'Eight days of smoke breaks handed back to you, a few minutes at a time.' },
    { text: 'Twenty-five days without counting what’s left in the pack.' },
    { text: 'You can arrive somewhere without looking for the smoking area first.' },
    { text: 'Four months of staying for the whole conversation.' },
    { text: 'Eleven months of spare minutes, spent on your own plans.' },
  ],
  vape: [
    {
      text: 'The grid runs on the attention that goes into charging, replacing and finding a vape.',
    },
    { text: 'Eight days with one less battery to think about.' },
    { text: 'Twenty-five days without a blinking light changing your plans.' },
    { text: 'You can get up from the couch without checking between the cushions.' },
    { text: 'Four months without a late run to the store.' },
    { text: 'Eleven months of attention that went into your own plans.' },
  ],
  snus: ORAL_CAPTIONS,
  pouch: ORAL_CAPTIONS,
};
