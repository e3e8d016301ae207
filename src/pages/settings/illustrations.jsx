import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ModuleDrawing } from '../../shared/components/scene/ModuleDrawing';
import { Drawing } from '../../shared/components/svg/Drawing';
import { Gradient, spreadStops } from '../../shared/components/svg/Gradient';
import { StarField } from '../../shared/components/svg/StarField';
import { BASE_MODULES } from '../../shared/content/baseModules';
import { colors, radii, shadeColors } from '../../shared/theme';

const VIEW_BOX_SIZE = 120;
const HEADING_SIZE = 88;
const PALETTE = {
  sky: ['#1B1850', '#43307F', '#B4609B', '#F29A8A'],
  ridge: '#3B2F78',
  peakShadow: '#7C68D6',
};
const NEURAL_DECK = BASE_MODULES.find(baseModule => baseModule.id === 'neural-deck');

/** A round dusk landscape of `size` points. `children` are SVG parts that stand on its ground. */
function DuskVignette({ size = HEADING_SIZE, children }) {
  return (
    <View style={[styles.vignette, { width: size, height: size }]}>
      <Drawing viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Gradient stops={spreadStops(PALETTE.sky)}>
          {fill => <Rect width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} fill={fill} />}
        </Gradient>
        <StarField width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} />
        <Path d="M0 88l16-12 22 14 26-5 30-11 26 16v30H0z" fill={PALETTE.ridge} />
        <Path d="M0 100q60-9 120 0v20H0z" fill={colors.surfaceRaised} />
        {children}
      </Drawing>
    </View>
  );
}

export function SourcesIllustration() {
  return (
    <DuskVignette>
      <ModuleDrawing baseModule={NEURAL_DECK} level={3} x={60} y={102} />
    </DuskVignette>
  );
}

/** A pushpin in the ground. */
export function PinIllustration() {
  return (
    <DuskVignette>
      <Ellipse cx={54} cy={104} rx={17} ry={4} fill="none" stroke={colors.primary} />
      <G transform="translate(54 104) rotate(12)">
        <Path d="M-2.5-30h5L1 0h-2z" fill={colors.text} />
        <Path d="M-9-66H9l2 24h-22z" fill={shadeColors.primary} />
        <Path d="M-22-29q1-15 22-15t22 15z" fill={colors.primary} />
        <Rect x={-16} y={-74} width={32} height={10} rx={5} fill={colors.primary} />
      </G>
    </DuskVignette>
  );
}

/** A craving peak, as the log draws it, with a name tag on its summit. */
export function TriggersIllustration({ size }) {
  return (
    <DuskVignette size={size}>
      <Path d="M64 101l19-24 20 24z" fill={colors.violet} />
      <Path d="M83 77l20 24H87z" fill={PALETTE.peakShadow} />
      <Path d="M50 58V27" stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
      <Path d="M17 102l33-47 33 47z" fill={colors.violet} />
      <Path d="M50 55l33 47H58l-9-20 5-9z" fill={PALETTE.peakShadow} />
      <G transform="translate(51 35) rotate(-6)" strokeLinecap="round">
        <Path d="M2 0l8-8h26a3 3 0 0 1 3 3V5a3 3 0 0 1-3 3H10z" fill={colors.amber} />
        <Circle cx={10} r={1.8} fill={PALETTE.ridge} />
        <Path d="M-1 0h11" stroke={colors.text} />
        <Path d="M17-2.5h16M17 2.5h10" stroke={PALETTE.ridge} strokeWidth={2} />
      </G>
    </DuskVignette>
  );
}

const styles = StyleSheet.create({
  vignette: { alignSelf: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
