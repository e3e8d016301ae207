import { memo } from 'react';
import { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { Drawing } from '../../shared/components/svg/Drawing';
import { Gradient } from '../../shared/components/svg/Gradient';
import { colors } from '../../shared/theme';

const WIDTH = 390;
const HEIGHT = 700;
const PLANET = { cx: 160, cy: 985, r: 450 };
const SUN = { cx: 108, cy: 538 };

/** The aspect ratio of the area below the horizon. */
export const GROUND_ASPECT_RATIO = WIDTH / (HEIGHT - (PLANET.cy - PLANET.r));

const PALETTE = {
  night: '#15164A',
  dusk: '#35277F',
  plum: '#7B3F98',
  pink: '#E8709A',
  peach: '#FFB585',
  sunlight: '#FFF6DF',
};

const SKY_STOPS = [
  [0.15, colors.background, 1],
  [0.5, PALETTE.night, 1],
  [0.85, PALETTE.dusk, 1],
];
const DAWN_STOPS = [
  [0, PALETTE.peach, 0.95],
  [0.2, PALETTE.pink, 0.7],
  [0.5, PALETTE.plum, 0.4],
  [1, PALETTE.dusk, 0],
];
const ATMOSPHERE_STOPS = [
  [0.88, PALETTE.peach, 0.9],
  [0.905, PALETTE.pink, 0.4],
  [0.95, PALETTE.plum, 0.16],
  [1, PALETTE.plum, 0],
];
const SUN_STOPS = [
  [0, PALETTE.sunlight, 1],
  [0.35, colors.amber, 0.6],
  [1, PALETTE.peach, 0],
];
const SURFACE_STOPS = [
  [0, PALETTE.peach, 1],
  [0.14, PALETTE.pink, 1],
  [0.38, PALETTE.plum, 1],
  [0.66, PALETTE.dusk, 1],
  [1, PALETTE.night, 1],
];
const SHADOW_STOPS = [
  [0, colors.background, 0],
  [0.55, colors.background, 0.6],
  [0.96, colors.background, 1],
];

// Each crater is [x, y, radius, rotation]; the rotation follows the curve of the horizon.
const CRATERS = [
  [42, 574, 17, -14],
  [150, 556, 11, -1],
  [96, 612, 27, -8],
  [232, 558, 8, 9],
  [308, 590, 20, 19],
  [356, 634, 13, 26],
  [268, 642, 10, 16],
  [10, 628, 10, -20],
];

function GradientEllipse({ stops, ...ellipseProps }) {
  return (
    <Gradient type="radial" stops={stops}>
      {fill => <Ellipse {...ellipseProps} fill={fill} />}
    </Gradient>
  );
}

/** Fills the scene from `y` to its bottom edge. */
function VerticalGradient({ stops, y }) {
  return (
    <Gradient stops={stops}>
      {fill => <Rect y={y} width={WIDTH} height={HEIGHT - y} fill={fill} />}
    </Gradient>
  );
}

function Planet() {
  return (
    <>
      <Gradient
        type="radial"
        stops={SURFACE_STOPS}
        cx={0}
        cy={0}
        r={330}
        gradientUnits="userSpaceOnUse"
        gradientTransform={`translate(${SUN.cx} ${SUN.cy}) scale(1 0.5)`}
      >
        {fill => (
          <Circle
            {...PLANET}
            fill={fill}
            stroke={PALETTE.sunlight}
            strokeOpacity={0.7}
            strokeWidth={1.2}
          />
        )}
      </Gradient>
      {CRATERS.map(([x, y, radius, rotation]) => (
        <G key={x} transform={`translate(${x} ${y}) rotate(${rotation}) scale(1 0.26)`}>
          <Circle cy={5} r={radius} fill={PALETTE.peach} fillOpacity={0.22} />
          <Circle r={radius} fill={PALETTE.night} fillOpacity={0.42} />
        </G>
      ))}
    </>
  );
}

function LandingPad() {
  return (
    <G transform="translate(214 596) rotate(8)" fill="none" stroke={colors.primary}>
      <Ellipse rx={50} ry={12.5} strokeOpacity={0.3} />
      <Ellipse rx={33} ry={8} strokeWidth={1.8} fill={colors.primary} fillOpacity={0.12} />
      <Ellipse rx={13} ry={3} stroke="none" fill={colors.primary} />
    </G>
  );
}

/** Sunrise over a planet. It fills its parent, crops from the top and ends in the page color. */
export const DawnBackdrop = memo(function DawnBackdrop() {
  return (
    <Drawing viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
      <VerticalGradient stops={SKY_STOPS} y={0} />
      <GradientEllipse stops={DAWN_STOPS} {...SUN} rx={400} ry={300} />
      <GradientEllipse stops={ATMOSPHERE_STOPS} cx={PLANET.cx} cy={PLANET.cy} rx={510} ry={510} />
      <GradientEllipse stops={SUN_STOPS} {...SUN} rx={96} ry={86} />
      <Circle {...SUN} r={27} fill={PALETTE.sunlight} />
      <Planet />
      <VerticalGradient stops={SHADOW_STOPS} y={590} />
      <LandingPad />
    </Drawing>
  );
});
