import { SOURCES } from '../sources';

export const TASTE_ARRAY_CAPTIONS = {
  cigarette: [
    {
      text: 'The greenhouse is empty for now. Pick one food you love, and try it again at each level.',
    },
    {
      text: 'About two days after the last cigarette, taste and smell begin to improve.',
      source: SOURCES.nhsTimeline,
    },
    {
      text: 'A week of meals that end some other way. Tea, fruit or a walk can be the last course.',
    },
    {
      text: 'In one study of people who quit smoking, taste at the tip of the tongue recovered after two weeks.',
      source: SOURCES.taste,
    },
    {
      text: 'The back of the tongue takes longer. In one study of people who quit smoking, it recovered after about nine weeks.',
      source: SOURCES.taste,
    },
    { text: 'Half a year of coffee, dinners and desserts with no smoke on the side.' },
  ],
  vape: [
    { text: 'One flavor, all day long. This greenhouse tracks what you find to replace it.' },
    { text: 'Missing the flavor is part of the habit. Cold water, mint or fruit can stand in.' },
    { text: 'A week of coffee and meals without a puff in between.' },
    { text: 'For two weeks, mango and mint have been things you eat.' },
    { text: 'Two months of walking past the wall of flavors at the store.' },
    { text: 'Half a year of flavors that came from a kitchen.' },
  ],
  snus: [
    {
      text: 'The spot under your lip is rarely empty. This greenhouse tracks getting used to the space.',
    },
    {
      text: 'An empty lip feels strange at first. Water or something crunchy gives your mouth a job.',
    },
    { text: 'A week of meals and coffee with no portion to follow.' },
    { text: 'Two weeks without the salt and tobacco in the background.' },
    {
      text: 'In young men who stopped smokeless tobacco, nearly all white patches in the mouth healed within six weeks. Show a dentist any that remain.',
      source: SOURCES.oralLesions,
    },
    { text: 'Half a year of smiling without wondering whether a portion shows.' },
  ],
  pouch: [
    {
      text: 'The tingle is a habit of its own. This greenhouse tracks what you find to replace it.',
    },
    {
      text: 'An empty lip feels strange at first. Ice water or a strong mint can stand in for the tingle.',
    },
    { text: 'A week of eating and drinking without taking a pouch out first.' },
    { text: 'Two weeks without the same flavor running all day.' },
    {
      text: 'Two months with nothing under your lip. At your next checkup, show the dentist where the pouch used to sit.',
    },
    { text: 'Half a year of meals that end with the last bite.' },
  ],
};
