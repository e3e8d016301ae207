// Renders the images of both native widgets from the previews on the app's Widgets page.

import { launchPreview } from '../dev/browser/launchPreview.mjs';

const IOS_ASSET_DIRECTORY = 'ios/LandfallWidgets/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

function listSceneImages(sizeName) {
  const iosPathPrefix = `${IOS_ASSET_DIRECTORY}/${sizeName}Scene.imageset/${sizeName}Scene`;
  const androidFileName = `widget_scene_${sizeName.toLowerCase()}.png`;
  return [
    { scale: 2, path: `${iosPathPrefix}@2x.png` },
    { scale: 3, path: `${iosPathPrefix}@3x.png` },
    { scale: 3, path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxhdpi/${androidFileName}` },
  ];
}

/** Writes `svgMarkup` to `path` with `scale` pixels for each unit of its `viewBox`. */
async function renderSvg(browser, svgMarkup, { scale, path }) {
  const [width, height] = svgMarkup
    .match(/viewBox="\d+ \d+ (\d+) (\d+)"/)
    .slice(1)
    .map(Number);
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
  await page.setContent(`<div style="position: fixed; inset: 0">${svgMarkup}</div>`);
  await page.screenshot({ path });
  console.log(path);
}

const preview = await launchPreview();
const app = await preview.openApp({ fixture: 'vape-day-12', deviceScaleFactor: 2 });
await app.pressButton('Settings');
await app.pressButton('Widgets');
const getWidget = sizeName => app.getByRole('img', new RegExp(`^${sizeName} widget`));

await getWidget('Medium').screenshot({
  path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-nodpi/widget_preview.png`,
  // Android shows this image only before version 12, where the widget has square corners.
  style: '[role="img"] { border: 0 !important; border-radius: 0 !important }',
});
for (const sizeName of ['Small', 'Medium']) {
  const svgMarkup = await getWidget(sizeName)
    .locator('svg')
    .first()
    .evaluate(svg => svg.outerHTML);
  for (const image of listSceneImages(sizeName)) {
    await renderSvg(preview.browser, svgMarkup, image);
  }
}
await preview.close();
