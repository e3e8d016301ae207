export const BEACON_FAMILY = {
  id: 'beacon',
  title: 'Other pilots',
  note: 'For taking part in Beacon.',
  series: [
    {
      metric: 'signals',
      unit: 'signals',
      requirement: 'Send {count} signals in Beacon',
      badges: [
        {
          threshold: 1,
          name: 'First signal',
          iconName: 'radio-tower',
          description: 'Somewhere out there, someone now knows they have company.',
          requirement: 'Post in Beacon',
        },
        {
          threshold: 5,
          name: 'On the air',
          iconName: 'mic',
          description: 'You keep the channel a little less quiet.',
        },
        {
          threshold: 20,
          name: 'Familiar voice',
          iconName: 'satellite-dish',
          description: 'No one knows your name, but plenty know how it’s going.',
        },
      ],
    },
    {
      metric: 'supportedSignals',
      unit: 'signals',
      requirement: 'Support {count} signals in Beacon',
      badges: [
        {
          threshold: 1,
          name: 'Copy that',
          iconName: 'heart',
          description: 'One tap to tell a stranger they were heard.',
          requirement: 'Support a signal',
        },
        {
          threshold: 10,
          name: 'Ground crew',
          iconName: 'heart-handshake',
          description: 'Other people’s landings go better with you around.',
        },
        {
          threshold: 50,
          name: 'Guiding light',
          iconName: 'tower-control',
          description: 'Fifty times, someone spoke up and you answered.',
          tier: 3,
        },
      ],
    },
  ],
};
