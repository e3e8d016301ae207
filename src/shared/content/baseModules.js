/**
 * `icon` is a Lucide name and `color` is a key of the theme's `colors`. `unlockDays[n]` is the
 * clean-day count that unlocks level `n + 1`.
 */
export const BASE_MODULES = [
  {
    id: 'lungs-bay',
    name: 'Lungs Bay',
    icon: 'wind',
    color: 'primary',
    unlockDays: [3, 9, 30, 150, 365],
  },
  {
    id: 'circulation-core',
    name: 'Circulation Core',
    icon: 'heart-pulse',
    color: 'rose',
    unlockDays: [1, 5, 11, 90, 210],
  },
  {
    id: 'neural-deck',
    name: 'Neural Deck',
    icon: 'brain',
    color: 'violet',
    unlockDays: [4, 10, 21, 75, 250],
  },
  {
    id: 'taste-array',
    name: 'Taste Array',
    icon: 'citrus',
    color: 'amber',
    unlockDays: [2, 7, 14, 60, 180],
  },
  {
    id: 'sleep-quarters',
    name: 'Sleep Quarters',
    icon: 'moon',
    color: 'blue',
    unlockDays: [6, 17, 38, 105, 290],
  },
  {
    id: 'energy-grid',
    name: 'Energy Grid',
    icon: 'zap',
    color: 'lime',
    unlockDays: [8, 25, 48, 125, 330],
  },
];
