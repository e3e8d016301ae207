import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { createRange } from '../../utils/arrays';
import { BaseScene } from './BaseScene';
import { getLighting } from './lighting';
import { CirculationCore } from './modules/CirculationCore';
import { EnergyGrid } from './modules/EnergyGrid';
import { LungsBay } from './modules/LungsBay';
import { NeuralDeck } from './modules/NeuralDeck';
import { SleepQuarters } from './modules/SleepQuarters';
import { TasteArray } from './modules/TasteArray';
import { Vegetation } from './Vegetation';

function listSvgNodes() {
  return screen.container.queryAll(node => node.type.startsWith('RNSVG'));
}

/** Counts the distinct geometries among `svgParts`, ignoring color. */
async function countDistinctGeometries(svgParts) {
  const geometries = new Set();
  await render(<Svg />);
  for (const svgPart of svgParts) {
    await screen.rerender(<Svg>{svgPart}</Svg>);
    geometries.add(
      JSON.stringify(listSvgNodes().map(({ type, props }) => [type, props.d, props.matrix])),
    );
  }
  return geometries.size;
}

test.each(
  Object.entries({ CirculationCore, EnergyGrid, LungsBay, NeuralDeck, SleepQuarters, TasteArray }),
)('draws different geometry for %s at each level from 0 to 5', async (_, Drawing) => {
  const drawings = createRange(6).map(level => <Drawing level={level} color="#FFFFFF" />);

  expect(await countDistinctGeometries(drawings)).toBe(6);
});

test('draws different vegetation on each day from 0 to 365', async () => {
  const drawings = createRange(366).map(dayCount => (
    <Vegetation dayCount={dayCount} lighting={getLighting(0)} />
  ));

  expect(await countDistinctGeometries(drawings)).toBe(366);
});

test('states each module level in the text equivalent', async () => {
  await render(<BaseScene dayCount={5} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Your base: Lungs Bay level 1 of 5, Circulation Core level 2 of 5, Neural Deck level 1 of 5, ' +
      'Taste Array level 1 of 5, Sleep Quarters level 0 of 5, Energy Grid level 0 of 5.',
  );
});

test('draws the complete base with at most 150 native views', async () => {
  await render(<BaseScene dayCount={365} />);

  expect(listSvgNodes().length).toBeLessThanOrEqual(150);
});
