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

/** Returns path data for `circles` and their reflections across x = 0. */
export function buildMirroredCirclesPath(circles) {
  return buildCirclesPath([...circles, ...circles.map(([x, y, radius]) => [-x, y, radius])]);
}

/** Returns path data for rounded `rectangles`, each `[left, top, width, height, cornerRadius]`. */
export function buildRectanglesPath(rectangles) {
  return rectangles
    .map(([left, top, width, height, radius]) => {
      const arc = `a${radius} ${radius} 0 0 1`;
      return (
        `M${left + radius} ${top}H${left + width - radius}${arc} ${radius} ${radius}` +
        `V${top + height - radius}${arc} ${-radius} ${radius}` +
        `H${left + radius}${arc} ${-radius} ${-radius}` +
        `V${top + radius}${arc} ${radius} ${-radius}z`
      );
    })
    .join('');
}

/** Returns path data for round-topped `arches`, each `[centerX, bottom, radius, wallHeight]`. */
export function buildArchesPath(arches) {
  return arches
    .map(
      ([x, bottom, radius, wallHeight]) =>
        `M${x - radius} ${bottom}v${-wallHeight}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}z`,
    )
    .join('');
}

/** Returns path data that draws `shape`, which is relative path data, from each `{ x, y }`. */
export function repeatShape(shape, points) {
  return points.map(({ x, y }) => `M${x} ${y}${shape}`).join('');
}

/** Returns path data for a line through `points`, each `{ x, y }`. */
export function buildPolylinePath(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns path data for four-pointed `sparkles`, each `[centerX, centerY, radius]`. */
export function buildSparklesPath(sparkles) {
  return sparkles
    .map(([x, y, radius]) => {
      const tips = [
        [x, y - radius],
        [x + radius, y],
        [x, y + radius],
        [x - radius, y],
        [x, y - radius],
      ];
      return `M${tips.map(tip => tip.join(' ')).join(`Q${x} ${y} `)}z`;
    })
    .join('');
}
