async function openBadges(app) {
  await app.pressTab('Journey');
  await app.pressRadio('Badges');
}

const openBadge = name => async app => {
  await openBadges(app);
  await app.pressButton(name);
};

export const SCENARIOS = [
  { name: 'badges-before-day-0', fixture: 'quit-date-ahead', run: openBadges },
  { name: 'badges-day-12', fixture: 'vape-day-12', run: openBadges },
  { name: 'badges-day-200', fixture: 'cigarette-day-200', run: openBadges },
  {
    name: 'badges-all-earned',
    fixture: 'badges-all-earned',
    run: openBadges,
  },
  { name: 'badges-sheet-earned', fixture: 'snus-day-400', run: openBadge(/^Around the sun, /) },
  { name: 'badges-sheet-locked', fixture: 'vape-day-12', run: openBadge(/^Next badge/) },
  { name: 'badges-banner', fixture: 'badges-new-unlock' },
  { name: 'badges-banner-summary', fixture: 'badges-installed-on-day-200' },
];
