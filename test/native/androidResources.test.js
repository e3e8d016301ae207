import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'android/app/src/main';
const WIDGET_LAYOUT_NAMES = ['widget_medium', 'widget_prompt', 'widget_small'];

// The layout elements that RemoteViews inflates on API 24. Any other fails only at run time.
const REMOTE_VIEWS_ELEMENTS = [
  'AdapterViewFlipper',
  'Button',
  'Chronometer',
  'FrameLayout',
  'GridLayout',
  'GridView',
  'ImageButton',
  'ImageView',
  'LinearLayout',
  'ListView',
  'ProgressBar',
  'RelativeLayout',
  'StackView',
  'TextClock',
  'TextView',
  'ViewFlipper',
  'include',
];

/** Returns the paths in SOURCE_DIRECTORY that match the regular expression `filePattern`. */
function listFiles(filePattern) {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map(relativePath => path.join(SOURCE_DIRECTORY, relativePath))
    .filter(filePath => filePath.match(filePattern));
}

/** Returns the capture groups, joined by "/", of each match of `pattern`. Throws if none match. */
function findMatches(filePattern, pattern) {
  const matches = listFiles(filePattern).flatMap(filePath => [
    ...readFileSync(filePath, 'utf8').matchAll(pattern),
  ]);
  if (matches.length === 0) {
    throw new Error(`${pattern} has no match in ${filePattern}`);
  }
  return matches.map(match => match.slice(1).join('/'));
}

/** Returns the `references` ("type/name") that no file, value or view ID defines. */
function findUndefinedResources(references) {
  const fileResources = listFiles('res/.+/').map(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return `${type}/${path.parse(filePath).name}`;
  });
  const resources = [
    ...fileResources,
    ...findMatches('res/values/', /<(color|dimen|string|style) name="([\w.]+)"/g),
    ...findMatches('res/layout/', /@\+(id)\/(\w+)/g),
  ];
  return references.filter(reference => !resources.includes(reference));
}

describe('Android resources', () => {
  test('include every resource that Kotlin references', () => {
    const references = findMatches(/\.kt$/, /(?<!android\.)\bR\.(\w+)\.(\w+)/g);

    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('include every resource that XML references', () => {
    // AppCompat defines the resources with the prefix abc_.
    const references = findMatches(/\.xml$/, /@(\w+)\/(?!abc_)([\w.]+)/g);

    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('include the implicit parent of every style with a dotted name', () => {
    const references = findMatches('res/values/', /<(style) name="([\w.]+)\.\w+"/g);

    expect(findUndefinedResources(references)).toEqual([]);
  });

  test('include a notification icon whose only color is white', () => {
    const iconColors = findMatches('res/drawable/ic_notification.xml', /Color="(.+?)"/g);

    expect(new Set(iconColors)).toEqual(new Set(['#FFFFFF']));
  });
});

describe('Android widget layouts', () => {
  test('use only elements that RemoteViews supports', () => {
    const elementNames = findMatches('res/layout/widget_', /<([\w.]+)/g);

    expect(elementNames.filter(name => !REMOTE_VIEWS_ELEMENTS.includes(name))).toEqual([]);
  });

  test.each(WIDGET_LAYOUT_NAMES)('include the SOS button in %s', layoutName => {
    const includedLayouts = findMatches(`res/layout/${layoutName}.xml`, /layout="@layout\/(\w+)/g);

    expect(includedLayouts).toContain('widget_sos_button');
  });

  test.each(['layout_height', 'minWidth'])('give the SOS button a %s of 48 dp or more', name => {
    const pattern = new RegExp(`android:${name}="(\\d+)dp"`, 'g');

    const [sizeDp] = findMatches('res/layout/widget_sos_button.xml', pattern);

    expect(Number(sizeDp)).toBeGreaterThanOrEqual(48);
  });
});

describe('Android manifest', () => {
  test('declares only components that have a Kotlin source file', () => {
    const classNames = findMatches('AndroidManifest.xml', /android:name="\.([\w.]+)"/g);

    const sourcePaths = classNames.map(name => `java/app/landfall/${name.replaceAll('.', '/')}.kt`);

    expect(sourcePaths.filter(sourcePath => listFiles(sourcePath).length === 0)).toEqual([]);
  });

  test.each([
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ])('registers the widget provider for %s', actionName => {
    const [receiver] = findMatches('AndroidManifest.xml', /WidgetProvider"(.+?)<\/receiver>/gs);

    expect(receiver).toContain(`<action android:name="${actionName}" />`);
  });
});
