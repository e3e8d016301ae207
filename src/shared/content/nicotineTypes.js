/** `color` is a key of the theme's `colors`; `sosMoments` names what SOS covers for the product. */
export const NICOTINE_TYPE_DETAILS = {
  cigarette: {
    title: 'Cigarettes',
    description: 'Packs or rolled',
    color: 'amber',
    sosMoments: 'For meals, breaks and nights\u00A0out.',
  },
  vape: {
    title: 'Vapes',
    description: 'Disposables too',
    color: 'primary',
    sosMoments: 'For stress and restless hands.',
  },
  snus: {
    title: 'Snus',
    description: 'Portion or loose',
    color: 'rose',
    sosMoments: 'For brain fog and an empty lip.',
  },
  pouch: {
    title: 'Nicotine pouches',
    shortTitle: 'Pouches',
    description: 'Tobacco-free',
    color: 'violet',
    sosMoments: 'For brain fog and missing the buzz.',
  },
};
