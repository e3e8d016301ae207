import { StyleSheet } from 'react-native';

import { applyOpacity, colors, spacing } from '../theme';
import { Card } from './Card';
import { RadioIcon } from './RadioIcon';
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
        <RadioIcon isSelected={isSelected} />
      </RowContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg + 2 },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.14) },
});
