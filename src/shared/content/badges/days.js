export const DAY_FAMILY = {
  id: 'days',
  title: 'Days on the ground',
  note: 'Counted from Day 0. A slip doesn’t set these back.',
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
          name: 'Around the clock',
          iconName: 'clock',
          description: 'You’ve now been through every hour of the day since quitting.',
        },
        {
          threshold: 2,
          name: 'Bootprints',
          iconName: 'footprints',
          description: 'Two days in. Whatever today brings, you got through some of it yesterday.',
        },
        {
          threshold: 3,
          name: 'The steep part',
          iconName: 'mountain',
          description: 'For many people, this is the hardest stretch of the whole trip.',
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
          description: 'Ten days. From here on, the count needs a second digit.',
        },
        {
          threshold: 14,
          name: 'Two weeks in',
          iconName: 'moon-star',
          description: 'Most things you do in a week, you’ve now done twice.',
        },
        {
          threshold: 21,
          name: 'Warm walls',
          iconName: 'heater',
          description: 'Three weeks of small repairs, and the place has started to hold its heat.',
        },
        {
          threshold: 30,
          name: 'A whole month',
          iconName: 'orbit',
          description: 'A month ago this was a date on a calendar.',
        },
        {
          threshold: 45,
          name: 'Worn path',
          iconName: 'route',
          description: 'After a month and a half, the new routines are getting easier to follow.',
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
          name: 'One-eighty',
          iconName: 'eclipse',
          description: 'You turned around at one degree a day, and now you face the other way.',
        },
        {
          threshold: 270,
          name: 'Old hand',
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
