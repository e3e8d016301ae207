export const SOS_FAMILY = {
  id: 'sos',
  title: 'Weathering it',
  note: 'Any finished SOS session counts, however it turned out.',
  series: [
    {
      metric: 'sosSessions',
      unit: 'sessions',
      requirement: 'Finish {count} SOS sessions',
      badges: [
        {
          threshold: 1,
          name: 'Wave rider',
          iconName: 'waves',
          description: 'A craving came, and you reached for help first.',
          requirement: 'Finish an SOS',
        },
        {
          threshold: 3,
          name: 'Sea legs',
          iconName: 'sailboat',
          description: 'Cravings still rock you, but you’re finding your balance.',
        },
        {
          threshold: 5,
          name: 'Anchor down',
          iconName: 'anchor',
          description: 'You have somewhere to go when the pull starts.',
        },
        {
          threshold: 10,
          name: 'Second wind',
          iconName: 'wind',
          description: 'By now you know the next step before it appears.',
        },
        {
          threshold: 25,
          name: 'Steady hands',
          iconName: 'shield',
          description: 'What used to be an emergency has become a procedure.',
        },
        {
          threshold: 50,
          name: 'Storm pilot',
          iconName: 'cloud-lightning',
          description: 'You don’t choose the weather. You do know how to fly in it.',
        },
        {
          threshold: 75,
          name: 'At the helm',
          iconName: 'ship-wheel',
          description: 'Time after time, you stayed at the controls.',
        },
      ],
    },
    {
      metric: 'sosProtocols',
      unit: 'protocols',
      requirement: 'Finish {count} different SOS protocols',
      badges: [
        {
          threshold: 2,
          name: 'Another angle',
          iconName: 'shuffle',
          description: 'Different moments call for different tools.',
        },
        {
          threshold: 4,
          name: 'Field kit',
          iconName: 'backpack',
          description: 'Enough options to have a favorite and a spare.',
        },
        {
          threshold: 6,
          name: 'All weathers',
          iconName: 'umbrella',
          description: 'Whatever kind of craving turns up, you have something to try.',
        },
      ],
    },
    {
      metric: 'morningSosSessions',
      requirement: 'Finish an SOS from 5 to 9 am',
      badges: [
        {
          threshold: 1,
          name: 'Early shift',
          iconName: 'alarm-clock',
          description: 'The day had barely started, and you were already looking after it.',
        },
      ],
    },
    {
      metric: 'nightSosSessions',
      requirement: 'Finish an SOS from 10 pm to 5 am',
      badges: [
        {
          threshold: 1,
          name: 'Night watch',
          iconName: 'flashlight',
          description: 'It was late and nobody was looking. You did the steps anyway.',
        },
      ],
    },
  ],
};
