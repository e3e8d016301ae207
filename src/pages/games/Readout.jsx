import { StyleSheet } from 'react-native';

import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

const MAX_LABEL_FONT_SCALE = 1.4;

/** One live figure above a game. Its width does not depend on `value`, so its row never shifts. */
export function Readout({ label, value, color, align }) {
  return (
    <Stack accessible aria-label={`${label}: ${value}`} fill gap="none" align={align}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="subtitle" color={color} numberOfLines={1} style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
