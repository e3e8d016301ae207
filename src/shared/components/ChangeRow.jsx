import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** A row of a before-and-after table. An unchanged value appears once. */
export function ChangeRow({ label, beforeText, afterText }) {
  const isChanged = beforeText !== afterText;
  const valueText = isChanged ? `from ${beforeText} to ${afterText}` : afterText;

  return (
    <Row accessible aria-label={`${label}: ${valueText}`} wrap gap="xs" style={styles.row}>
      <Text>{label}</Text>
      <Row wrap gap="sm" justify="flex-end" style={styles.values}>
        {isChanged && (
          <>
            <Text variant="caption" color="textSecondary">
              {beforeText}
            </Text>
            <ArrowRight size={sizes.smallIcon} color={colors.textSecondary} />
          </>
        )}
        <Text variant="bodyStrong">{afterText}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  values: { flexGrow: 1, flexShrink: 1 },
});
