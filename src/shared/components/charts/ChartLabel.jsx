import { Text } from '../Text';

// Larger labels would overlap their neighbors. The text around a chart scales fully.
const MAX_FONT_SCALE = 1.3;

export function ChartLabel(textProps) {
  return (
    <Text
      variant="tiny"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
