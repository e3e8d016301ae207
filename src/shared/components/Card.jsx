import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

/** A surface that stacks its children. With `onPress` it is a button. */
export function Card({
  gap = 'md',
  isPadded = true,
  gradient,
  style,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        isPadded && styles.padded,
        !gradient && styles.bordered,
        { gap: spacing[gap] },
        style,
      ]}
      {...containerProps}
    >
      {gradient && <GradientFill colors={gradient} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  bordered: { borderWidth: 1, borderColor: colors.border },
});
