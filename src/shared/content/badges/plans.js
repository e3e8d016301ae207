export const PLAN_FAMILY = {
  id: 'plans',
  title: 'Flight plans',
  note: 'For deciding things before you need to.',
  series: [
    {
      metric: 'reasons',
      unit: 'reasons',
      requirement: 'Write down {count} reasons for quitting',
      badges: [
        {
          threshold: 1,
          name: 'True north',
          iconName: 'compass',
          description: 'In your own words, for a moment when words are hard to find.',
          requirement: 'Add a reason',
        },
        {
          threshold: 3,
          name: 'Good reasons',
          iconName: 'weight',
          description: 'On a day when one reason isn’t enough, you have two more.',
        },
      ],
    },
    {
      metric: 'plans',
      unit: 'plans',
      requirement: 'Have {count} if-then plans',
      badges: [
        {
          threshold: 1,
          name: 'If, then',
          iconName: 'split',
          description: 'One decision made calmly, in advance.',
          requirement: 'Make a plan',
        },
        {
          threshold: 3,
          name: 'Contingencies',
          iconName: 'list-checks',
          description: 'Your likeliest hard moments each have an answer waiting.',
        },
        {
          threshold: 5,
          name: 'Strategist',
          iconName: 'chess-knight',
          description: 'You’re thinking several moves ahead.',
        },
      ],
    },
    {
      metric: 'preparation',
      unit: 'missions',
      requirement: 'Complete {count} Approach missions',
      badges: [
        {
          threshold: 7,
          name: 'Bags packed',
          iconName: 'luggage',
          description: 'A good landing is mostly preparation.',
        },
      ],
    },
  ],
};
