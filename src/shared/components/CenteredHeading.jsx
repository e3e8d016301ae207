import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';

/** The heading and message below an illustration. `variant` applies to the title. */
export function CenteredHeading({
  overline,
  overlineColor,
  title,
  titleColor,
  variant = 'title',
  message,
  messageVariant,
}) {
  return (
    <Stack gap="sm" align="center">
      {overline !== undefined && (
        <Text variant="label" color={overlineColor} align="center">
          {overline}
        </Text>
      )}
      <Text role="heading" variant={variant} color={titleColor} align="center">
        {title}
      </Text>
      <Text variant={messageVariant} color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: 340 },
});
