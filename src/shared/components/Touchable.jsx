import { Pressable, StyleSheet } from 'react-native';

import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

/** The base of every control: a Pressable with the app's pressed and disabled appearance. */
export function Touchable({
  role = 'button',
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const handlePress = useDoubleTapGuard(onPress);

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.4 },
});
