import { StarField } from '../../shared/components/scene/StarField';
import { Drawing } from './Drawing';

const WIDTH = 390;
const HEIGHT = 560;

export function StarBackdrop() {
  return (
    <Drawing viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
      <StarField width={WIDTH} height={HEIGHT} opacity={0.7} />
    </Drawing>
  );
}
