import { StyleSheet } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { gradients, typography } from '../../../shared/theme';

/** Shows what the current input implies. Without `value`, `label` says what to enter. */
export function PreviewCard({ icon, color, label, value }) {
  return (
    <Card accessible gradient={gradients.accent}>
      <Row style={styles.content}>
        <IconTile icon={icon} color={color} />
        <Stack fill gap="none">
          <Text variant="caption" color="textOnGradient">
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="subtitle" color={color}>
              {value}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height is the same with and without a value, so the fields below do not move.
  content: { minHeight: typography.caption.lineHeight + typography.subtitle.lineHeight },
});
