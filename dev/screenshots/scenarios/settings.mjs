export const SCENARIOS = [
  { name: 'settings', fixture: 'vape-day-12', run: app => app.pressButton('Settings') },
];
