import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { Drawing } from '../../shared/components/svg/Drawing';
import { Glow } from '../../shared/components/svg/Glow';
import { GradientPath } from '../../shared/components/svg/GradientPath';
import { Lander } from '../../shared/components/svg/Lander';
import { buildCirclesPath, buildSparklesPath } from '../../shared/components/svg/pathData';
import { StarField } from '../../shared/components/svg/StarField';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { colors, gradients } from '../../shared/theme';

const WIDTH = 350;
const HEIGHT = 250;
const COMPACT_HEIGHT = 160;
const RADIUS = 78;
const GOLD = { light: '#FFE7A8', medium: '#F5A93F', dark: '#B8702C' };
const SPHERE_PATH = buildCirclesPath([[0, 0, RADIUS]]);
const RING_TRANSFORM = 'rotate(-14)';
const BUBBLES = [
  [-22, 62, 3],
  [16, 52, 5],
  [-44, 18, 4],
  [40, 36, 2.5],
  [-6, 4, 3],
  [34, -14, 6],
  [-30, -30, 3],
  [12, -50, 4],
];
const SPARKLES_PATH = buildSparklesPath([
  [-104, -54, 8],
  [-62, -96, 8],
  [78, -88, 8],
  [108, 48, 8],
  [-84, 74, 8],
]);

function Liquid({ fraction }) {
  const clipId = useId();
  const surfaceY = RADIUS * (1 - 2 * fraction);
  const buildWavePath = amplitude =>
    `M${-RADIUS} ${surfaceY}q${RADIUS / 2} ${amplitude} ${RADIUS} 0t${RADIUS} 0V${RADIUS}H${-RADIUS}z`;
  // The waves flatten toward empty and full, so that neither shows a gap or a residue.
  const amplitude = 13 * Math.sin(Math.PI * fraction);

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={buildWavePath(-amplitude)} fill={GOLD.dark} />
        <GradientPath
          d={buildWavePath(amplitude)}
          topColor={GOLD.light}
          bottomColor={GOLD.medium}
        />
        {BUBBLES.filter(([, y, radius]) => y - 3 * radius > surfaceY).map(([x, y, radius]) => (
          <Circle key={y} cx={x} cy={y} r={radius} fill={colors.text} fillOpacity={0.4} />
        ))}
        <Path
          d="M52-58A78 78 0 1 1-58 52 88 88 0 0 0 52-58z"
          fill={colors.background}
          fillOpacity={0.16}
        />
      </G>
    </>
  );
}

function Celebration() {
  return (
    <>
      <Path d={SPARKLES_PATH} fill={GOLD.light} />
      <Lander x={-12} y={-76} scale={0.62} rotation={-9} />
      <G transform="rotate(18)">
        <Path d="M0-77v-32" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        <Path d="M1-109l22 7-22 8z" fill={colors.primary} />
      </G>
    </>
  );
}

/** A glass planet that is filled with gold up to `fraction`. The text beside it states the value. */
export function GoalPlanet({ fraction }) {
  const isViewportShort = useIsViewportShort();

  return (
    <View style={[styles.drawing, isViewportShort && styles.compactDrawing]}>
      <Drawing viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <StarField width={WIDTH} height={HEIGHT} opacity={0.7} />
        <G transform={`translate(${WIDTH / 2} ${HEIGHT / 2})`} strokeLinecap="round">
          <Glow
            radiusX={170}
            radiusY={HEIGHT / 2}
            color={colors.amber}
            opacity={0.3 + 0.6 * fraction}
          />
          <G transform={RING_TRANSFORM} fill="none" stroke={GOLD.light} strokeWidth={3}>
            <Path d="M-136 0a136 28 0 0 1 272 0" strokeOpacity={0.3} />
          </G>
          <GradientPath
            d={SPHERE_PATH}
            topColor={gradients.accent[0]}
            bottomColor={colors.surface}
          />
          {fraction > 0 && <Liquid fraction={fraction} />}
          <G fill="none" stroke={colors.text}>
            <Circle r={RADIUS} strokeOpacity={0.35} strokeWidth={1.5} />
            <Path d="M-61-24a66 66 0 0 1 36-37" strokeOpacity={0.5} strokeWidth={5} />
            <Path
              d="M-136 0a136 28 0 0 0 272 0"
              transform={RING_TRANSFORM}
              strokeOpacity={0.9}
              strokeWidth={3}
            />
          </G>
          {fraction === 1 ? (
            <Celebration />
          ) : (
            <Lander x={-122} y={-52} scale={0.55} rotation={52} hasFlame />
          )}
        </G>
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  compactDrawing: { aspectRatio: WIDTH / COMPACT_HEIGHT },
});
