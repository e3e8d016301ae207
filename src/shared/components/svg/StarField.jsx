import { memo } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../theme';
import { createRange } from '../../utils/arrays';
import { createSeededRandom } from '../../utils/random';
import { buildCirclesPath } from './pathData';

const SEED = 11;
const LAYERS = [
  { radius: 0.5, brightness: 0.45, areaPerStar: 1100 },
  { radius: 0.75, brightness: 0.65, areaPerStar: 3200 },
  { radius: 1.25, brightness: 0.85, areaPerStar: 11000 },
];

/** SVG part: the same stars on every render, in the rectangle from (0, 0) to (`width`, `height`). */
export const StarField = memo(function StarField({ width, height, opacity = 1 }) {
  const getRandom = createSeededRandom(SEED);

  return LAYERS.map(({ radius, brightness, areaPerStar }) => {
    const stars = createRange(Math.round((width * height) / areaPerStar)).map(() => [
      Math.round(getRandom() * width),
      Math.round(getRandom() * height),
      radius,
    ]);
    return (
      <Path
        key={radius}
        d={buildCirclesPath(stars)}
        fill={colors.text}
        fillOpacity={brightness * opacity}
      />
    );
  });
});
