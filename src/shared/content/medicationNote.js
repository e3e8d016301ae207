export const MEDICATION_NOTE =
  'Nicotine replacement, like patches or gum, and prescribed medication are not slips.';
