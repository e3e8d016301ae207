import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { applyOpacity, colors, radii, spacing } from '../../../shared/theme';

/** Marks a pressable row that edits a plan or starts one. */
export function PlanPill({ hasPlan }) {
  const [Icon, color] = hasPlan ? [Pencil, 'violet'] : [Plus, 'primary'];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      <Icon size={13} color={colors[color]} />
      <Text variant="captionStrong" color={color}>
        Plan
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { padding: spacing.sm, paddingRight: spacing.md, borderRadius: radii.pill },
});
