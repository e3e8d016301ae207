import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

/** One figure of a StatGroup. */
export function Stat({ value, label, color = 'text', accessibilityLabel = `${value} ${label}` }) {
  return (
    <Stack accessible aria-label={accessibilityLabel} gap="none" align="center" style={styles.stat}>
      <Text variant="subtitle" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Stack>
  );
}

/** A card of Stats side by side. They wrap when the figures or the text are large. */
export function StatGroup({ children }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1 },
});
