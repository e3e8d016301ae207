export const MISSION_FAMILY = {
  id: 'missions',
  title: 'Field work',
  note: 'Every completed mission counts, in any order.',
  series: [
    {
      metric: 'missions',
      unit: 'missions',
      requirement: 'Complete {count} missions',
      badges: [
        {
          threshold: 1,
          name: 'Reporting in',
          iconName: 'clipboard-check',
          description: 'One small job, done on purpose.',
          requirement: 'Finish a mission',
        },
        {
          threshold: 3,
          name: 'Sleeves rolled',
          iconName: 'hammer',
          description: 'Three missions in, and you keep coming back.',
        },
        {
          threshold: 7,
          name: 'Tool belt',
          iconName: 'wrench',
          description: 'You have a few things to reach for now.',
        },
        {
          threshold: 15,
          name: 'Electrician',
          iconName: 'cable',
          description: 'Piece by piece, you’re rewiring the day.',
        },
        {
          threshold: 25,
          name: 'Surveyor',
          iconName: 'ruler',
          description: 'You know where the ground is firm and where it gives.',
        },
        {
          threshold: 50,
          name: 'Mechanic',
          iconName: 'cog',
          description: 'You can tell what’s rattling just by the sound.',
        },
        {
          threshold: 75,
          name: 'Pathfinder',
          iconName: 'signpost',
          description: 'There was no trail here until you kept showing up.',
        },
        {
          threshold: 100,
          name: 'Engineer',
          iconName: 'drafting-compass',
          description: 'A few minutes at a time, it has added up to hours of practice.',
        },
        {
          threshold: 150,
          name: 'Builder',
          iconName: 'hard-hat',
          description: 'Less of the work is repair now. More of it is new.',
        },
        {
          threshold: 200,
          name: 'First officer',
          iconName: 'medal',
          description: 'You could run this place on a bad day, and probably have.',
        },
        {
          threshold: 300,
          name: 'Commander',
          iconName: 'award',
          description: 'There are few situations left that you haven’t rehearsed.',
        },
        {
          threshold: 365,
          name: 'Keeper',
          iconName: 'key-round',
          description: 'A year’s worth of work. The keys are yours.',
        },
      ],
    },
  ],
};
