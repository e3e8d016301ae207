import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A note whose `color` is violet for information, amber for attention or primary for reassurance.
 * `children` are optional actions below the message.
 */
export function Notice({ icon: Icon = Info, color = 'violet', title, message, children }) {
  return (
    <Row
      align="flex-start"
      style={[styles.notice, { borderColor: applyOpacity(colors[color], 0.35) }]}
    >
      <View aria-hidden>
        <Icon size={sizes.mediumIcon} color={colors[color]} />
      </View>
      <Stack fill gap="xs">
        {title !== undefined && <Text variant="captionStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children && (
          <Row wrap gap="sm" style={styles.actions}>
            {children}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md + 2,
    borderRadius: radii.md,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  actions: { marginTop: spacing.sm },
});
