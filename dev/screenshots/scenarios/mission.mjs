const CHAPTER_COUNT = 14;

const openMission = app => app.pressButton(/^Today’s mission/);

async function completeMission(app) {
  await openMission(app);
  await app.pressButton('Complete mission');
}

function createChapterScenario(chapterIndex) {
  return {
    name: `mission-chapter-${String(chapterIndex).padStart(2, '0')}`,
    fixture: 'quit-date-in-180-days',
    async run(app) {
      await app.pressTab('Journey');
      await app.pressButton(/^All chapters/);
      await app.pressElement(
        app.getByRole('radiogroup', 'Chapters').getByRole('radio').nth(chapterIndex),
      );
    },
  };
}

export const SCENARIOS = [
  { name: 'mission-card-today', fixture: 'missions-day-15' },
  { name: 'mission-card-extra', fixture: 'missions-evening-quit' },
  {
    name: 'mission-card-completed',
    fixture: 'missions-day-15',
    async run(app) {
      await completeMission(app);
      await app.pressButton('Done');
    },
  },
  { name: 'mission-page-today', fixture: 'missions-day-15', run: openMission },
  { name: 'mission-page-day-0', fixture: 'missions-second-attempt', run: openMission },
  { name: 'mission-page-day-3', fixture: 'missions-day-3', run: openMission },
  { name: 'mission-page-day-200', fixture: 'cigarette-day-200', run: openMission },
  {
    name: 'mission-page-day-400',
    fixture: 'snus-day-400',
    run: app => app.pressButton(/^This week/),
  },
  {
    name: 'mission-page-source',
    fixture: 'missions-day-3',
    scrollToText: 'Source: Nicotine withdrawal review, PubMed',
    run: openMission,
  },
  {
    name: 'mission-page-chapter-start',
    fixture: 'quit-date-in-180-days',
    run: app => app.pressButton(/^Head start/),
  },
  { name: 'mission-page-beacon-locked', fixture: 'missions-beacon-locked', run: openMission },
  { name: 'mission-page-completed', fixture: 'missions-day-15', run: completeMission },
  {
    name: 'mission-page-reflection',
    fixture: 'missions-day-15',
    scrollToText: 'Your reflection (optional)',
    async run(app) {
      await app.pressTab('Journey');
      await app.pressButton(/Reflection$/);
    },
  },
  {
    name: 'mission-page-reflection-earlier',
    fixture: 'missions-second-attempt',
    scrollToText: 'What you wrote before',
    async run(app) {
      await openMission(app);
      await app.enterText('Your reflection (optional)', 'I know what Day 3 is like this time.');
    },
  },
  ...Array.from({ length: CHAPTER_COUNT }, (_, index) => createChapterScenario(index)),
];
