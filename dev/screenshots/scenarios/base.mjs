const openBase = app => app.pressButton('Base');

const openModule = name => async app => {
  await openBase(app);
  await app.pressButton(new RegExp(`^${name}, level \\d of 5$`));
};

export const SCENARIOS = [
  { name: 'base-before-day-0', fixture: 'quit-date-ahead', run: openBase },
  { name: 'base-day-12', fixture: 'vape-day-12', run: openBase },
  { name: 'base-scrolled', fixture: 'pouch-day-41', run: openBase, scrollToText: 'Energy Grid' },
  { name: 'base-earlier-attempt', fixture: 'base-from-earlier-attempt', run: openBase },
  { name: 'base-levels-kept', fixture: 'base-after-backdated-slips', run: openBase },
  { name: 'base-complete', fixture: 'snus-day-400', run: openBase },
  { name: 'base-module-lungs', fixture: 'cigarette-day-200', run: openModule('Lungs Bay') },
  { name: 'base-module-circulation', fixture: 'vape-day-12', run: openModule('Circulation Core') },
  { name: 'base-module-sleep', fixture: 'pouch-day-41', run: openModule('Sleep Quarters') },
  { name: 'base-module-level-0', fixture: 'quit-date-ahead', run: openModule('Taste Array') },
  {
    name: 'base-module-kept',
    fixture: 'base-from-earlier-attempt',
    run: openModule('Neural Deck'),
  },
  { name: 'base-module-complete', fixture: 'snus-day-400', run: openModule('Energy Grid') },
];
