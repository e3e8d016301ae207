import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { colors, fonts } from '../../src/shared/theme';
import { readValues } from './readValues';
import {
  listBuildFilePaths,
  listBuildSettingValues,
  listDanglingIds,
  listDependencyNames,
  TARGET_NAMES,
} from './xcodeProject';

const WIDGET_THEME_PATH = 'ios/LandfallWidgets/Theme.swift';

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(filePath => /\.(swift|m)$/.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

describe('Xcode project', () => {
  test('has no dangling reference', () => {
    expect(listDanglingIds()).toEqual([]);
  });

  test('builds the widget extension before the app', () => {
    expect(listDependencyNames('Landfall')).toEqual(['LandfallWidgets']);
  });

  test('embeds the widget extension in the app', () => {
    expect(listBuildFilePaths('Landfall', 'CopyFiles')).toEqual(['ios/LandfallWidgets.appex']);
  });
});

describe.each(TARGET_NAMES)('target %s', targetName => {
  const entitlementsPath = `${targetName}/${targetName}.entitlements`;
  const privacyManifestPath = `ios/${targetName}/PrivacyInfo.xcprivacy`;

  test('compiles exactly the sources in its directory and ios/Shared', () => {
    const expectedPaths = [`ios/${targetName}`, 'ios/Shared'].flatMap(listSourcePaths);

    expect(listBuildFilePaths(targetName, 'Sources').sort()).toEqual(expectedPaths.sort());
  });

  test('has no missing resource', () => {
    const resourcePaths = listBuildFilePaths(targetName, 'Resources');

    expect(resourcePaths.filter(resourcePath => !existsSync(resourcePath))).toEqual([]);
  });

  test('is signed with its entitlements in Debug and Release', () => {
    const configuredPaths = listBuildSettingValues(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(configuredPaths).toEqual([entitlementsPath, entitlementsPath]);
  });

  test('bundles its privacy manifest', () => {
    expect(listBuildFilePaths(targetName, 'Resources')).toContain(privacyManifestPath);
  });

  test('bundles its asset catalog', () => {
    const catalogPath = `ios/${targetName}/Images.xcassets`;

    expect(listBuildFilePaths(targetName, 'Resources')).toContain(catalogPath);
  });

  test('stores nothing in UserDefaults, which system backups include', () => {
    const sourcePaths = listBuildFilePaths(targetName, 'Sources');

    const usages = sourcePaths.flatMap(sourcePath => readValues(sourcePath, /(UserDefaults[.(])/));

    expect(usages).toEqual([]);
  });
});

describe('App Group', () => {
  test.each([
    'ios/Landfall/Landfall.entitlements',
    'ios/LandfallWidgets/LandfallWidgets.entitlements',
    'ios/Shared/SnapshotStore.swift',
  ])('is group.app.landfall in %s', filePath => {
    expect(readValues(filePath, /[">](group\.[^"<]+)/)).toEqual(['group.app.landfall']);
  });
});

describe('widget extension', () => {
  test('names exactly the images of its asset catalog', () => {
    const imageNames = readValues('ios/LandfallWidgets/StatusWidget.swift', /imageName: "(\w+)"/);

    const expectedEntries = ['Contents.json', ...imageNames.map(name => `${name}.imageset`)];
    expect(new Set(readdirSync('ios/LandfallWidgets/Images.xcassets'))).toEqual(
      new Set(expectedEntries),
    );
  });

  test('uses exactly the theme fonts', () => {
    const fontNames = readValues(WIDGET_THEME_PATH, /Font\.custom\("(.+?)"/);

    expect(new Set(fontNames)).toEqual(new Set(Object.values(fonts)));
  });

  test.each(['text', 'textOnGradient', 'textOnSos', 'primary'])(
    'has the theme color %s',
    themeKey => {
      const [hexDigits] = readValues(WIDGET_THEME_PATH, `let ${themeKey} = Color\\(hex: 0x(\\w+)`);

      expect(`#${hexDigits}`).toBe(colors[themeKey]);
    },
  );
});
