import { Ellipse, Path } from 'react-native-svg';

import { PALETTE } from '../../../../shared/components/scene/palette';
import { buildSparklesPath, repeatShape } from '../../../../shared/components/svg/pathData';
import { colors, shadeColors } from '../../../../shared/theme';
import { createRange } from '../../../../shared/utils/arrays';

const COIN_HEIGHT = 7;
const COIN_EDGE = `m-14 0v${COIN_HEIGHT}a14 5 0 0 0 28 0v-${COIN_HEIGHT}a14 5 0 0 1-28 0z`;
const SPARKLES_PATH = buildSparklesPath([
  [-8, -58, 6],
  [-27, -38, 4],
]);

function CoinStack({ x, y, coinCount }) {
  const top = y - coinCount * COIN_HEIGHT;
  const coinPositions = createRange(coinCount).map(index => ({ x, y: top + index * COIN_HEIGHT }));

  return (
    <>
      <Path
        d={repeatShape(COIN_EDGE, coinPositions)}
        fill={colors.amber}
        stroke={shadeColors.amber}
      />
      <Ellipse cx={x} cy={top} rx={14} ry={5} fill={PALETTE.sun} />
      <Ellipse cx={x} cy={top} rx={9} ry={2.8} fill={PALETTE.lamp} />
    </>
  );
}

/** SVG part: three rising stacks of coins, about 70 tall, standing on the origin. */
export function CoinsDrawing() {
  return (
    <>
      <CoinStack x={22} y={-7} coinCount={8} />
      <CoinStack x={0} y={-4} coinCount={5} />
      <CoinStack x={-22} y={-1} coinCount={2} />
      <Path d={SPARKLES_PATH} fill={PALETTE.sun} />
    </>
  );
}
