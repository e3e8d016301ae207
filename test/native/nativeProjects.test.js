import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { colors, fonts } from '../../src/shared/theme';
import { readValues } from './readValues';
import { listBuildFilePaths, TARGET_NAMES, XCODE_PROJECT_PATH } from './xcodeProject';

const INFO_PLIST_PATH = 'ios/Landfall/Info.plist';
const ASSET_CATALOG_DIRECTORY = 'ios/Landfall/Images.xcassets';
const BUILD_GRADLE_PATH = 'android/app/build.gradle';
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const FONT_FILE_NAMES = Object.values(fonts).map(fontName => `${fontName}.ttf`);

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readColorSet(colorName) {
  const contentsPath = `${ASSET_CATALOG_DIRECTORY}/${colorName}.colorset/Contents.json`;
  const contents = JSON.parse(readFileSync(contentsPath, 'utf8'));
  const { red, green, blue } = contents.colors[0].color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe('iOS project', () => {
  test('has one bundle identifier for the app and one for the widget extension', () => {
    const identifiers = readValues(XCODE_PROJECT_PATH, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/);

    expect(identifiers).toEqual(['app.landfall', 'app.landfall.widgets']);
  });

  test('has the version of package.json in every configuration', () => {
    const versions = readValues(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/);

    expect(versions).toEqual([packageConfig.version]);
  });

  test('has the displayName of app.json', () => {
    const displayNames = readValues(INFO_PLIST_PATH, /CFBundleDisplayName<\/key>\s*<string>(.+)</);

    expect(displayNames).toEqual([appConfig.displayName]);
  });

  test('starts the module named in app.json', () => {
    const moduleNames = readValues('ios/Landfall/SceneDelegate.swift', /withModuleName: "(.+)"/);

    expect(moduleNames).toEqual([appConfig.name]);
  });

  test.each(TARGET_NAMES)('copies the theme fonts into the %s bundle', targetName => {
    const fontPaths = FONT_FILE_NAMES.map(fileName => `assets/fonts/${fileName}`);

    expect(listBuildFilePaths(targetName, 'Resources')).toEqual(expect.arrayContaining(fontPaths));
  });

  test.each(TARGET_NAMES)('registers exactly the theme fonts in %s/Info.plist', targetName => {
    const fileNames = readValues(`ios/${targetName}/Info.plist`, /<string>(.+\.ttf)</);

    expect(new Set(fileNames)).toEqual(new Set(FONT_FILE_NAMES));
  });

  test.each([
    ['AccentColor', 'primary'],
    ['BackgroundColor', 'background'],
  ])('defines %s as the theme color %s', (colorName, themeKey) => {
    expect(readColorSet(colorName)).toBe(colors[themeKey]);
  });

  test('has an app icon without the alpha channel that the App Store rejects', () => {
    const iconBytes = readFileSync(`${ASSET_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

    expect(iconBytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('Android project', () => {
  test.each(['applicationId', 'namespace'])('has the %s app.landfall', propertyName => {
    expect(readValues(BUILD_GRADLE_PATH, `${propertyName} "(.+)"`)).toEqual(['app.landfall']);
  });

  test('has the version of package.json', () => {
    expect(readValues(BUILD_GRADLE_PATH, /versionName "(.+)"/)).toEqual([packageConfig.version]);
  });

  test('has the displayName of app.json', () => {
    const stringsPath = `${ANDROID_SOURCE_DIRECTORY}/res/values/strings.xml`;

    expect(readValues(stringsPath, /name="app_name">(.+)</)).toEqual([appConfig.displayName]);
  });

  test('starts the module named in app.json', () => {
    const activityPath = `${ANDROID_SOURCE_DIRECTORY}/java/app/landfall/MainActivity.kt`;

    expect(readValues(activityPath, /getMainComponentName.+"(.+)"/)).toEqual([appConfig.name]);
  });

  test.each(FONT_FILE_NAMES)('has the theme font %s under fonts/ in its assets', fileName => {
    const [assetDirectory] = readValues(BUILD_GRADLE_PATH, /assets\.srcDir "(.+)"/);

    expect(existsSync(path.join('android/app', assetDirectory, 'fonts', fileName))).toBe(true);
  });

  test.each([
    ['background', 'background'],
    ['primary', 'primary'],
    ['surface', 'surface'],
    ['surface_raised', 'surfaceRaised'],
    ['text', 'text'],
    ['text_on_gradient', 'textOnGradient'],
    ['text_on_sos', 'textOnSos'],
  ])('defines @color/%s as the theme color %s', (resourceName, themeKey) => {
    const colorsPath = `${ANDROID_SOURCE_DIRECTORY}/res/values/colors.xml`;

    expect(readValues(colorsPath, `name="${resourceName}">(.+)<`)).toEqual([colors[themeKey]]);
  });
});
