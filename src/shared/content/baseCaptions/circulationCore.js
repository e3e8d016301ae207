import { SOURCES } from '../sources';

const CLEARANCE_CAPTION = {
  text: 'Nicotine in the blood halves about every two hours, so a full day clears almost all of the last dose. Nicotine replacement keeps some there on purpose.',
  source: SOURCES.nicotineClearance,
};

const ORAL_CAPTIONS = [
  {
    text: 'One out, the next one in: that has been the rhythm. The core lights up after one clean day.',
  },
  CLEARANCE_CAPTION,
  { text: 'Five days without chasing the buzz. A brisk walk is another way to change gears.' },
  { text: 'Eleven days at your own pace, with no can setting the tempo.' },
  { text: 'Three months of starting work, drives and evenings without a top-up first.' },
  { text: 'Seven months of a rhythm that you set yourself.' },
];

export const CIRCULATION_CORE_CAPTIONS = {
  cigarette: [
    {
      text: 'This system responds first. About 20 minutes after a cigarette, your pulse is already heading back to normal.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'Carbon monoxide from smoke clears from your blood within about two days, leaving more room for oxygen.',
      source: SOURCES.nhsTimeline,
    },
    { text: 'Five days without smoke breaks. A short walk fits in the same few minutes.' },
    {
      text: 'Circulation tends to improve from about two weeks after the last cigarette.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'By 12 weeks without smoke, blood flow to the heart and muscles has usually improved.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'The gains continue. One to two years after quitting, the risk of a heart attack falls sharply.',
      source: SOURCES.acsTimeline,
    },
  ],
  vape: [
    {
      text: 'A puff here, a puff there: that has been the rhythm. The core lights up after one clean day.',
    },
    CLEARANCE_CAPTION,
    {
      text: 'In a study of daily vapers who stopped for six days, heart rate fell.',
      source: SOURCES.vapeWithdrawal,
    },
    { text: 'Eleven days at your own pace, with no battery setting the tempo.' },
    { text: 'Three months of getting from one thing to the next without a hit in between.' },
    { text: 'Seven months of stressful days and slow ones, with your hands free for both.' },
  ],
  snus: ORAL_CAPTIONS,
  pouch: ORAL_CAPTIONS,
};
