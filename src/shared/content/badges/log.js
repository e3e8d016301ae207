export const LOG_FAMILY = {
  id: 'log',
  title: 'The logbook',
  note: 'A day counts when you log a craving or a win. They don’t have to be in a row.',
  series: [
    {
      metric: 'loggedDays',
      unit: 'days',
      requirement: 'Log a craving or win on {count} days',
      badges: [
        {
          threshold: 1,
          name: 'Fresh page',
          iconName: 'notebook-pen',
          description: 'Written down, a moment becomes something you can look at.',
          requirement: 'Log a craving or win',
        },
        {
          threshold: 3,
          name: 'Field notes',
          iconName: 'sticky-note',
          description: 'Three days is enough to start comparing.',
        },
        {
          threshold: 7,
          name: 'Weather report',
          iconName: 'cloud-sun',
          description: 'A week of readings, taken by someone who was there.',
        },
        {
          threshold: 14,
          name: 'Plotted points',
          iconName: 'chart-scatter',
          description: 'The dots are starting to make a shape.',
        },
        {
          threshold: 30,
          name: 'Tide tables',
          iconName: 'chart-spline',
          description: 'With a month of entries, you can see when cravings come and go.',
        },
        {
          threshold: 50,
          name: 'Cartographer',
          iconName: 'map',
          description: 'Nobody has a better map of your day than you.',
        },
        {
          threshold: 75,
          name: 'Almanac',
          iconName: 'book-marked',
          description: 'When a day feels new, you can look up the last one like it.',
        },
        {
          threshold: 100,
          name: 'Archivist',
          iconName: 'archive',
          description: 'Memory edits. Your record doesn’t.',
        },
        {
          threshold: 150,
          name: 'Historian',
          iconName: 'scroll-text',
          description: 'The whole story, from a primary source.',
        },
      ],
    },
  ],
};
