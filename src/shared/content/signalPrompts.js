/** Ideas for a signal. The selected one sets the composer's placeholder. */
export const SIGNAL_PROMPTS = [
  { label: 'A win', placeholder: 'What went well today?' },
  { label: 'A struggle', placeholder: 'What’s hard right now? Someone out there knows it too.' },
  { label: 'A tip', placeholder: 'What helped you that might help the next pilot?' },
];
