import { colors } from '../../theme';
import { createRange, sumBy } from '../../utils/arrays';
import { getLighting } from './lighting';

/** Returns the WCAG relative luminance of `hexColor`. */
function getLuminance(hexColor) {
  return sumBy([0.2126, 0.7152, 0.0722], (weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  });
}

test.each(['zenith', 'upperSky'])('keeps 4.5:1 text contrast on %s on every day', colorName => {
  const contrastRatios = createRange(366).map(
    dayCount =>
      (getLuminance(colors.text) + 0.05) / (getLuminance(getLighting(dayCount)[colorName]) + 0.05),
  );

  expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(4.5);
});

test('interpolates between keyframes', () => {
  expect(getLighting(2)).toMatchObject({ upperSky: '#1a1b4c', sunY: 136 });
});

test('is constant after day 365', () => {
  expect(getLighting(4000)).toEqual(getLighting(365));
});
