import { useId } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

/**
 * SVG part: defines a 'linear' (vertical by default) or 'radial' gradient and renders
 * `children(fill)`. Each of `stops` is `[offset, color, opacity = 1]`.
 */
export function Gradient({ type = 'linear', stops, children, ...gradientProps }) {
  const gradientId = useId();
  const stopElements = stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));

  return (
    <>
      <Defs>
        {type === 'radial' ? (
          <RadialGradient id={gradientId} {...gradientProps}>
            {stopElements}
          </RadialGradient>
        ) : (
          <LinearGradient id={gradientId} x2={0} y2={1} {...gradientProps}>
            {stopElements}
          </LinearGradient>
        )}
      </Defs>
      {children(`url(#${gradientId})`)}
    </>
  );
}

/** Returns evenly spaced `stops` for `stopColors`. */
export function spreadStops(stopColors) {
  return stopColors.map((color, index) => [index / (stopColors.length - 1), color]);
}
