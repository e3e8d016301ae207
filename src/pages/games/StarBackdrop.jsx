import { Drawing } from '../../shared/components/svg/Drawing';
import { StarField } from '../../shared/components/svg/StarField';

const WIDTH = 390;
const HEIGHT = 560;

export function StarBackdrop() {
  return (
    <Drawing viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
      <StarField width={WIDTH} height={HEIGHT} opacity={0.7} />
    </Drawing>
  );
}
