import { CIRCULATION_CORE_CAPTIONS } from './circulationCore';
import { ENERGY_GRID_CAPTIONS } from './energyGrid';
import { LUNGS_BAY_CAPTIONS } from './lungsBay';
import { NEURAL_DECK_CAPTIONS } from './neuralDeck';
import { SLEEP_QUARTERS_CAPTIONS } from './sleepQuarters';
import { TASTE_ARRAY_CAPTIONS } from './tasteArray';

/**
 * `{ text, source? }` by module ID, nicotine type and level (0 to 5). Text without a `source`
 * describes the habit and makes no health claim. Level 0 is also shown before Day 0.
 */
export const BASE_CAPTIONS = {
  'lungs-bay': LUNGS_BAY_CAPTIONS,
  'circulation-core': CIRCULATION_CORE_CAPTIONS,
  'neural-deck': NEURAL_DECK_CAPTIONS,
  'taste-array': TASTE_ARRAY_CAPTIONS,
  'sleep-quarters': SLEEP_QUARTERS_CAPTIONS,
  'energy-grid': ENERGY_GRID_CAPTIONS,
};
