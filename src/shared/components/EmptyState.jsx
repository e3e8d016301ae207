import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { OrbitIllustration } from './OrbitIllustration';
import { Stack } from './Stack';
import { Text } from './Text';

/**
 * An illustrated empty, locked or error state. `illustration` replaces the default planet that
 * carries `icon`; `children` are the next step.
 */
export function EmptyState({ icon, color, illustration, title, message, children }) {
  return (
    <Stack gap="lg" justify="center" style={styles.container}>
      {illustration ?? <OrbitIllustration icon={icon} color={color} />}
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
  text: { paddingHorizontal: spacing.md },
});
