import { PULL_OVER_STEP } from './pullOverStep';

export const POUCH_PROTOCOLS = [
  {
    id: 'withdrawal-wave',
    title: 'Withdrawal wave',
    triggerIds: ['low-mood', 'pain', 'tiredness'],
    steps: [
      {
        type: 'breathing',
        seconds: 84,
        text: 'Let your teeth part and your tongue go heavy. There’s nothing to fix right now.',
      },
      {
        type: 'delay',
        seconds: 120,
        title: 'Watch the wave',
        text: 'Scan from your gums to your stomach. Find the most restless spot and watch it build, shift and ease without your help.',
      },
      {
        type: 'action',
        seconds: 66,
        iconName: 'walk',
        title: 'Move through it',
        text: 'Walk fast or do a few slow squats. If you can’t or it hurts, press your feet into the floor for five seconds, rest, and repeat.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Back to baseline',
        text: 'Back-to-back pouches kept nicotine topped up all day. This rough patch is your body finding its own level.',
      },
    ],
  },
  {
    id: 'automatic-reach',
    title: 'Reaching for a pouch',
    triggerIds: ['automatic-reach', 'screens', 'coffee'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Lay your free hand flat, away from your pocket. Feel what’s under it.',
      },
      {
        type: 'delay',
        seconds: 30,
        title: 'Pause the sequence',
        text: 'Pocket, lid, pouch, lip. Notice which move your hand wants next, and leave the sequence unfinished.',
      },
      {
        type: 'action',
        seconds: 34,
        iconName: 'hand',
        title: 'Refill that pocket',
        text: 'Put keys, a coin or a pack of gum where the can used to sit. Reach for it twice, on purpose.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'You caught it',
        text: 'Plenty of pouches went in without a decision. This time there was one, and you made it.',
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
        text: 'Unclamp your jaw. Small, easy breaths are fine. Just let them out slowly.',
      },
      {
        type: 'delay',
        seconds: 70,
        title: 'Make room for it',
        text: 'Tight chest, quick thoughts, a lip that wants a pouch. Name each one as it shows up. None needs an answer yet.',
      },
      {
        type: 'action',
        seconds: 68,
        iconName: 'eye',
        title: 'Come back to the room',
        text: 'Find five things you can see, four you can feel and three you can hear. Take your time with each.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'The edge it took off',
        text: 'Some of what a pouch soothed was the last pouch wearing off. You’re stepping out of that circle.',
      },
    ],
  },
  {
    id: 'empty-mouth',
    title: 'Empty mouth',
    triggerIds: ['empty-mouth', 'after-meal', 'boredom'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Rest your tongue behind your top teeth. Let your lip lie flat.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'candy',
        title: 'Fill the gap',
        text: 'Try gum, a mint or something crunchy. With nothing at hand, swish cold water where the pouch would sit.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Study the space',
        text: 'Your tongue keeps checking the usual spot. Let it. Notice what’s really there: warmth, a pulse, a little room.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Nothing is missing',
        text: 'A pouch felt strange once, until you repeated it enough. An empty lip gets familiar the same way.',
      },
    ],
  },
  {
    id: 'missing-buzz',
    title: 'Chasing the buzz',
    triggerIds: ['missing-buzz', 'waking-up'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Feel the cool air at the edge of your nose. Stay with that small sensation.',
      },
      {
        type: 'delay',
        seconds: 55,
        title: 'Let flat be flat',
        text: 'No tingle and no rush. Notice the wish to turn this moment up, and leave the dial where it is.',
      },
      {
        type: 'action',
        seconds: 52,
        iconName: 'cold',
        title: 'Get a real jolt',
        text: 'Splash cold water on your face or run it over your wrists. Pay attention to the tingle that follows.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'The highlight reel',
        text: 'You’re remembering the best pouch you ever had. Now think of an ordinary one, the kind you forgot was in.',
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
        text: 'Look away from the task. Sit tall and give your ribs some room.',
      },
      {
        type: 'delay',
        seconds: 72,
        title: 'Sit in the fog',
        text: 'Notice the thought “I can’t work without one.” You can feel slow and have that thought, and still do nothing about it.',
      },
      {
        type: 'action',
        seconds: 90,
        iconName: 'pencil',
        title: 'Shrink the task',
        text: 'Stand, stretch and drink some water. Then write down the smallest next piece of your work, one you could do half asleep.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'The skill is yours',
        text: 'A foggy hour is no measure of what you can do. What you know never came from a can.',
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
        text: 'Stop short of the register. Leave your card where it is.',
      },
      {
        type: 'delay',
        seconds: 90,
        title: 'Hear the bargaining',
        text: '“A lower strength. Just a backup can.” Let each offer arrive, and notice how quickly the next one follows.',
      },
      {
        type: 'action',
        seconds: 72,
        iconName: 'door',
        title: 'Leave without it',
        text: 'Walk out, or close the order page. If you want something to open, make it gum or sparkling water.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'A can keeps asking',
        text: 'With no can, you say no once. With a backup in the drawer, you have to say it all day.',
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
        text: 'Set your drink down. To anyone watching, you’re checking your phone.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Let the can go by',
        text: 'A lid pops, and nobody would even see you take one. Notice that thought, and let the lid close again.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'speech',
        title: 'Get your line ready',
        text: 'Try it once under your breath: “I’m good, I’m off them.” Then get something with ice and a straw.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'It was never the fun',
        text: 'Think of the best night you’ve had with these people. The pouch isn’t in that story.',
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
        text: 'Engine off, jaw loose. Let the seat take your weight.',
      },
      {
        type: 'delay',
        seconds: 40,
        title: 'Seat belt, then pouch',
        text: 'The drive may feel as if it’s missing a step. Notice that itch under your lip, and let it ride along.',
      },
      {
        type: 'action',
        seconds: 42,
        iconName: 'candy',
        title: 'Clear the console',
        text: 'Move every can to the trunk, empties too. Put gum or water within easy reach.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'You know the way',
        text: 'The pouch never did the driving. If you’re too tired to go on without one, what you need is rest.',
      },
    ],
  },
];
