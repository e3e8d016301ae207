import { Ellipse, Path } from 'react-native-svg';

import { Lander } from '../../../../shared/components/svg/Lander';
import { colors } from '../../../../shared/theme';

const DESCENTS = {
  cold: { path: 'M-52-68H-12q12 0 12 12', padX: 0 },
  taper: { path: 'M-52-68h16v17h16v17h16v17h16V0', padX: 34 },
};

/** SVG part: the lander at the end of the descent of `method`, with the ground at y = 0. */
export function MethodDrawing({ method }) {
  const { path, padX } = DESCENTS[method];

  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeDasharray={[0.1, 4]}
        strokeLinecap="round"
      />
      <Ellipse cx={padX} rx={22} ry={4} fill="none" stroke={colors.primary} strokeWidth={1.5} />
      <Lander x={padX} y={1} scale={0.8} />
    </>
  );
}
