export const MIND_CLEAR_FAMILY = {
  id: 'mindClear',
  title: 'Circuit work',
  note: 'For the puzzles in Mind Clear. Levels 16 and up are part of Premium.',
  series: [
    {
      metric: 'clearedLevels',
      unit: 'levels',
      requirement: 'Solve {count} Mind Clear levels',
      badges: [
        {
          threshold: 1,
          name: 'Connected',
          iconName: 'plug',
          description: 'For a minute, the only problem was the one on the board.',
          requirement: 'Solve a puzzle',
        },
        {
          threshold: 5,
          name: 'Live wire',
          iconName: 'zap',
          description: 'Your hands have found something else to do.',
        },
        {
          threshold: 10,
          name: 'Bright idea',
          iconName: 'lightbulb',
          description: 'You’re seeing the route before you turn a tile.',
        },
        {
          threshold: 15,
          name: 'Fully charged',
          iconName: 'battery-full',
          description: 'The whole landing site has power.',
        },
        {
          threshold: 30,
          name: 'Icebreaker',
          iconName: 'snowflake',
          description: 'The lines run clear across the ice fields.',
        },
        {
          threshold: 60,
          name: 'Planet online',
          iconName: 'globe',
          description: 'Every last conduit, all the way to the far side.',
        },
      ],
    },
    {
      metric: 'perfectLevels',
      unit: 'levels',
      requirement: 'Earn three stars on {count} Mind Clear levels',
      badges: [
        {
          threshold: 3,
          name: 'Neat wiring',
          iconName: 'circuit-board',
          description: 'No loose ends and no wasted turns.',
        },
        {
          threshold: 8,
          name: 'Clear thinker',
          iconName: 'brain',
          description: 'You look first and move second.',
        },
        {
          threshold: 15,
          name: 'Mastermind',
          iconName: 'puzzle',
          description: 'Fifteen boards, with nothing to improve on any of them.',
        },
      ],
    },
  ],
};
