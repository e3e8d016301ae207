import { G, Path } from 'react-native-svg';

import { listBaseModules } from '../../domain/baseModules';
import { colors } from '../../theme';
import { ModuleDrawing } from './ModuleDrawing';
import { getHullColors } from './palette';

const MODULE_POSITIONS = {
  'lungs-bay': { x: 197, y: 150 },
  'circulation-core': { x: 98, y: 150 },
  'neural-deck': { x: 296, y: 150 },
  'taste-array': { x: 70, y: 194 },
  'sleep-quarters': { x: 314, y: 198 },
  'energy-grid': { x: 39, y: 148 },
};

/** The six modules at their levels for `dayCount`, and the corridor that joins the back row. */
export function Outpost({ dayCount }) {
  const baseModules = listBaseModules(dayCount);
  const lowestLevel = Math.min(...baseModules.map(({ level }) => level));

  return (
    <G fill="none" strokeLinecap="round">
      <Path d="M82 151H316" stroke={colors.background} strokeOpacity={0.22} strokeWidth={4} />
      <Path d="M104 144H290" stroke={getHullColors(lowestLevel).shade} strokeWidth={6} />
      {baseModules.map(baseModule => (
        <ModuleDrawing
          key={baseModule.id}
          baseModule={baseModule}
          level={baseModule.level}
          {...MODULE_POSITIONS[baseModule.id]}
        />
      ))}
    </G>
  );
}
