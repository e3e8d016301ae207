const openReasons = app => app.pressButton(/^(Your reasons|Why are you quitting)/);

export const SCENARIOS = [
  { name: 'reasons-empty', fixture: 'day-0', run: openReasons },
  { name: 'reasons-list', fixture: 'eleven-years', run: openReasons },
  {
    name: 'reasons-edit',
    fixture: 'vape-day-12',
    async run(app) {
      await openReasons(app);
      await app.pressButton('I want my mornings back');
    },
  },
  {
    name: 'reasons-error',
    fixture: 'vape-day-12',
    async run(app) {
      await openReasons(app);
      await app.pressButton('Write your own');
      await app.pressButton('Save');
    },
  },
];
