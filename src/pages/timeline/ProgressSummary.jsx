import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../shared/components/ProgressBar';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, sizes, spacing } from '../../shared/theme';

/** The fixed total above a list. */
export function ProgressSummary({ text, fraction }) {
  return (
    <Stack gap="sm" style={styles.summary}>
      <Text variant="headline">{text}</Text>
      <ProgressBar fraction={fraction} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
