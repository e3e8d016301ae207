import { PULL_OVER_STEP } from './pullOverStep';

export const VAPE_PROTOCOLS = [
  {
    id: 'withdrawal-wave',
    title: 'Withdrawal wave',
    triggerIds: ['low-mood', 'pain', 'tiredness'],
    steps: [
      {
        type: 'breathing',
        seconds: 84,
        text: 'Through your nose, with your lips closed and easy. There’s nothing else to do right now.',
      },
      {
        type: 'delay',
        seconds: 120,
        title: 'Watch the wave',
        text: 'Find the spot that wants the hit, in your throat or chest. Is it tight, hollow, itchy? Keep watching as it changes.',
      },
      {
        type: 'action',
        seconds: 66,
        iconName: 'walk',
        title: 'Burn off the static',
        text: 'Walk fast or take some stairs. If you can’t or it hurts, squeeze both fists for five seconds, let go, and repeat.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Past the top-up',
        text: 'With a vape in reach, an urge rarely got to finish. You’re finding out what happens when one does.',
      },
    ],
  },
  {
    id: 'just-one-hit',
    title: 'Just one hit',
    triggerIds: ['missing-buzz', 'friends-vaping'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'Slowly, through your nose. Let your shoulders drop.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Let it ask',
        text: '“Just one” is a thought, not an order. Hear it out. Count how many times it comes back before the timer ends.',
      },
      {
        type: 'action',
        seconds: 47,
        iconName: 'water',
        title: 'Something cold',
        text: 'Take slow sips of the coldest water you can find. Follow each one down your throat, where the hit used to land.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Play it forward',
        text: 'A hit is over in three seconds, and then it asks for another. You’d be right back here, with a vape in your hand.',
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
        text: 'Loosen your jaw. Send the air low, toward your belt, and let it leave slowly.',
      },
      {
        type: 'delay',
        seconds: 45,
        title: 'Feel the reflex',
        text: 'Pressure goes up and your hand goes looking. Notice the gap between the two, and stay in that gap a little longer.',
      },
      {
        type: 'action',
        seconds: 50,
        iconName: 'strength',
        title: 'Push it somewhere',
        text: 'Press both hands against a wall or desk as you count to five. Let go completely. Go again.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'One problem, not two',
        text: 'A hit wouldn’t answer the message or end the argument. It would only add the next craving to your day.',
      },
    ],
  },
  {
    id: 'automatic-reach',
    title: 'Restless hands',
    triggerIds: ['automatic-reach', 'boredom', 'screens'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Rest your free hand on your leg, palm up. Let the fingers uncurl.',
      },
      {
        type: 'delay',
        seconds: 30,
        title: 'Catch the reach',
        text: 'Pocket, sleeve, couch cushion: notice where your hand wants to search. Let it twitch and stay put.',
      },
      {
        type: 'action',
        seconds: 34,
        iconName: 'hand',
        title: 'Give it a job',
        text: 'Pick up a key, a coin or a hair tie. Work it through your fingers and keep it away from your mouth.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'You noticed',
        text: 'Hand to vape to mouth used to run without you. This time you were there for it.',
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
        text: 'Stop where you are. The shop, or the online cart, can sit there without you.',
      },
      {
        type: 'delay',
        seconds: 90,
        title: 'Let the ad play',
        text: 'Your mind may be browsing the wall of disposables and choosing a flavor. Watch it like an ad you didn’t ask for.',
      },
      {
        type: 'action',
        seconds: 72,
        iconName: 'walk',
        title: 'Add some distance',
        text: 'Walk until the shop is out of sight. If it’s online, empty the cart, close the tab and go to another room.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Hundreds of puffs',
        text: 'Nobody sells a single puff. A disposable bought for this one urge would outlast it by a long way.',
      },
    ],
  },
  {
    id: 'night-out',
    title: 'Night out',
    triggerIds: ['alcohol', 'friends-vaping', 'weekend'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Find a quieter corner. To anyone watching, you’re checking your phone.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Let it drift past',
        text: 'Someone’s cloud smells sweet and the vape is an arm’s length away. You can want it and keep your arm down.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'speech',
        title: 'Recruit one friend',
        text: 'Tell whoever would share: “I’m off it. Don’t pass it to me, even if I ask.” Then put a cold water in your vape hand.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Still in the circle',
        text: 'The vape can go around without stopping at you. You’re as much a part of this night as anyone.',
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
        text: 'Sit up and put your feet on the floor. Let the first thing you inhale be air.',
      },
      {
        type: 'delay',
        seconds: 50,
        title: 'Nothing to find',
        text: 'Your hand may be checking the pillow or the spot beside your mug. Notice the search, and let it come up empty.',
      },
      {
        type: 'action',
        seconds: 57,
        iconName: 'sun',
        title: 'Water, then light',
        text: 'Drink a glass of water and stand at a window. If coffee is next, hold the cup in your vape hand.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Mornings are loud',
        text: 'An early urge is an old alarm that nobody switched off. It says nothing about how the day will go.',
      },
    ],
  },
  {
    id: 'work-break',
    title: 'Sneaking off',
    triggerIds: ['work-break', 'after-meal'],
    steps: [
      {
        type: 'breathing',
        seconds: 48,
        text: 'One thing is done and the next hasn’t started. Rest in between.',
      },
      {
        type: 'delay',
        seconds: 50,
        title: 'Skip the hideout',
        text: 'The restroom, the stairwell, the car: notice which one is calling. Let it call while you stay here.',
      },
      {
        type: 'action',
        seconds: 57,
        iconName: 'walk',
        title: 'Break in the open',
        text: 'Take a lap somewhere you never vaped. Finish it with a mint or a long drink of water.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'Nothing to hide',
        text: 'No cloud to wave away and no battery to check. You can simply take a break.',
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
        text: 'Engine off, head against the rest. Let the seat take your weight.',
      },
      {
        type: 'delay',
        seconds: 40,
        title: 'The empty cup holder',
        text: 'Notice your hand drifting to where the vape used to ride. Bring it back to your lap, as often as it takes.',
      },
      {
        type: 'action',
        seconds: 42,
        iconName: 'water',
        title: 'Restock the console',
        text: 'Put a water bottle or gum in that spot. Any device or pod goes in the trunk. Choose something to sing along to.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'Just a red light',
        text: 'Every stop used to mean a hit. Each one you sit through makes it a little more like an ordinary stop.',
      },
    ],
  },
];
