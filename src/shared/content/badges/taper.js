export const TAPER_FAMILY = {
  id: 'taper',
  title: 'The descent',
  note: 'Any logged day counts, over or under its limit.',
  series: [
    {
      metric: 'taperPlans',
      requirement: 'Start a taper',
      badges: [
        {
          threshold: 1,
          name: 'Course set',
          iconName: 'navigation',
          description: 'There is a date at the end of the line now.',
        },
      ],
    },
    {
      metric: 'taperDays',
      unit: 'days',
      requirement: 'Log {count} days of a taper',
      badges: [
        {
          threshold: 1,
          name: 'Altimeter',
          iconName: 'gauge',
          description: 'Cutting down starts with knowing the real number.',
          requirement: 'Log a taper day',
        },
        {
          threshold: 3,
          name: 'Flight recorder',
          iconName: 'sliders-horizontal',
          description: 'Three days of honest numbers to steer by.',
        },
        {
          threshold: 7,
          name: 'Glide path',
          iconName: 'trending-down',
          description: 'A week of keeping your eyes on the instruments.',
        },
        {
          threshold: 14,
          name: 'Below the clouds',
          iconName: 'cloud-fog',
          description: 'Two weeks of readings. You can make out the ground from here.',
        },
      ],
    },
    {
      metric: 'completedTapers',
      requirement: 'Finish a taper',
      badges: [
        {
          threshold: 1,
          name: 'Soft landing',
          iconName: 'plane-landing',
          description: 'You flew the plan all the way to its last day.',
          tier: 3,
        },
      ],
    },
  ],
};
