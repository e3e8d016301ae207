import { G, Path } from 'react-native-svg';

import { listBaseModules } from '../../domain/baseModules';
import { colors } from '../../theme';
import { CirculationCore } from './modules/CirculationCore';
import { EnergyGrid } from './modules/EnergyGrid';
import { LungsBay } from './modules/LungsBay';
import { NeuralDeck } from './modules/NeuralDeck';
import { SleepQuarters } from './modules/SleepQuarters';
import { TasteArray } from './modules/TasteArray';
import { getHullColors } from './palette';

/** Each drawing has its origin at the center of its foundation, which is placed at (`x`, `y`). */
const MODULE_LAYOUT = {
  'lungs-bay': { Drawing: LungsBay, x: 197, y: 150 },
  'circulation-core': { Drawing: CirculationCore, x: 98, y: 150 },
  'neural-deck': { Drawing: NeuralDeck, x: 296, y: 150 },
  'taste-array': { Drawing: TasteArray, x: 70, y: 194 },
  'sleep-quarters': { Drawing: SleepQuarters, x: 314, y: 198 },
  'energy-grid': { Drawing: EnergyGrid, x: 39, y: 148 },
};

/** The six modules at their levels for `dayCount`, and the corridor that joins the back row. */
export function Outpost({ dayCount }) {
  const baseModules = listBaseModules(dayCount);
  const lowestLevel = Math.min(...baseModules.map(({ level }) => level));

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M82 151H316" stroke={colors.background} strokeOpacity={0.22} strokeWidth={4} />
      <Path d="M104 144H290" stroke={getHullColors(lowestLevel).shade} strokeWidth={6} />
      {baseModules.map(({ id, level, color }) => {
        const { Drawing, x, y } = MODULE_LAYOUT[id];
        return (
          <G key={id} transform={`translate(${x} ${y})`}>
            <Drawing level={level} color={colors[color]} />
          </G>
        );
      })}
    </G>
  );
}
