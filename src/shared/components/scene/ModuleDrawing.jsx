import { G } from 'react-native-svg';

import { colors } from '../../theme';
import { CirculationCore } from './modules/CirculationCore';
import { EnergyGrid } from './modules/EnergyGrid';
import { LungsBay } from './modules/LungsBay';
import { NeuralDeck } from './modules/NeuralDeck';
import { SleepQuarters } from './modules/SleepQuarters';
import { TasteArray } from './modules/TasteArray';

const DRAWINGS = {
  'lungs-bay': LungsBay,
  'circulation-core': CirculationCore,
  'neural-deck': NeuralDeck,
  'taste-array': TasteArray,
  'sleep-quarters': SleepQuarters,
  'energy-grid': EnergyGrid,
};

/** SVG part: `baseModule` at `level`, with the center of its foundation at (`x`, `y`). */
export function ModuleDrawing({ baseModule, level, x = 0, y = 0 }) {
  const Drawing = DRAWINGS[baseModule.id];
  return (
    <G transform={`translate(${x} ${y})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Drawing level={level} color={colors[baseModule.color]} />
    </G>
  );
}
