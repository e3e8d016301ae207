import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GradientFill } from '../../../src/shared/components/GradientFill';
import { Text } from '../../../src/shared/components/Text';
import { Touchable } from '../../../src/shared/components/Touchable';
import { useReducedMotion } from '../../../src/shared/hooks/useReducedMotion';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../src/shared/theme';

const ROW_HEIGHT = sizes.touchTarget;
const WHEEL_HEIGHT = 5 * ROW_HEIGHT;
const FADE_COLORS = [0.9, 0, 0, 0.9].map(opacity => applyOpacity(colors.surface, opacity));
const FADE_END = { x: 0, y: 1 };

/** A list of `options` (`{ value, label }`) that centers the selected one, like an iOS wheel. */
export function FakeWheel({ label, options, value, onChange }) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex(option => option.value === value);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: !isMotionReduced });
  }, [isMotionReduced, selectedIndex]);

  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onChange(option.value)}
            style={[styles.row, index === selectedIndex && styles.selectedRow]}
          >
            <Text
              variant="bodyLarge"
              color={index === selectedIndex ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <GradientFill colors={FADE_COLORS} end={FADE_END} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, minHeight: WHEEL_HEIGHT, maxHeight: WHEEL_HEIGHT },
  content: { paddingVertical: (WHEEL_HEIGHT - ROW_HEIGHT) / 2 },
  row: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selectedRow: { backgroundColor: colors.track },
  fade: { pointerEvents: 'none' },
});
