import { StyleSheet } from 'react-native';

import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

/** The heading and text below a visual. */
export function CenteredMessage({ title, text }) {
  return (
    <Stack gap="sm" align="center">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 340, fontSize: 17, lineHeight: 24 },
});
