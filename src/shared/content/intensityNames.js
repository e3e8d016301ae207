import { MAX_INTENSITY } from '../domain/records/fieldSchemas';

const INTENSITY_NAMES = [
  { maximum: 0, name: 'None' },
  { maximum: 3, name: 'Mild' },
  { maximum: 6, name: 'Moderate' },
  { maximum: 8, name: 'Strong' },
  { maximum: MAX_INTENSITY, name: 'Very strong' },
];

export function getIntensityName(intensity) {
  return INTENSITY_NAMES.find(({ maximum }) => intensity <= maximum).name;
}
