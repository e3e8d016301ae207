import { SOURCES } from '../sources';

// Nothing is inhaled with oral products, so their captions are about pauses and air.
const ORAL_CAPTIONS = [
  {
    text: 'Your nicotine isn’t inhaled, so this bay tracks something else: the pause between an urge and what you do next.',
  },
  {
    text: 'Three days of urges met with a pause. A slow exhale takes about as long as opening a can.',
  },
  { text: 'A break can be a few minutes of fresh air now, with nothing under your lip.' },
  { text: 'A month of practice at noticing an urge and giving it room to pass.' },
  { text: 'Five months of tense moments handled without reaching for the can.' },
  { text: 'A year of pausing first. It’s a skill that works well beyond nicotine.' },
];

export const LUNGS_BAY_CAPTIONS = {
  cigarette: [
    { text: 'The dome waits for the smoke to clear. Its first seedlings need three clean days.' },
    {
      text: 'From about the third day without smoke, your airways begin to relax and breathing may feel easier.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'Nine days of stepping outside just for the air. Pick a flight of stairs and notice how it feels from week to week.',
    },
    {
      text: 'Coughing and shortness of breath often start to ease from about a month after the last cigarette.',
      source: SOURCES.acsTimeline,
    },
    {
      text: 'Between three and nine months after quitting, coughing and wheezing tend to ease as lung function improves.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'The gains go on past this year. At ten years, the risk of dying from lung cancer is about half that of someone who still smokes.',
      source: SOURCES.nhsTimeline,
    },
  ],
  vape: [
    {
      text: 'There is no established recovery timeline for vaping, so this bay tracks the habit: the reach, the draw, the exhale.',
    },
    { text: 'Three days with the vape down. If you miss the draw, take a slow one of plain air.' },
    { text: 'Nine days of interrupting the hand-to-mouth loop. Each reach you catch is practice.' },
    { text: 'A month of rooms, cars and walks with nothing in the air but air.' },
    {
      text: 'Five months of sitting through a movie, a meal or a trip without stepping away for a puff.',
    },
    { text: 'A year’s worth of puffs that you never took.' },
  ],
  snus: ORAL_CAPTIONS,
  pouch: ORAL_CAPTIONS,
};
