import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** A group of content under a small uppercase heading. */
export function Section({ title, children }) {
  return (
    <Stack style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
