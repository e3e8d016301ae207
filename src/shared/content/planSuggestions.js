// `condition` completes "If …". `actions` suit every nicotine type, and `actionByType` adds one
// that is specific to a type.
const CONTENT_BY_TRIGGER_ID = {
  stress: {
    condition: 'I feel stressed',
    actions: ['Take ten slow breaths before I do anything', 'Walk for five minutes'],
    actionByType: {
      cigarette: 'Step outside without a lighter and just breathe',
      vape: 'Breathe out slowly through a straw',
      snus: 'Unclench my jaw and chew gum',
      pouch: 'Unclench my jaw and chew gum',
    },
  },
  coffee: {
    condition: 'I’m having coffee',
    actions: ['Drink it in a different spot', 'Follow it with a glass of cold water'],
    actionByType: {
      cigarette: 'Have it indoors, where I can’t smoke',
      vape: 'Keep both hands on the mug',
      snus: 'Have a mint with the last sip',
      pouch: 'Have a mint with the last sip',
    },
  },
  alcohol: {
    condition: 'I’m having a drink',
    actions: ['Make every second drink water', 'Tell one person there that I’ve quit'],
    actionByType: {
      cigarette: 'Stay inside when the smokers go out',
      vape: 'Hold my glass in the hand I vaped with',
      snus: 'Keep gum in the pocket where the can was',
      pouch: 'Keep mints in the pocket where the can was',
    },
  },
  boredom: {
    condition: 'I’m bored',
    actions: ['Do one five-minute chore', 'Message a friend'],
    actionByType: {
      cigarette: 'Walk once around the block with empty pockets',
      vape: 'Pick up a pen or a coin to fidget with',
      snus: 'Chew on a toothpick and change rooms',
      pouch: 'Chew strong gum and change rooms',
    },
  },
  'after-meal': {
    condition: 'I’ve just eaten',
    actions: ['Brush my teeth right away', 'Get up and clear the table'],
    actionByType: {
      cigarette: 'Walk for as long as a cigarette took',
      vape: 'Finish with mint tea or a piece of fruit',
      snus: 'Finish with a piece of gum',
      pouch: 'Finish with a strong mint',
    },
  },
  'work-pressure': {
    condition: 'work piles up',
    actions: ['Write down the next small step and do only that', 'Stand up and refill my water'],
    actionByType: {
      cigarette: 'Take five minutes away from the smoking area',
      vape: 'Put both palms on the desk for five breaths',
      snus: 'Start the task with gum instead of a portion',
      pouch: 'Start the task with gum instead of a pouch',
    },
  },
  'friends-smoking': {
    condition: 'friends light up',
    actions: ['Say “No thanks, I don’t smoke”', 'Stay inside and keep our seats'],
  },
  'friends-vaping': {
    condition: 'friends are vaping',
    actions: ['Say “No thanks, I don’t vape”', 'Ask them not to pass it to me'],
  },
  'empty-mouth': {
    condition: 'my mouth feels empty',
    actions: ['Chew sugar-free gum', 'Sip ice water', 'Eat something crunchy'],
  },
  'automatic-reach': {
    condition: 'I catch myself reaching',
    actions: ['Say “That’s the habit” and stretch my hands', 'Take a sip of water instead'],
    actionByType: {
      cigarette: 'Take a mint from the pocket where the pack was',
      vape: 'Pick up the pen I keep where the vape was',
      snus: 'Take gum from the pocket where the can was',
      pouch: 'Take a mint from the pocket where the can was',
    },
  },
  driving: {
    condition: 'I’m about to drive',
    actions: ['Start a playlist before I set off', 'Pay for gas at the pump'],
    actionByType: {
      cigarette: 'Put mints where the lighter was',
      vape: 'Put a water bottle where the vape was',
      snus: 'Start a piece of gum before the engine',
      pouch: 'Start a piece of gum before the engine',
    },
  },
  'waking-up': {
    condition: 'I wake up wanting it',
    actions: ['Drink a glass of water first', 'Go straight to the shower'],
    actionByType: {
      cigarette: 'Eat breakfast before I step outside',
      vape: 'Get out of bed before I pick anything up',
      snus: 'Brush my teeth before anything else',
      pouch: 'Brush my teeth before anything else',
    },
  },
  anxiety: {
    condition: 'I feel anxious',
    actions: ['Name five things I can see', 'Breathe in for four and out for six, ten times'],
  },
  'low-mood': {
    condition: 'I feel low',
    actions: ['Message someone I trust', 'Get outside for ten minutes'],
  },
  pain: {
    condition: 'I’m in pain',
    actions: ['Change position and breathe slowly', 'Put on something absorbing for ten minutes'],
  },
  tiredness: {
    condition: 'I’m tired',
    actions: ['Splash cold water on my face', 'Rest my eyes for ten minutes'],
  },
  store: {
    condition: 'I’m passing a store',
    actions: ['Cross the street and keep walking', 'Check how much I’ve saved'],
    actionByType: {
      cigarette: 'Stay away from the tobacco counter',
      vape: 'Take the route that skips the vape shop',
      snus: 'Buy gum instead of a can',
      pouch: 'Buy mints instead of a can',
    },
  },
  'work-break': {
    condition: 'it’s time for a break',
    actions: ['Walk a lap away from my old spot', 'Ask a coworker to get tea with me'],
  },
  weekend: {
    condition: 'I have weekend plans',
    actions: ['Decide when I’m leaving before I go', 'Bring a friend who knows I’ve quit'],
  },
  screens: {
    condition: 'I settle in at a screen',
    actions: ['Put a cold drink within reach', 'Stand up and stretch every half hour'],
  },
  'friends-using': {
    condition: 'someone offers me one',
    actions: ['Say “No thanks, I’ve quit”', 'Take out my gum instead'],
  },
  'brain-fog': {
    condition: 'my head feels foggy',
    actions: ['Walk briskly for two minutes', 'Set a ten-minute timer for one easy task'],
  },
  'missing-buzz': {
    condition: 'I miss the buzz',
    actions: ['Climb some stairs, fast', 'Have something sour or ice cold'],
  },
};

const GENERAL_CONTENT = {
  actions: ['Open SOS and finish one mission', 'Drink some water and wait five minutes'],
};

/** Returns the text that completes "If …". `labelsById` names a custom trigger. */
export function getPlanCondition(triggerId, labelsById) {
  return CONTENT_BY_TRIGGER_ID[triggerId]?.condition ?? `“${labelsById[triggerId]}” comes up`;
}

/** Lists suggested actions, the most specific first. A custom trigger gets general ones. */
export function listPlanSuggestions(triggerId, nicotineType) {
  const { actions, actionByType } = CONTENT_BY_TRIGGER_ID[triggerId] ?? GENERAL_CONTENT;
  return actionByType ? [actionByType[nicotineType], ...actions] : actions;
}
