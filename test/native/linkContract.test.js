import { buildProfile } from '../factories/profiles';
import { createFakeLinking } from '../fakes/createFakeLinking';
import { renderApp } from '../support/renderApp';
import { KOTLIN_DIRECTORY } from './nativeModules';
import { readValues } from './readValues';

describe.each([
  {
    platform: 'iOS',
    widgetPath: 'ios/LandfallWidgets/StatusWidget.swift',
    manifestPath: 'ios/Landfall/Info.plist',
    schemePattern: /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.+)</,
  },
  {
    platform: 'Android',
    widgetPath: `${KOTLIN_DIRECTORY}/widget/WidgetRenderer.kt`,
    manifestPath: 'android/app/src/main/AndroidManifest.xml',
    schemePattern: /android:scheme="(.+?)"/,
  },
])('SOS link of the $platform widget', ({ widgetPath, manifestPath, schemePattern }) => {
  const [sosUrl] = readValues(widgetPath, /"(\w+:\/\/.+?)"/);

  test('has the URL scheme that the app registers', () => {
    const [scheme] = sosUrl.split('://');

    expect(readValues(manifestPath, schemePattern)).toEqual([scheme]);
  });

  test('starts an SOS session whose source is the widget', async () => {
    const { readRecords } = await renderApp({
      records: { profile: buildProfile() },
      linking: createFakeLinking({ initialUrl: sosUrl }),
    });

    const { sosSessions } = await readRecords();

    expect(sosSessions.map(session => session.source)).toEqual(['widget']);
  });
});
