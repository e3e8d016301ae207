import { SOURCES } from '../sources';

const LEVEL_1_TO_3_CAPTIONS = [
  {
    text: 'Broken nights are common early on. In one study, smokers woke more often 24 to 36 hours after stopping.',
    source: SOURCES.sleep,
  },
  {
    text: 'In people who quit tobacco, trouble sleeping usually lasts two to four weeks.',
    source: SOURCES.withdrawalSymptoms,
  },
  {
    text: 'In people who quit tobacco, sleep has usually settled after a month. If yours hasn’t, talk to a doctor.',
    source: SOURCES.withdrawalSymptoms,
  },
];

const ORAL_CAPTIONS = [
  {
    text: 'These quarters track both ends of the day: the last one out at night and the first one in.',
  },
  ...LEVEL_1_TO_3_CAPTIONS,
  { text: 'More than a hundred nights with no can on the nightstand.' },
  { text: 'Nine months and more of mornings that start without opening a lid.' },
];

export const SLEEP_QUARTERS_CAPTIONS = {
  cigarette: [
    {
      text: 'These quarters track both ends of the day: the last cigarette at night and the first in the morning.',
    },
    ...LEVEL_1_TO_3_CAPTIONS,
    { text: 'More than a hundred evenings that ended without one last cigarette.' },
    { text: 'Nine months and more of mornings that start without a lighter.' },
  ],
  vape: [
    {
      text: 'These quarters track both ends of the day: the last puff at night and the first in the morning.',
    },
    ...LEVEL_1_TO_3_CAPTIONS,
    { text: 'More than a hundred nights with no vape by the pillow.' },
    { text: 'Nine months and more of mornings that start without searching the sheets.' },
  ],
  snus: ORAL_CAPTIONS,
  pouch: ORAL_CAPTIONS,
};
