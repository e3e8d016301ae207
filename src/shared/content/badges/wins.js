export const WIN_FAMILY = {
  id: 'wins',
  title: 'Bright spots',
  note: 'For the wins you add to your log.',
  series: [
    {
      metric: 'wins',
      unit: 'wins',
      requirement: 'Log {count} wins',
      badges: [
        {
          threshold: 1,
          name: 'First spark',
          iconName: 'sparkle',
          description: 'Something went right, and you stopped to notice.',
          requirement: 'Log a win',
        },
        {
          threshold: 3,
          name: 'Kindling',
          iconName: 'flame-kindling',
          description: 'Three small wins, and something is starting to catch.',
        },
        {
          threshold: 5,
          name: 'Porch light',
          iconName: 'lamp',
          description: 'Five good moments to read back on a bad evening.',
        },
        {
          threshold: 10,
          name: 'Evening star',
          iconName: 'star',
          description: 'Wins get easier to spot once you’re looking for them.',
        },
        {
          threshold: 20,
          name: 'Constellation',
          iconName: 'sparkles',
          description: 'Join the points and it looks a lot like you.',
        },
        {
          threshold: 35,
          name: 'Stargazer',
          iconName: 'telescope',
          description: 'The longer you look, the more of them there are.',
        },
        {
          threshold: 50,
          name: 'Aurora',
          iconName: 'rainbow',
          description: 'Fifty good moments put some color in the sky.',
        },
        {
          threshold: 75,
          name: 'Fireworks',
          iconName: 'party-popper',
          description: 'Read a few back tonight. You’ve earned the show.',
        },
        {
          threshold: 100,
          name: 'Trophy room',
          iconName: 'trophy',
          description: 'A hundred pieces of evidence, all pointing the same way.',
        },
      ],
    },
  ],
};
