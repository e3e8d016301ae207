import { Path } from 'react-native-svg';

import { GradientPath } from '../svg/GradientPath';

const RANGE_PATH =
  'M0 66L20 48 34 57 60 22 96 62 116 70 140 54 172 80 206 92 250 96 282 84 312 62 336 78 364 60 390 74V150H0z';
const SUNLIT_SLOPES_PATH =
  'M20 48L34 57 46 88 25 66zM60 22L96 62 116 104 78 68 72 72 63 50 66 43zM140 54L172 80 190 102 152 80 146 68z' +
  'M312 62L282 84 262 104 296 88 306 78zM364 60L336 78 326 98 352 82 356 72z';
const SNOW_PATH =
  'M60 22L76 40 69 38 66 44 60 37 54 42 53 37 48 38zM140 54L151 63 144 62 141 65 138 60 131 60z';

export function Mountains({ lighting }) {
  return (
    <>
      <Path d={RANGE_PATH} fill={lighting.mountain} />
      <GradientPath
        d={SUNLIT_SLOPES_PATH}
        topColor={lighting.mountainLight}
        bottomColor={lighting.mountain}
      />
      <Path d={SNOW_PATH} fill={lighting.cloud} fillOpacity={0.8} />
    </>
  );
}
