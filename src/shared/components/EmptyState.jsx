import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { CenteredHeading } from './CenteredHeading';
import { OrbitIllustration } from './OrbitIllustration';
import { Stack } from './Stack';

/**
 * An illustrated empty, locked or error state. `illustration` replaces the default planet that
 * carries `icon`; `children` are the next step.
 */
export function EmptyState({ icon, color, illustration, title, message, children }) {
  return (
    <Stack gap="lg" justify="center" style={styles.container}>
      {illustration ?? <OrbitIllustration icon={icon} color={color} />}
      <CenteredHeading variant="subtitle" title={title} message={message} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
});
