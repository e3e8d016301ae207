export const TRIGGER_FAMILY = {
  id: 'triggers',
  title: 'Reconnaissance',
  note: 'For noting what set a craving off.',
  series: [
    {
      metric: 'triggers',
      unit: 'triggers',
      requirement: 'Name {count} different triggers',
      badges: [
        {
          threshold: 1,
          name: 'Spotted',
          iconName: 'scan-eye',
          description: 'That craving had a cause, and you found it.',
          requirement: 'Name a trigger',
        },
        {
          threshold: 3,
          name: 'Usual suspects',
          iconName: 'search',
          description: 'Three triggers that can no longer take you by surprise.',
        },
        {
          threshold: 5,
          name: 'Lookout',
          iconName: 'binoculars',
          description: 'You can see some of them coming from a long way off.',
        },
        {
          threshold: 8,
          name: 'Full sweep',
          iconName: 'radar',
          description: 'There aren’t many places left for a craving to hide.',
        },
      ],
    },
    {
      metric: 'taggedCravings',
      unit: 'cravings',
      requirement: 'Note the trigger of {count} cravings',
      badges: [
        {
          threshold: 10,
          name: 'Tracker',
          iconName: 'paw-print',
          description: 'You followed each one back to where it started.',
        },
        {
          threshold: 30,
          name: 'Case closed',
          iconName: 'folder-check',
          description: 'Time, place and motive. It’s all in the file.',
        },
      ],
    },
  ],
};
