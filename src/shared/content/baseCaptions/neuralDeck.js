import { SOURCES } from '../sources';

// These findings concern nicotine itself, and each names the people in whom it was measured.
const CAPTIONS_FROM_LEVEL_1 = [
  {
    text: 'Nicotine withdrawal tends to peak near the third day, then fades over three to four weeks.',
    source: SOURCES.withdrawalCourse,
  },
  {
    text: 'In people who quit tobacco, irritability and restlessness have usually passed their peak after the first week.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    text: 'The fog tends to lift. In people who quit tobacco, trouble concentrating usually lasts two to four weeks.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    text: 'In a small imaging study of smokers, the brain’s nicotine receptors were at nonsmoker levels 6 to 12 weeks after quitting.',
    source: SOURCES.receptors,
  },
  {
    text: 'In a review of 26 studies, smokers who quit reported better mental health on average than those who kept going.',
    source: SOURCES.mood,
  },
];

export const NEURAL_DECK_CAPTIONS = {
  cigarette: [
    {
      text: 'Coffee, a meal, a break: each is wired to a cigarette. This deck tracks the rewiring.',
    },
    ...CAPTIONS_FROM_LEVEL_1,
  ],
  vape: [
    { text: 'Your hand can find the vape before you notice. This deck tracks the rewiring.' },
    ...CAPTIONS_FROM_LEVEL_1,
  ],
  snus: [
    {
      text: 'A portion marks the start of a task and the end of a meal. This deck tracks the rewiring.',
    },
    ...CAPTIONS_FROM_LEVEL_1,
  ],
  pouch: [
    { text: 'Getting down to work has come to mean a pouch. This deck tracks the rewiring.' },
    ...CAPTIONS_FROM_LEVEL_1,
  ],
};
