import { SOURCES } from '../sources';

// Claims about carbon monoxide, lungs and disease risk were measured in smokers and stay with them.
const CIGARETTE_TEXTS = {
  '20-minutes': {
    headline: 'Pulse starts to settle',
    description:
      'About 20 minutes after a cigarette, your heart rate is already heading back to normal.',
    source: SOURCES.nhsTimeline,
  },
  '8-hours': {
    headline: 'Oxygen is recovering',
    description:
      'The carbon monoxide in your blood is down by about half, leaving more room for oxygen.',
    source: SOURCES.nhsTimeline,
  },
  '48-hours': {
    headline: 'Taste and smell wake up',
    description:
      'Carbon monoxide from smoke has largely cleared, and taste and smell begin to improve.',
    source: SOURCES.nhsTimeline,
  },
  '5-days': {
    headline: 'Breathing may feel easier',
    description: 'From about the third day without smoke, your airways begin to relax.',
    source: SOURCES.nhsTimeline,
  },
  '2-weeks': {
    headline: 'Circulation picks up',
    description:
      'Between 2 and 12 weeks after quitting, blood flow to the heart and muscles improves.',
    source: SOURCES.nhsTimeline,
  },
  '9-weeks': {
    headline: 'Taste keeps returning',
    description:
      'In one study, taste recovered at the tip of the tongue after two weeks, and toward the back after nine.',
    source: SOURCES.taste,
  },
  '6-months': {
    headline: 'Less coughing',
    description:
      'Between three and nine months after quitting, coughing and wheezing tend to ease.',
    source: SOURCES.nhsTimeline,
  },
  '9-months': {
    headline: 'More room to breathe',
    description: 'By nine months without smoke, lung function can be up to 10% better.',
    source: SOURCES.nhsTimeline,
  },
  '1-year': {
    headline: 'Lower risk to your heart',
    description: 'One to two years after quitting, the risk of a heart attack falls sharply.',
    source: SOURCES.acsTimeline,
  },
  '5-years': {
    headline: 'Lower risk of stroke',
    description:
      'Five to ten years after quitting, stroke risk is lower and the risk of mouth and throat cancers is about halved.',
    source: SOURCES.acsTimeline,
  },
  '10-years': {
    headline: 'Lower risk of lung cancer',
    description:
      'After ten years, the risk of dying from lung cancer is about half that of someone who still smokes.',
    source: SOURCES.nhsTimeline,
  },
};

const VAPE_TEXTS = {
  '20-minutes': {
    headline: 'The vape stays down',
    description:
      'A vape has no natural stopping point, so you made one: twenty minutes without a puff.',
  },
  '1-week': {
    headline: 'A calmer pulse',
    description:
      'In a study of daily vapers who stopped for six days, heart rate fell, and withdrawal rose and then eased.',
    source: SOURCES.vapeWithdrawal,
  },
  '2-weeks': {
    headline: 'Your hands find other work',
    description: 'Two weeks of scrolling, working and waiting, with no vape in your hand.',
  },
  '9-weeks': {
    headline: 'Nothing to charge or replace',
    description: 'Nine weeks without a dead battery, an empty pod or a late run to the store.',
  },
};

const ORAL_TEXTS = {
  '20-minutes': {
    headline: 'The can stays closed',
    description: 'Twenty minutes with nothing under your lip. From here, you make that gap longer.',
  },
  '2-weeks': {
    headline: 'Used to an empty lip',
    description: 'Two weeks of meals, work and evenings, with nothing tucked under your lip.',
  },
  '9-weeks': {
    headline: 'No can in your pocket',
    description: 'Nine weeks of leaving home without counting how many are left.',
  },
};

const SNUS_TEXTS = {
  ...ORAL_TEXTS,
  '6-weeks': {
    headline: 'The mouth’s lining can heal',
    description:
      'In young men who stopped smokeless tobacco, nearly all white patches healed within six weeks. Show a dentist any that remain.',
    source: SOURCES.oralLesions,
  },
};

/** Text that replaces a milestone's common text, by nicotine type and milestone ID. */
export const PRODUCT_TEXTS = {
  cigarette: CIGARETTE_TEXTS,
  vape: VAPE_TEXTS,
  snus: SNUS_TEXTS,
  pouch: ORAL_TEXTS,
};
