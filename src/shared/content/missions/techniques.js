export const TECHNIQUE_NAMES = {
  routine: 'Changing routines',
  environment: 'Your surroundings',
  planning: 'Planning ahead',
  acceptance: 'Riding it out',
  identity: 'Who you are',
  support: 'Other people',
  reward: 'Rewards',
  medication: 'Medical support',
  body: 'Body care',
  review: 'Taking stock',
};
