import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, spacing } from '../theme';
import { Card } from './Card';
import { RowContent } from './RowContent';

/** One choice of a radio group. Takes the props of RowContent. */
export function OptionCard({ isSelected, onPress, ...contentProps }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <RowContent {...contentProps}>
        {isSelected ? <CircleCheck color={colors.primary} /> : <Circle color={colors.outline} />}
      </RowContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg + 2 },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.14) },
});
