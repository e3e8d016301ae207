export const MEDICATION_NOTE =
  'Nicotine replacement (patches, gum) and prescribed medication aren’t slips.';
