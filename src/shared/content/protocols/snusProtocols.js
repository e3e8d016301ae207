import { PULL_OVER_STEP } from './pullOverStep';

export const SNUS_PROTOCOLS = [
  {
    id: 'withdrawal-wave',
    title: 'Withdrawal wave',
    triggerIds: ['low-mood', 'pain', 'tiredness'],
    steps: [
      {
        type: 'breathing',
        seconds: 84,
        text: 'Soften your upper lip and your forehead. You only have to be here.',
      },
      {
        type: 'delay',
        seconds: 120,
        title: 'Watch the wave',
        text: 'It may start as an ache under the lip and spread. Trace its edges. Let it rise as far as it wants, and see what follows.',
      },
      {
        type: 'action',
        seconds: 66,
        iconName: 'walk',
        title: 'Get some air',
        text: 'Walk briskly, outside if you can. If you can’t or it hurts, lift your shoulders for five seconds, drop them, and repeat.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Back to baseline',
        text: 'Snus fed you nicotine slowly, from morning to night. Your body needs time to find its own level, and this is that time.',
      },
    ],
  },
  {
    id: 'empty-mouth',
    title: 'Empty lip',
    triggerIds: ['empty-mouth', 'after-meal', 'boredom'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Let your lip rest against your gum. Keep your mouth closed and soft.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'leaf',
        title: 'Find a strong taste',
        text: 'You may miss the salt and the bitterness. Try black tea, a piece of ginger or sharp gum. Cold water will do too.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Feel the hollow',
        text: 'Your tongue goes up to adjust a portion that isn’t there. Let it look. Notice the missing weight without filling it.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Your lip gets a rest',
        text: 'That spot carried tobacco for hours a day. The odd feeling is what being left alone feels like.',
      },
    ],
  },
  {
    id: 'stress-spike',
    title: 'On edge',
    triggerIds: ['anxiety', 'stress', 'work-pressure'],
    steps: [
      {
        type: 'breathing',
        seconds: 72,
        text: 'Notice if your lip is pressing on nothing. Let it go as the air leaves.',
      },
      {
        type: 'delay',
        seconds: 70,
        title: 'Without bracing',
        text: 'A fresh portion used to come before anything hard. Notice the unease of going without, and let it stand beside you.',
      },
      {
        type: 'action',
        seconds: 68,
        iconName: 'strength',
        title: 'Find other ballast',
        text: 'Plant both feet. Grip your chair or your own hands for five seconds, then release. Feel the floor hold you up.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'That was you',
        text: 'Think of a hard day you got through with snus in. The tobacco just sat there. You did the rest.',
      },
    ],
  },
  {
    id: 'automatic-reach',
    title: 'Reaching for the can',
    triggerIds: ['automatic-reach', 'screens'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Let your free hand hang heavy, away from the pocket.',
      },
      {
        type: 'delay',
        seconds: 30,
        title: 'Keys, phone, can',
        text: 'The pocket check comes up one short. Notice the small alarm, and the fingers that want to tap a lid. Let it ring.',
      },
      {
        type: 'action',
        seconds: 34,
        iconName: 'hand',
        title: 'Turn something else',
        text: 'Find a coin, a bottle cap or a stone. Turn it in your palm, then keep it in the can’s old pocket.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'Nothing forgotten',
        text: 'You didn’t leave it behind by accident. Each reach you notice is one that no longer runs by itself.',
      },
    ],
  },
  {
    id: 'missing-buzz',
    title: 'Missing the kick',
    triggerIds: ['missing-buzz', 'waking-up', 'coffee'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Sit up with both feet down. Let the air wake you at its own pace.',
      },
      {
        type: 'delay',
        seconds: 55,
        title: 'No sting, no drip',
        text: 'You’re waiting for the burn of a fresh portion. Notice the waiting itself: where it sits, and how it flickers.',
      },
      {
        type: 'action',
        seconds: 52,
        iconName: 'cold',
        title: 'A different sting',
        text: 'Rinse with ice-cold water or brush with strong mint. If there’s coffee, drink it in a new spot and really taste it.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'One kick, all day',
        text: 'If the first portion of the day had a kick, the rest mostly kept you level. You never got one without the others.',
      },
    ],
  },
  {
    id: 'brain-fog',
    title: 'Brain fog',
    triggerIds: ['brain-fog', 'tiredness', 'work-pressure'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Put down what you’re working on. Rest your eyes on the light.',
      },
      {
        type: 'delay',
        seconds: 72,
        title: 'No starting signal',
        text: 'A portion going in used to mean “begin.” Notice yourself waiting for it. Heavy and slow is allowed.',
      },
      {
        type: 'action',
        seconds: 90,
        iconName: 'cup',
        title: 'Make a new signal',
        text: 'Get a hot drink or cold water and stand by a window. Choose one small job. The last sip means begin.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Slow still counts',
        text: 'You don’t have to feel sharp to get started. Work done at half speed is still done.',
      },
    ],
  },
  {
    id: 'buy-urge',
    title: 'Buy-urge',
    triggerIds: ['store'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Stop before you reach the snus fridge. Leave your card where it is.',
      },
      {
        type: 'delay',
        seconds: 90,
        title: 'Let it stay sealed',
        text: 'The cold can, the paper seal, the smell as it opens. Let the whole memory play, and stay where you are.',
      },
      {
        type: 'action',
        seconds: 72,
        iconName: 'walk',
        title: 'Walk on',
        text: 'Keep going until the store is behind you. If you need groceries, write a list first and buy only what’s on it.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Running out is the plan',
        text: 'For a long time, being out of snus was an emergency. The alarm still rings, but now nothing is wrong.',
      },
    ],
  },
  {
    id: 'night-out',
    title: 'Night out',
    triggerIds: ['alcohol', 'friends-using', 'weekend'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Put the glass down and lean back. Nobody will notice a few slow breaths.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'The can on the table',
        text: 'A drink and a portion always arrived together. Notice one calling for the other, and leave the can where it lies.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'speech',
        title: 'Say it first',
        text: 'Tell the friend who always offers: “I’m off snus, so skip me.” Make the next glass water, with something salty.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Take the kindness',
        text: 'An open can is a way of saying you’re welcome here. You can accept the welcome and leave the snus.',
      },
    ],
  },
  {
    id: 'driving',
    title: 'On the road',
    caution: 'Pull over first',
    triggerIds: ['driving'],
    steps: [
      PULL_OVER_STEP,
      {
        type: 'breathing',
        seconds: 48,
        text: 'Engine off, hands off the wheel. Let the seat take your weight.',
      },
      {
        type: 'delay',
        seconds: 40,
        title: 'Measured in portions',
        text: 'You may know this trip by when you’d change your snus. Notice that marker coming up, and let it pass unmarked.',
      },
      {
        type: 'action',
        seconds: 42,
        iconName: 'water',
        title: 'Empty the door pocket',
        text: 'Old cans and used portions go in the trunk for now. Put water and gum in their place.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'The same distance',
        text: 'Snus never made the road any shorter. If you’re too tired to go on without it, what you need is rest.',
      },
    ],
  },
];
