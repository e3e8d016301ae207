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
          name: 'Ballast',
          iconName: 'weight',
          description: 'If one reason feels light today, the others will hold.',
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
          description: 'You are thinking several moves ahead.',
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
