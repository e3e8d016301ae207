import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Lander } from '../../shared/components/svg/Lander';
import { applyOpacity, colors, gradients, radii } from '../../shared/theme';

const VARIANTS = {
  completed: { icon: Check, color: 'textOnPrimary', fill: 'primary', outline: 'primary' },
  available: { icon: Sparkle, color: 'primary', fill: 'surface', outline: 'primary' },
  locked: { icon: Lock, color: 'textPlaceholder', fill: 'surface', outline: 'track' },
  upcoming: { color: 'violet', fill: 'surface', outline: 'track' },
};

/** The 'upcoming' variant has no default `icon`. */
export function PathMarker({ variant, icon: Icon = VARIANTS[variant].icon }) {
  const { color, fill, outline } = VARIANTS[variant];
  return (
    <View style={[styles.marker, { backgroundColor: colors[fill], borderColor: colors[outline] }]}>
      <Icon size={16} color={colors[color]} strokeWidth={2.4} />
    </View>
  );
}

/** Marks the user's position on the path. */
export function CurrentMarker() {
  return (
    <View style={[styles.marker, styles.current]}>
      <Svg width={40} height={40}>
        <Lander x={20} y={30} scale={0.42} hasFlame />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  current: {
    width: 48,
    height: 48,
    borderColor: colors.violet,
    backgroundColor: gradients.accent[0],
    boxShadow: `0 0 18px ${applyOpacity(colors.violet, 0.55)}`,
  },
});
