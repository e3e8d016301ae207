/** `color` is a key of the theme's `colors`. */
export const BEACON_RULES = [
  {
    iconName: 'heart-handshake',
    color: 'rose',
    title: 'Be kind',
    description: 'No abuse, hate or sexual content, and no shaming anyone for a slip.',
  },
  {
    iconName: 'eye-off',
    color: 'violet',
    title: 'Stay anonymous',
    description: 'Leave out names and contact details.',
  },
  {
    iconName: 'link-2-off',
    color: 'amber',
    title: 'No links or selling',
    description: 'Don’t promote any product or site.',
  },
  {
    iconName: 'pill',
    color: 'blue',
    title: 'Speak for yourself',
    description: 'Share what helped you. Leave medical advice to a doctor or pharmacist.',
  },
];
