// Renders the app icons and launch marks of both native projects from the layers in assets/icon.

import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

import { findChromium } from '../dev/browser/findChromium.mjs';

const IOS_ASSET_DIRECTORY = 'ios/Landfall/Images.xcassets';
const IOS_SCALES = [2, 3];
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each layer uses the canvas of an Android adaptive icon, of which only the center is visible.
const LAYER_SIZE = 108;
const VISIBLE_SIZE = 72;

const ICON = { layers: ['foreground', 'background'], zoom: LAYER_SIZE / VISIBLE_SIZE };
// Android 12 expects a splash icon of 288 dp and masks everything outside its central 192 dp.
const LAUNCH_MARK = { ...ICON, size: 288, margin: 72, borderRadius: '50%' };

const ANDROID_MIPMAPS = {
  ic_launcher: { ...ICON, size: 48, margin: 4, borderRadius: '20%' },
  ic_launcher_round: { ...ICON, size: 48, margin: 2, borderRadius: '50%' },
  ic_launcher_background: { layers: ['background'], size: LAYER_SIZE },
  ic_launcher_foreground: { layers: ['foreground'], size: LAYER_SIZE },
  ic_launcher_monochrome: { layers: ['monochrome'], size: LAYER_SIZE },
};

const IOS_IMAGES = [
  { ...ICON, size: 1024, scale: 1, path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png` },
  ...IOS_SCALES.map(scale => ({
    ...LAUNCH_MARK,
    scale,
    path: `${IOS_ASSET_DIRECTORY}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
  })),
];

const ANDROID_IMAGES = Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
  {
    ...LAUNCH_MARK,
    scale,
    path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_mark.png`,
  },
  ...Object.entries(ANDROID_MIPMAPS).map(([name, mipmap]) => ({
    ...mipmap,
    scale,
    path: `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
  })),
]);

function readLayerUrl(layerName) {
  return `url(data:image/svg+xml;base64,${readFileSync(`assets/icon/${layerName}.svg`, 'base64')})`;
}

/** `layers` are ordered front to back. `size` and `margin` are in points of `scale` pixels. */
async function renderImage(
  page,
  { path, layers, size, scale, zoom = 1, margin = 0, borderRadius = 0 },
) {
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`<div style="
    position: fixed;
    inset: ${margin * scale}px;
    border-radius: ${borderRadius};
    background-image: ${layers.map(readLayerUrl).join(', ')};
    background-position: center;
    background-size: ${zoom * 100}%;
  "></div>`);
  await page.screenshot({ path, omitBackground: true });
}

const browser = await chromium.launch({ executablePath: findChromium() });
const browserPage = await browser.newPage();
for (const image of [...IOS_IMAGES, ...ANDROID_IMAGES]) {
  await renderImage(browserPage, image);
  console.log(image.path);
}
await browser.close();
