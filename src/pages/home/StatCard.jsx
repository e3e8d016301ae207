import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../shared/components/Card';
import { CardChevron } from '../../shared/components/CardChevron';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useContentWidth } from '../../shared/hooks/useContentWidth';
import { useLayoutSize } from '../../shared/hooks/useLayoutSize';
import { getMaxFontScale, spacing, typography } from '../../shared/theme';
import { clampNumber } from '../../shared/utils/numbers';

/** A Card's padding and border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1);
const MIN_TEXT_WIDTH = 96;
const MIN_VALUE_FONT_SIZE = typography.body.fontSize;
const MAX_VALUE_FONT_SIZE = typography.subtitle.fontSize;
/** An estimate for the display font. A value that exceeds it widens its card and is not clipped. */
const CHARACTER_WIDTH_EM = 0.6;

function getFittingFontSize(text, textWidth, fontScale) {
  const appliedFontScale = Math.min(fontScale, getMaxFontScale(MAX_VALUE_FONT_SIZE));
  return Math.floor(textWidth / (text.length * CHARACTER_WIDTH_EM * appliedFontScale));
}

/**
 * A labeled figure, one of two in a wrapping Row. A long `value` shrinks to MIN_VALUE_FONT_SIZE,
 * is then replaced by `shortValue`, and after that makes the cards stack. A long `caption` wraps.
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
  const contentWidth = useContentWidth();
  const columnWidth = Math.floor((contentWidth - spacing.md) / 2);
  const isColumnTooNarrow = columnWidth - CARD_INSET < MIN_TEXT_WIDTH * fontScale;
  const minWidth = isColumnTooNarrow ? contentWidth : columnWidth;
  const textWidth = minWidth - CARD_INSET;
  const [{ width }, handleLayout] = useLayoutSize({ width: minWidth });
  const isStacked = Math.abs(width - contentWidth) < 1;
  const valueText =
    getFittingFontSize(value, textWidth, fontScale) < MIN_VALUE_FONT_SIZE ? shortValue : value;
  const fontSize = clampNumber(
    getFittingFontSize(valueText, textWidth, fontScale),
    MIN_VALUE_FONT_SIZE,
    MAX_VALUE_FONT_SIZE,
  );

  return (
    <Card accessible onLayout={handleLayout} style={[styles.card, { minWidth }]} {...cardProps}>
      <Row gap="none">
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {cardProps.onPress && <CardChevron />}
      </Row>
      <Text variant="subtitle" color={valueColor} style={{ fontSize }}>
        {valueText}
      </Text>
      <Text variant="caption" color="textSecondary" style={!isStacked && { maxWidth: textWidth }}>
        {caption}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxWidth: '100%', gap: 2, paddingVertical: spacing.md + 2 },
  label: { flexGrow: 1, flexShrink: 1 },
});
