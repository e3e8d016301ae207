import { G } from 'react-native-svg';

import { StarField } from '../../../shared/components/svg/StarField';
import { SkyGradient } from './gradients';
import { CLIP_RADIUS, Layer } from './VisualFrame';

/** The starry background of a CircularClip. `children` are drawn over the stars. */
export function NightSkyLayer({ stopColors, children }) {
  return (
    <Layer width={2 * CLIP_RADIUS}>
      <SkyGradient stopColors={stopColors} />
      <G transform={`translate(${-CLIP_RADIUS} ${-CLIP_RADIUS})`}>
        <StarField width={2 * CLIP_RADIUS} height={1.4 * CLIP_RADIUS} />
      </G>
      {children}
    </Layer>
  );
}
