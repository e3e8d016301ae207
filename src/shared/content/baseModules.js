export const MAX_MODULE_LEVEL = 5;

/**
 * `color` is a key of the theme's `colors`. `unlockDays[n]` is the clean-day count that unlocks
 * level `n + 1`. `levelNames[n]` names the drawing at level `n`.
 */
export const BASE_MODULES = [
  {
    id: 'lungs-bay',
    name: 'Lungs Bay',
    color: 'primary',
    unlockDays: [3, 9, 30, 150, 365],
    levelNames: [
      'Cracked dome',
      'Seedlings',
      'Saplings',
      'First tree',
      'Twin annexes',
      'In blossom',
    ],
  },
  {
    id: 'circulation-core',
    name: 'Circulation Core',
    color: 'rose',
    unlockDays: [1, 5, 11, 90, 210],
    levelNames: ['Cold reactor', 'Ignition', 'First ring', 'Pump hall', 'Second ring', 'Spire'],
  },
  {
    id: 'neural-deck',
    name: 'Neural Deck',
    color: 'violet',
    unlockDays: [4, 10, 21, 75, 250],
    levelNames: [
      'Fallen dish',
      'Dish raised',
      'First signal',
      'Second floor',
      'Lookout',
      'Full network',
    ],
  },
  {
    id: 'taste-array',
    name: 'Taste Array',
    color: 'amber',
    unlockDays: [2, 7, 14, 60, 180],
    levelNames: [
      'Empty greenhouse',
      'Sprouts',
      'First crops',
      'First fruit',
      'Atrium',
      'Full harvest',
    ],
  },
  {
    id: 'sleep-quarters',
    name: 'Sleep Quarters',
    color: 'blue',
    unlockDays: [6, 17, 38, 105, 290],
    levelNames: [
      'Toppled cabin',
      'First cabin',
      'Second cabin',
      'Upper bunk',
      'Guest cabin',
      'Moon lamp',
    ],
  },
  {
    id: 'energy-grid',
    name: 'Energy Grid',
    color: 'lime',
    unlockDays: [8, 25, 48, 125, 330],
    levelNames: [
      'Bent mast',
      'Solar panel',
      'First turbine',
      'Solar field',
      'Second turbine',
      'Wind farm',
    ],
  },
];
