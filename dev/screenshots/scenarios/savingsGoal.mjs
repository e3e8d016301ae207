const openGoal = app =>
  app.pressButton(/^(Set a savings goal|A house|A new bike|A weekend|Two weeks in)/);

export const SCENARIOS = [
  { name: 'savings-goal-card', fixture: 'goal-in-progress', scrollToText: 'A weekend by the sea' },
  {
    name: 'savings-goal-card-currency-changed',
    fixture: 'goal-currency-changed',
    scrollToText: 'Price it in your new currency',
  },
  { name: 'savings-goal-empty', fixture: 'day-0', run: openGoal },
  ...['in-progress', 'reached', 'before-day-0', 'distant', 'currency-changed', 'zero-price'].map(
    state => ({
      name: `savings-goal-${state}`,
      fixture: `goal-${state}`,
      run: openGoal,
    }),
  ),
  {
    name: 'savings-goal-edit',
    fixture: 'goal-in-progress',
    async run(app) {
      await openGoal(app);
      await app.pressButton('Edit goal');
    },
  },
  {
    name: 'savings-goal-errors',
    fixture: 'day-0',
    async run(app) {
      await openGoal(app);
      await app.pressButton('Set a goal');
      await app.pressButton('Save goal');
    },
  },
];
