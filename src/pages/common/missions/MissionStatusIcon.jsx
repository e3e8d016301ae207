import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../../shared/theme';

export function MissionStatusIcon({ isCompleted }) {
  const Icon = isCompleted ? Check : ArrowRight;

  return (
    <View aria-hidden style={[styles.circle, isCompleted && styles.completed]}>
      <Icon size={sizes.icon} color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  completed: { backgroundColor: colors.primary },
});
