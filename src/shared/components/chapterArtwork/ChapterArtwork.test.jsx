import { render, screen } from '@testing-library/react-native';

import { CHAPTERS } from '../../content/missions/chapters';
import { BaseScene } from '../scene/BaseScene';
import { ChapterArtwork } from './ChapterArtwork';

/** Renders `scene` and returns the stops of its first gradient, which is the sky. */
async function renderSkyStops(scene) {
  await render(scene);
  return screen.container.queryAll(node => node.type === 'RNSVGLinearGradient')[0].props.gradient;
}

test.each(CHAPTERS)('draws $id under the sky of the base on day $lastDay', async ({ lastDay }) => {
  const expectedStops = await renderSkyStops(<BaseScene dayCount={lastDay} />);

  expect(await renderSkyStops(<ChapterArtwork day={lastDay} />)).toEqual(expectedStops);
});

test('changes the sky between the days of one chapter', async () => {
  const firstDayStops = await renderSkyStops(<ChapterArtwork day={1} />);

  expect(await renderSkyStops(<ChapterArtwork day={12} />)).not.toEqual(firstDayStops);
});

test('draws the sky of day 0 on earlier days', async () => {
  const expectedStops = await renderSkyStops(<BaseScene dayCount={0} />);

  expect(await renderSkyStops(<ChapterArtwork day={-20} />)).toEqual(expectedStops);
});
