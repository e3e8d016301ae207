import { StyleSheet } from 'react-native';

import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

/** `color` applies to the overline. */
export function CenteredHeading({ overline, color, title, message }) {
  return (
    <Stack gap="xs" align="center">
      <Text variant="label" color={color} align="center">
        {overline}
      </Text>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: 335 },
});
