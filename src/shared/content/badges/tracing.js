export const TRACING_FAMILY = {
  id: 'tracing',
  title: 'Flight school',
  note: 'For Tracing. Its three advanced courses are part of Premium.',
  series: [
    {
      metric: 'clearedCourses',
      unit: 'courses',
      requirement: 'Clear {count} Tracing courses',
      badges: [
        {
          threshold: 1,
          name: 'On its tail',
          iconName: 'locate-fixed',
          description: 'One finger, one comet and no room for anything else.',
          requirement: 'Clear a course',
        },
        {
          threshold: 3,
          name: 'Wings',
          iconName: 'bird',
          description: 'You can hold a line through every basic course.',
        },
        {
          threshold: 6,
          name: 'Ace',
          tier: 3,
          iconName: 'crown',
          description: 'Asteroids, pulsar and wormhole. Nothing shook you off.',
        },
      ],
    },
    {
      metric: 'perfectCourses',
      unit: 'courses',
      requirement: 'Earn three stars on {count} Tracing courses',
      badges: [
        {
          threshold: 1,
          name: 'Dead center',
          iconName: 'target',
          description: 'You and the comet moved as one.',
          requirement: 'Earn three stars',
        },
        {
          threshold: 3,
          name: 'In formation',
          iconName: 'chevrons-up',
          description: 'Three courses, flown close enough to touch.',
        },
      ],
    },
    {
      metric: 'tracingRuns',
      unit: 'runs',
      requirement: 'Finish {count} Tracing runs',
      badges: [
        {
          threshold: 25,
          name: 'Frequent flyer',
          iconName: 'tickets-plane',
          description: 'That’s a lot of restless minutes, well spent.',
          tier: 2,
        },
      ],
    },
  ],
};
