import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { Notice } from '../../../shared/components/Notice';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, spacing } from '../../../shared/theme';

function EffectRow({ label, beforeText, afterText }) {
  return (
    <Row
      accessible
      aria-label={`${label}: from ${beforeText} to ${afterText}`}
      wrap
      gap="xs"
      justify="space-between"
      style={styles.row}
    >
      <Text>{label}</Text>
      <Row wrap gap="sm" style={styles.values}>
        <Text variant="caption" color="textSecondary">
          {beforeText}
        </Text>
        <ArrowRight size={sizes.smallIcon} color={colors.textSecondary} />
        <Text variant="bodyStrong" color="primary">
          {afterText}
        </Text>
      </Row>
    </Row>
  );
}

/** `effects` is the result of `listEditEffects`. */
export function EditEffects({ effects, isTaperEnding }) {
  return (
    <>
      {isTaperEnding && (
        <Notice
          color="amber"
          title="This ends your taper"
          message="Daily limits stop, and you quit all at once on your quit date."
        />
      )}
      <Stack gap="none">
        {effects.map(({ key, ...effect }) => (
          <EffectRow key={key} {...effect} />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  values: { flexShrink: 1 },
});
