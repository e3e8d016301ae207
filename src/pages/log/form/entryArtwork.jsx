import { useWatch } from 'react-hook-form';
import { Circle, Path } from 'react-native-svg';

import { CravingPeak, WinStar } from '../../../shared/components/landscape/heroArtwork';
import { Glow } from '../../../shared/components/svg/Glow';
import { Lander } from '../../../shared/components/svg/Lander';
import { colors } from '../../../shared/theme';

const STARS = [
  { x: 250, y: 46, radius: 32 },
  { x: 96, y: 44, radius: 17 },
  { x: 336, y: 30, radius: 15 },
  { x: 168, y: 66, radius: 12 },
  { x: 40, y: 56, radius: 10 },
  { x: 312, y: 70, radius: 9 },
];

function countLines(text) {
  return text.split('\n').filter(line => line.trim() !== '').length;
}

export function CravingArtwork({ control }) {
  return <CravingPeak x={250} intensity={useWatch({ control, name: 'intensity' })} />;
}

/** Draws a star for each line of the win. */
export function WinArtwork({ control }) {
  const lineCount = useWatch({ control, name: 'note', compute: countLines });

  if (lineCount === 0) {
    return <WinStar {...STARS[0]} isPlaceholder />;
  }
  return STARS.slice(0, lineCount).map(star => <WinStar key={star.x} {...star} />);
}

/** A flight path that dips to a slip's marker and climbs again. */
export function SlipArtwork() {
  return (
    <>
      <Path
        d="M0 52C70 46 100 92 160 92S240 76 284 56"
        fill="none"
        stroke={colors.blue}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={[1, 7]}
      />
      <Glow x={160} y={92} radiusX={26} color={colors.blue} opacity={0.7} />
      <Circle cx={160} cy={92} r={7} fill={colors.blue} stroke={colors.text} strokeWidth={2} />
      <Lander x={300} y={49} scale={0.95} rotation={65} hasFlame />
    </>
  );
}
