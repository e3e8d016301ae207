async function openMilestones(app) {
  await app.pressTab('Journey');
  await app.pressRadio('Milestones');
}

export const SCENARIOS = [
  ...[
    ['today', 'missions-day-15'],
    ['head-start', 'quit-date-in-180-days'],
    ['weekly', 'snus-day-400'],
    ['ended', 'eleven-years'],
  ].map(([state, fixture]) => ({
    name: `timeline-missions-${state}`,
    fixture,
    run: app => app.pressTab('Journey'),
  })),
  {
    name: 'timeline-missions-locked',
    fixture: 'missions-day-15',
    async run(app) {
      await app.pressTab('Journey');
      await app.pressButton('Next chapter');
    },
  },
  {
    name: 'timeline-chapters',
    fixture: 'missions-day-15',
    async run(app) {
      await app.pressTab('Journey');
      await app.pressButton(/^All chapters/);
    },
  },
  { name: 'timeline-milestones', fixture: 'vape-day-12', run: openMilestones },
  { name: 'timeline-milestones-before-day-0', fixture: 'quit-date-ahead', run: openMilestones },
];
