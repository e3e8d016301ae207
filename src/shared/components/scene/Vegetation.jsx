import { Path } from 'react-native-svg';

import { buildCirclesPath, repeatShape } from '../svg/pathData';
import { PALETTE } from './palette';
import { listPlants } from './plants';

const PETAL_COLORS = [PALETTE.blossom, PALETTE.lamp, PALETTE.hull];

const PINE_SHAPE = 'h-4l2.5-4.5h-1.2l2.7-6.5 2.7 6.5h-1.2l2.5 4.5z';
const BUSH_SHAPE = 'h-4.5q0-5 4.5-5q4.5 0 4.5 5z';
const CROP_SHAPE = 'q-3-.5-3-4q3 .5 3 4q0-4 3-5q0 4-3 5z';
const GRASS_SHAPE = 'h-1.5l-2-4 2.7 2.2 .8-4.2 1 4.2 2.5-2.4-2 4.2z';

/** One plant per clean day, in one Path per color. */
export function Vegetation({ dayCount, lighting }) {
  const plants = listPlants(dayCount);
  const filterByKind = kind => plants.filter(plant => plant.kind === kind);
  const buildPath = (kind, shape) => repeatShape(shape, filterByKind(kind));
  const petals = filterByKind('flower').map(({ x, y }) => [x, y - 5, 1.25]);

  return (
    <>
      <Path d={buildPath('farPine', PINE_SHAPE)} fill={lighting.forest} />
      <Path
        d={buildPath('pine', PINE_SHAPE) + buildPath('bush', BUSH_SHAPE)}
        fill={lighting.shrub}
      />
      <Path
        d={buildPath('grass', GRASS_SHAPE) + buildPath('flower', GRASS_SHAPE)}
        fill={lighting.foliage}
        fillOpacity={0.45}
      />
      <Path d={buildPath('crop', CROP_SHAPE)} fill={lighting.foliage} />
      {PETAL_COLORS.map((color, colorIndex) => (
        <Path
          key={color}
          d={buildCirclesPath(
            petals.filter((_, index) => index % PETAL_COLORS.length === colorIndex),
          )}
          fill={color}
        />
      ))}
    </>
  );
}
