/** Protocols for a user whose nicotine type is unknown. */
export const NEUTRAL_PROTOCOLS = [
  {
    id: 'withdrawal-wave',
    title: 'Withdrawal wave',
    triggerIds: ['low-mood', 'pain', 'tiredness', 'waking-up'],
    steps: [
      {
        type: 'breathing',
        seconds: 84,
        text: 'Nothing needs solving right now. Follow the light and let your body settle.',
      },
      {
        type: 'delay',
        seconds: 120,
        title: 'Watch the wave',
        text: 'Find where the craving sits in your body. Notice its size and its edges. Let it rise and fall without pushing it away.',
      },
      {
        type: 'action',
        seconds: 66,
        iconName: 'walk',
        title: 'Move a little',
        text: 'Walk briskly, even if it’s only around the room. If you can’t or it hurts, tense your arms for five seconds, rest, and repeat.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'Wanting isn’t needing',
        text: 'An urge can be loud without being in charge. You’ve spent the last few minutes proving it.',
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
        text: 'Drop your shoulders. Let each breath leave more slowly than it came.',
      },
      {
        type: 'delay',
        seconds: 45,
        title: 'Leave it unsolved',
        text: 'The stress is one thing and the craving is another. Name them both, and let them wait with you.',
      },
      {
        type: 'action',
        seconds: 50,
        iconName: 'eye',
        title: 'Look around',
        text: 'Find three colors, three sounds and three things touching your skin. Go slowly.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'You took the pause',
        text: 'Nicotine wouldn’t change what happened. What you needed was a moment, and you’ve just had one.',
      },
    ],
  },
  {
    id: 'automatic-reach',
    title: 'On autopilot',
    triggerIds: ['automatic-reach', 'boredom', 'coffee', 'after-meal'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Rest your free hand where you can see it. Let it go still.',
      },
      {
        type: 'delay',
        seconds: 30,
        title: 'Spot the cue',
        text: 'What happened just before you reached? Find that moment, and let the next move go unmade.',
      },
      {
        type: 'action',
        seconds: 34,
        iconName: 'water',
        title: 'Change the next move',
        text: 'Stand up and get a glass of water. Drink it in small sips, somewhere other than your usual spot.',
      },
      {
        type: 'reframe',
        seconds: 20,
        title: 'You noticed',
        text: 'A habit runs best when nobody is watching. This time you were.',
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
        text: 'Stop where you are. Nothing has to be bought this minute.',
      },
      {
        type: 'delay',
        seconds: 90,
        title: 'Hear the sales pitch',
        text: 'Your mind will come up with good reasons to buy. Let each one speak, and wait for the next.',
      },
      {
        type: 'action',
        seconds: 72,
        iconName: 'door',
        title: 'Head the other way',
        text: 'Put a door or a street between you and the checkout. If it’s online, close the page.',
      },
      {
        type: 'reframe',
        seconds: 30,
        title: 'It outlasts the urge',
        text: 'Whatever you bought would still be there after this craving had gone, ready for the next one.',
      },
    ],
  },
  {
    id: 'night-out',
    title: 'Night out',
    triggerIds: ['alcohol', 'weekend'],
    steps: [
      {
        type: 'breathing',
        seconds: 36,
        text: 'Step to the side for a moment. You’re just someone checking a phone.',
      },
      {
        type: 'delay',
        seconds: 60,
        title: 'Want it and wait',
        text: 'Other people may be using nicotine around you. Notice the pull to join in, and let it pull.',
      },
      {
        type: 'action',
        seconds: 59,
        iconName: 'speech',
        title: 'Have an answer ready',
        text: 'Try it once under your breath: “Not for me, thanks.” Then get a glass of water to hold.',
      },
      {
        type: 'reframe',
        seconds: 25,
        title: 'The night goes on',
        text: 'You came for the people and the place. Both are still here.',
      },
    ],
  },
];
