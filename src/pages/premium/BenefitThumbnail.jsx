import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Drawing } from '../../shared/components/svg/Drawing';
import { Glow } from '../../shared/components/svg/Glow';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { colors, radii } from '../../shared/theme';

const SIZE = 52;
const COMPACT_SIZE = 44;

const HEAT_MAP_OPACITIES = [
  [0.12, 0.3, 0.55, 0.2],
  [0.2, 0.55, 1, 0.4],
  [0.12, 0.4, 0.8, 0.3],
  [0.3, 0.12, 0.4, 0.12],
];

function HeatMapArtwork({ color }) {
  return HEAT_MAP_OPACITIES.flatMap((opacities, rowIndex) =>
    opacities.map((opacity, columnIndex) => (
      <Rect
        key={`${rowIndex}-${columnIndex}`}
        x={7 + columnIndex * 10}
        y={7 + rowIndex * 10}
        width={8}
        height={8}
        rx={2.5}
        fill={color}
        fillOpacity={opacity}
      />
    )),
  );
}

function BoardArtwork({ color }) {
  return (
    <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
      <Glow x={26} y={26} radiusX={20} radiusY={20} color={color} opacity={0.5} />
      <Path d="M12 33v7h9M33 12h7v7" stroke={colors.outline} />
      <Path d="M12 12h14v14h14v14M26 26H12" stroke={color} />
      <Circle cx={12} cy={12} r={4} fill={color} />
      <Circle cx={40} cy={40} r={4} fill={color} />
      <Circle cx={26} cy={26} r={5} fill={colors.text} />
    </G>
  );
}

function CourseArtwork({ color }) {
  return (
    <G fill="none" strokeLinecap="round">
      <Path
        d="M26 26C16 8 7 16 7 26S16 44 26 26 45 16 45 26 36 44 26 26"
        stroke={color}
        strokeOpacity={0.3}
        strokeWidth={5}
      />
      <Path d="M7 26C7 36 16 44 26 26q6-10.5 12-10" stroke={color} strokeWidth={2.5} />
      <Glow x={38} y={16} radiusX={12} radiusY={12} color={color} opacity={0.9} />
      <Circle cx={38} cy={16} r={3.5} fill={colors.text} />
    </G>
  );
}

const ARTWORK_BY_BENEFIT_ID = {
  insights: HeatMapArtwork,
  mindClear: BoardArtwork,
  tracing: CourseArtwork,
};

/** A miniature of the feature that an item of PREMIUM_BENEFITS unlocks. */
export function BenefitThumbnail({ benefitId, color }) {
  const Artwork = ARTWORK_BY_BENEFIT_ID[benefitId];
  const size = useIsViewportShort() ? COMPACT_SIZE : SIZE;

  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <Drawing viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Artwork color={colors[color]} />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.sm, backgroundColor: colors.surfaceRaised },
});
