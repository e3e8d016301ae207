import { PULL_OVER_STEP } from './pullOverStep';

export const CIGARETTE_PROTOCOLS = [
  {
    id: 'withdrawal-wave',
    title: 'Withdrawal wave',
    triggerIds: ['low-mood', 'pain', 'tiredness'],
    steps: [
      {
        type: 'breathing',
        seconds: 84,
        text: 'There’s nothing to fix right now. Let your shoulders drop and follow the light.',
      },
      {
        type: 'delay',
        seconds: 120,
        title: 'Watch the wave',
        text: 'Find where you want the smoke: chest, throat or hands. Notice it swell, shift and thin out. It’s allowed to be there.',
      },
      {
        type: 'action',
        seconds: 66,
        iconName: 'walk',
        title: 'Get your pulse up',
        text: 'Walk fast or take some stairs. If you can’t or it hurts, press your palms together for five seconds, rest, and repeat.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'You’re adjusting',
        text: 'A cigarette would quiet this for a while and then bring it back. Sitting through it is how the loop winds down.',
      },
    ],
  },
  {
    id: 'just-one-hit',
    title: 'Just one cigarette',
    triggerIds: ['automatic-reach', 'boredom'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'The thought can stay. You don’t have to answer it. Keep the air slow and quiet.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Name the thought',
        text: 'Say to yourself, “I’m having the thought that one won’t matter.” Then watch what it does when nobody argues.',
      },
      {
        type: 'action',
        seconds: 47,
        iconName: 'hand',
        title: 'Busy those fingers',
        text: 'Take a coin or a key in your smoking hand. Turn it over and learn every edge without looking.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Play it forward',
        text: 'Picture the stub in the ashtray, then the hour after. If that hour has a second cigarette in it, the offer was never one.',
      },
    ],
  },
  {
    id: 'stress-spike',
    title: 'Stress spike',
    triggerIds: ['stress', 'work-pressure', 'anxiety'],
    steps: [
      {
        type: 'breathing',
        seconds: 60,
        text: 'Unclench your jaw. Let each breath out take longer than the breath in.',
      },
      {
        type: 'delay',
        seconds: 45,
        title: 'Two separate things',
        text: 'There’s the problem, and there’s the urge to smoke at it. Give each a name. Let both sit here unsolved for now.',
      },
      {
        type: 'action',
        seconds: 50,
        iconName: 'door',
        title: 'Step away anyway',
        text: 'You always got to leave the room. Leave it now, with empty hands. Find a window or some sky and look far off.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Keep the pause',
        text: 'A smoke break came with distance, slow breaths and a few minutes alone. You just had all three.',
      },
    ],
  },
  {
    id: 'after-meal',
    title: 'After a meal',
    triggerIds: ['after-meal'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Sit back from the plate. Let your stomach soften as the air comes in.',
      },
      {
        type: 'action',
        seconds: 64,
        iconName: 'rinse',
        title: 'End it another way',
        text: 'Get up from the table. Clear your plate, then brush your teeth or rinse your mouth with cold water.',
      },
      {
        type: 'delay',
        seconds: 55,
        title: 'Leave it unfinished',
        text: 'The meal may feel incomplete without smoke. Notice where that sits. It can feel unfinished and still be over.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'A new last course',
        text: 'Meal after meal taught you what comes next. This one just taught you something else.',
      },
    ],
  },
  {
    id: 'morning',
    title: 'First of the day',
    triggerIds: ['waking-up', 'coffee'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Feet flat on the floor. Let the day begin with plain air.',
      },
      {
        type: 'delay',
        seconds: 50,
        title: 'Let the day start',
        text: 'Notice the pull toward the door, the lighter, the usual spot. Stay where you are and let it tug.',
      },
      {
        type: 'action',
        seconds: 57,
        iconName: 'cup',
        title: 'Move the cup',
        text: 'Drink some water first. Then take your coffee or tea to a seat where you never smoked, and hold it with both hands.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Just this morning',
        text: 'You aren’t deciding every morning to come. There’s only this one, and it’s already under way.',
      },
    ],
  },
  {
    id: 'work-break',
    title: 'Smoke break',
    triggerIds: ['work-break', 'work-pressure'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Turn away from the work. This is your break, and it has already started.',
      },
      {
        type: 'delay',
        seconds: 72,
        title: 'Let them go out',
        text: 'Others may be heading for the door. Notice what you miss most: the smoke, the company or the stopping.',
      },
      {
        type: 'action',
        seconds: 90,
        iconName: 'walk',
        title: 'Take another route',
        text: 'Walk away from the smoking spot. Refill your water, use the far stairs, or stop by someone you like.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'The break is yours',
        text: 'You never needed a cigarette to deserve five minutes off. Keep taking every one of them.',
      },
    ],
  },
  {
    id: 'night-out',
    title: 'Social smoking',
    triggerIds: ['friends-smoking', 'alcohol'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Put the glass down. To anyone watching, you’re checking your phone.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Stay where you are',
        text: 'You may smell smoke and want it. Want it, and keep your feet still. Their cigarette is already getting shorter.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'speech',
        title: 'Get your line ready',
        text: 'Try it once under your breath: “No thanks, I’m off them.” Then get some water and join someone who isn’t smoking.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'You came for them',
        text: 'The talk and the laughing were the good part of standing outside. You still get those.',
      },
    ],
  },
  {
    id: 'weekend',
    title: 'Weekend mode',
    triggerIds: ['weekend'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'No schedule and no hurry. Let your weight settle where you are.',
      },
      {
        type: 'delay',
        seconds: 72,
        title: 'Hear the offer',
        text: '“It’s the weekend. I’ve earned it.” Let that voice make its whole pitch. Listening isn’t agreeing.',
      },
      {
        type: 'action',
        seconds: 90,
        iconName: 'pencil',
        title: 'Plan the next hour',
        text: 'Choose a reward you can have today: food, a bath, a place with no ashtrays. Take the first step toward it now.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Think of Monday',
        text: 'You have earned something. Make it something you’ll still be glad of when the week starts.',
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
        text: 'Stop short of the counter. Leave your wallet where it is.',
      },
      {
        type: 'delay',
        seconds: 90,
        title: 'The store can wait',
        text: 'Notice the script running: the brand, the cellophane, the first one out. Let it play while you stand still.',
      },
      {
        type: 'action',
        seconds: 72,
        iconName: 'walk',
        title: 'Walk the other way',
        text: 'Put one block between you and the packs. If you need something from that store, get it later or somewhere else.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'One urge, a whole pack',
        text: 'This urge is asking for one cigarette. The rest of the pack would still be in your pocket tomorrow.',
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
        text: 'Engine off, hands in your lap. Let the seat take your weight.',
      },
      {
        type: 'delay',
        seconds: 40,
        title: 'Window stays up',
        text: 'Notice your hand wanting the lighter and the window switch. Let it want them, and let it rest.',
      },
      {
        type: 'action',
        seconds: 42,
        iconName: 'candy',
        title: 'Reset the car',
        text: 'Move any lighter or old pack to the trunk. Put water or mints where the cigarettes used to ride.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'Same road, no smoke',
        text: 'This stretch of road learned to ask for a cigarette. Each trip without one teaches it something new.',
      },
    ],
  },
];
