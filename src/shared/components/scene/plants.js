import { createRange } from '../../utils/arrays';
import { createSeededRandom } from '../../utils/random';

/** `count` plants on the line from `start` to `end`. The rows avoid the buildings. */
const PLANT_ROWS = [
  { kind: 'farPine', count: 12, start: [2, 104], end: [78, 103] },
  { kind: 'farPine', count: 4, start: [118, 117], end: [137, 120] },
  { kind: 'farPine', count: 3, start: [258, 120], end: [270, 119] },
  { kind: 'farPine', count: 4, start: [325, 112], end: [344, 108] },
  { kind: 'farPine', count: 4, start: [368, 107], end: [388, 107] },
  { kind: 'pine', count: 10, start: [4, 119], end: [80, 118] },
  { kind: 'pine', count: 3, start: [324, 131], end: [340, 124] },
  { kind: 'pine', count: 3, start: [371, 123], end: [387, 129] },
  { kind: 'crop', count: 8, start: [133, 159], end: [183, 159] },
  { kind: 'crop', count: 8, start: [128, 166], end: [180, 166] },
  { kind: 'crop', count: 8, start: [123, 173], end: [176, 173] },
  { kind: 'crop', count: 8, start: [211, 159], end: [261, 159] },
  { kind: 'crop', count: 8, start: [214, 166], end: [266, 166] },
  { kind: 'crop', count: 8, start: [218, 173], end: [271, 173] },
  { kind: 'bush', count: 7, start: [3, 160], end: [44, 158] },
  { kind: 'bush', count: 3, start: [1, 177], end: [14, 175] },
  { kind: 'bush', count: 4, start: [94, 161], end: [114, 160] },
  { kind: 'bush', count: 3, start: [281, 160], end: [294, 160] },
  { kind: 'bush', count: 6, start: [354, 166], end: [388, 163] },
  { kind: 'bush', count: 4, start: [368, 184], end: [388, 182] },
  { kind: 'grass', count: 22, start: [3, 200], end: [136, 202] },
  { kind: 'grass', count: 21, start: [258, 205], end: [387, 202] },
  { kind: 'grass', count: 30, start: [2, 206], end: [150, 218] },
  { kind: 'grass', count: 20, start: [154, 219], end: [246, 218] },
  { kind: 'grass', count: 30, start: [250, 218], end: [388, 207] },
  { kind: 'grass', count: 6, start: [4, 168], end: [42, 166] },
  { kind: 'grass', count: 6, start: [350, 175], end: [387, 173] },
  { kind: 'grass', count: 5, start: [362, 193], end: [388, 190] },
  { kind: 'flower', count: 24, start: [4, 204], end: [142, 209] },
  { kind: 'flower', count: 22, start: [56, 211], end: [180, 217] },
  { kind: 'flower', count: 24, start: [186, 218], end: [330, 214] },
  { kind: 'flower', count: 24, start: [250, 211], end: [387, 206] },
  { kind: 'flower', count: 5, start: [363, 199], end: [387, 197] },
  { kind: 'flower', count: 3, start: [2, 191], end: [13, 188] },
  { kind: 'flower', count: 5, start: [322, 158], end: [346, 159] },
];

// Coprime with the number of positions, so successive days visit each once, far apart.
const POSITION_STRIDE = 159;
const MAX_OFFSET = 1.6;

function createPositions() {
  const getRandom = createSeededRandom(1);

  return PLANT_ROWS.flatMap(({ kind, count, start, end }) =>
    createRange(count).map(index => {
      const [x, y] = start.map((startValue, axis) => {
        const offset = kind === 'crop' ? 0 : (2 * getRandom() - 1) * MAX_OFFSET;
        return Math.round(startValue + ((end[axis] - startValue) * index) / (count - 1) + offset);
      });
      return { kind, x, y };
    }),
  );
}

const PLANTS = createPositions().map(
  (_, index, positions) => positions[(index * POSITION_STRIDE) % positions.length],
);

/** Returns one `{ kind, x, y }` for each of the first 365 clean days. */
export function listPlants(dayCount) {
  return PLANTS.slice(0, dayCount);
}
