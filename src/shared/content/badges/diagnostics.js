export const DIAGNOSTIC_FAMILY = {
  id: 'diagnostics',
  title: 'Systems checks',
  note: 'One check a day counts, whatever its result.',
  series: [
    {
      metric: 'diagnosticRuns',
      unit: 'checks',
      requirement: 'Run {count} daily checks',
      badges: [
        {
          threshold: 1,
          name: 'Power on',
          iconName: 'power',
          description: 'One minute, one reading, and somewhere to start.',
          requirement: 'Run a daily check',
        },
        {
          threshold: 7,
          name: 'Dialed in',
          iconName: 'crosshair',
          description: 'The instruments now know what normal looks like for you.',
        },
        {
          threshold: 14,
          name: 'Steady readings',
          iconName: 'activity',
          description: 'One odd day means little. You have enough to see that.',
        },
        {
          threshold: 30,
          name: 'Technician',
          iconName: 'microscope',
          description: 'You would rather measure than guess.',
        },
        {
          threshold: 60,
          name: 'Control room',
          iconName: 'monitor-check',
          description: 'A full hour of attention, given a minute at a time.',
        },
        {
          threshold: 100,
          name: 'Chief scientist',
          iconName: 'flask-conical',
          description: 'A long study with one very reliable participant.',
        },
      ],
    },
  ],
};
