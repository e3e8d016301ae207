import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../shared/components/Card';
import { CardChevron } from '../../shared/components/CardChevron';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useContentWidth } from '../../shared/hooks/useContentWidth';
import { getMaxFontScale, spacing, typography } from '../../shared/theme';
import { clampNumber } from '../../shared/utils/numbers';

/** A Card's padding and border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1);
const MIN_TEXT_WIDTH = 96;
const MIN_VALUE_FONT_SIZE = typography.body.fontSize;
const MAX_VALUE_FONT_SIZE = typography.subtitle.fontSize;
/** An estimate for the display font. A value that exceeds it widens its card and is not clipped. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns the text width of a card in two columns, or in one if `fontScale` requires that. */
function getTextWidth(contentWidth, fontScale) {
  const columnTextWidth = Math.floor((contentWidth - spacing.md) / 2) - CARD_INSET;
  return columnTextWidth >= MIN_TEXT_WIDTH * fontScale
    ? columnTextWidth
    : contentWidth - CARD_INSET;
}

function getFittingFontSize(text, textWidth, fontScale) {
  const appliedFontScale = Math.min(fontScale, getMaxFontScale(MAX_VALUE_FONT_SIZE));
  return Math.floor(textWidth / (text.length * CHARACTER_WIDTH_EM * appliedFontScale));
}

/**
 * A labeled figure, one of two in a wrapping Row. A long `value` shrinks to MIN_VALUE_FONT_SIZE,
 * is then replaced by `shortValue`, and after that makes the cards stack.
 */
export function StatCard({
  label,
  value,
  shortValue = value,
  valueColor = 'text',
  caption,
  children,
  ...cardProps
}) {
  const { fontScale } = useWindowDimensions();
  const textWidth = getTextWidth(useContentWidth(), fontScale);
  const valueText =
    getFittingFontSize(value, textWidth, fontScale) < MIN_VALUE_FONT_SIZE ? shortValue : value;
  const fontSize = clampNumber(
    getFittingFontSize(valueText, textWidth, fontScale),
    MIN_VALUE_FONT_SIZE,
    MAX_VALUE_FONT_SIZE,
  );

  return (
    <Card accessible gap="xs" style={styles.card} {...cardProps}>
      <Row gap="none">
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {cardProps.onPress && <CardChevron />}
      </Row>
      <Text variant="subtitle" color={valueColor} style={{ fontSize }}>
        {valueText}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" style={{ maxWidth: textWidth }}>
          {caption}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  label: { flexGrow: 1, flexShrink: 1 },
});
