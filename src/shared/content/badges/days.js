export const DAY_FAMILY = {
  id: 'days',
  title: 'Days on the ground',
  note: 'Counted from Day 0. Logging a slip costs no days here.',
  series: [
    {
      metric: 'quitDateReached',
      requirement: 'Reach Day 0',
      badges: [
        {
          threshold: 1,
          name: 'Touchdown',
          iconName: 'rocket',
          description:
            'The engines are off and the hatch is open. Everything else is built on this.',
        },
      ],
    },
    {
      metric: 'daysOff',
      unit: 'days',
      requirement: 'Reach Day {count}',
      badges: [
        {
          threshold: 1,
          name: 'First dawn',
          iconName: 'sunrise',
          description: 'You have now seen every hour of the clock from this side.',
        },
        {
          threshold: 2,
          name: 'Bootprints',
          iconName: 'footprints',
          description:
            'Yesterday’s tracks are still there. Following them is easier than making them.',
        },
        {
          threshold: 3,
          name: 'Over the peak',
          iconName: 'mountain',
          description:
            'For many people these first days are the steepest ground of the whole trip.',
        },
        {
          threshold: 5,
          name: 'Base camp',
          iconName: 'tent',
          description: 'It isn’t home yet, but it keeps the wind out.',
        },
        {
          threshold: 7,
          name: 'Seven nights',
          iconName: 'moon',
          description: 'Every day of the week has had its turn, including the weekend.',
        },
        {
          threshold: 10,
          name: 'Double digits',
          iconName: 'flag-triangle-right',
          description: 'The counter needed a second column. You gave it one.',
        },
        {
          threshold: 14,
          name: 'Two weeks in',
          iconName: 'moon-star',
          description: 'Most things you do in a week, you have now done twice.',
        },
        {
          threshold: 21,
          name: 'Warm walls',
          iconName: 'heater',
          description: 'Three weeks of small repairs, and the place has started to hold its heat.',
        },
        {
          threshold: 30,
          name: 'Full orbit',
          iconName: 'orbit',
          description: 'A month ago this was a date on a calendar.',
        },
        {
          threshold: 45,
          name: 'Worn path',
          iconName: 'route',
          description: 'Walk somewhere often enough and the ground remembers the way.',
        },
        {
          threshold: 60,
          name: 'Foundations',
          iconName: 'brick-wall',
          description: 'Two months of work that nobody sees and everything rests on.',
        },
        {
          threshold: 90,
          name: 'One season',
          iconName: 'leaf',
          description: 'The weather has changed since you landed. So have your routines.',
        },
        {
          threshold: 120,
          name: 'Open country',
          iconName: 'trees',
          description: 'Four months out, there is more to look at than the next step.',
        },
        {
          threshold: 150,
          name: 'Running water',
          iconName: 'droplets',
          description: 'Some things that took all your effort now run by themselves.',
        },
        {
          threshold: 180,
          name: 'Half a world',
          iconName: 'eclipse',
          description: 'About six months. You are on the far side of the sun from where you began.',
        },
        {
          threshold: 270,
          name: 'Local',
          iconName: 'house',
          description: 'About nine months in, you could give a newcomer directions.',
        },
        {
          threshold: 365,
          name: 'Around the sun',
          iconName: 'sun',
          description: 'Every birthday, holiday and ordinary Tuesday of a whole year.',
        },
        {
          threshold: 500,
          name: 'Deep roots',
          iconName: 'tree-deciduous',
          description: 'What you planted in the dark now gives some shade.',
        },
        {
          threshold: 730,
          name: 'Second harvest',
          iconName: 'wheat',
          description: 'About two years. The first one was no accident.',
        },
        {
          threshold: 1000,
          name: 'Homeworld',
          iconName: 'earth',
          description: 'You stopped calling it the outpost a long time ago.',
        },
      ],
    },
  ],
};
