import { View } from 'react-native';

import { GradientFill } from '../../../shared/components/GradientFill';
import { applyOpacity, colors } from '../../../shared/theme';
import { HeatmapGrid } from './Heatmap';

const FADE_COLORS = [0, 0.1, 0.9].map(opacity => applyOpacity(colors.surface, opacity));

// Each digit is the color level of one cell.
const ROWS = [
  '000000121000011210010000',
  '000001232100122321000100',
  '000001342101234432110000',
  '000000231100123443210100',
  '000001121000012332122100',
  '000000011010001121233210',
  '000000001100000010122100',
].map(digits => ({ hourlyCounts: Array.from(digits, Number) }));

/** A decorative heat map without axes, for states that have no chart. */
export function HeatmapIllustration({ height }) {
  return (
    <View aria-hidden>
      <HeatmapGrid rows={ROWS} height={height} />
      <GradientFill colors={FADE_COLORS} isVertical />
    </View>
  );
}
