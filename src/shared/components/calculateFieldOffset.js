import { sizes, spacing } from '../theme';
import { clampNumber } from '../utils/numbers';

/**
 * Returns the scroll offset nearest to `viewport.offset` at which `field` is above the ScrollFade,
 * or fills the viewport if it does not fit. A field with an error is aligned with the top.
 */
export function calculateFieldOffset(field, viewport) {
  const topAlignedOffset = Math.max(0, field.top - spacing.sm - viewport.topInset);
  const bottomAlignedOffset = field.top + field.height + sizes.scrollFade - viewport.height;

  if (field.hasError) {
    return topAlignedOffset;
  }
  return clampNumber(
    viewport.offset,
    Math.min(topAlignedOffset, bottomAlignedOffset),
    Math.max(topAlignedOffset, bottomAlignedOffset),
  );
}
