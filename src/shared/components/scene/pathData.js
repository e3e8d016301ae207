// Shapes that share a paint are joined into one Path, because each SVG element is a native view.

/** Returns path data for `circles`, each `[centerX, centerY, radius]`. */
export function buildCirclesPath(circles) {
  return circles
    .map(([x, y, radius]) => {
      const arc = `a${radius} ${radius} 0 1 1`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
    })
    .join('');
}
