import { startWidgetSync } from '../../src/services/widget/startWidgetSync';
import { buildProfile } from '../factories/profiles';
import { buildTaperRecords } from '../factories/taper';
import { getTimestampDaysAgo } from '../factories/time';
import { createTestStore } from '../support/createTestStore';
import { waitForSync } from '../support/timers';
import { KOTLIN_DIRECTORY } from './nativeModules';
import { readValues } from './readValues';

const SWIFT_PATH = 'ios/LandfallWidgets/Snapshot.swift';
const KOTLIN_PATH = `${KOTLIN_DIRECTORY}/widget/WidgetState.kt`;

const QUIT_RECORDS = { profile: buildProfile({ quitAt: getTimestampDaysAgo(12) }) };

// Keys are Swift types and the suffixes of JSONObject's getters.
const CONSTRUCTORS_BY_NATIVE_TYPE = {
  '[SnapshotEntry]': Array,
  Date: Number,
  Double: Number,
  Int: Number,
  JSONArray: Array,
  Long: Number,
  String,
};

/** Returns the parsed JSON that the app passes to the native module for `records`. */
async function captureSnapshot(records) {
  const { store, services } = await createTestStore({ records });
  startWidgetSync({ store, services });
  await waitForSync();
  return services.widget.snapshots.at(-1);
}

function listSwiftFields(structName) {
  const [body] = readValues(SWIFT_PATH, `struct ${structName}: Decodable \\{([^}]+)`);
  return Array.from(body.matchAll(/^ {2}let (\w+): (.+?)(\?)?$/gm), ([, name, type, suffix]) => ({
    name,
    type,
    isNullable: suffix === '?',
  }));
}

function listKotlinFields(variableName) {
  const nullableNames = readValues(KOTLIN_PATH, `${variableName}\\.isNull\\("(\\w+)`);
  return readValues(KOTLIN_PATH, `${variableName}\\.get(\\w+\\("\\w+)`).map(getterCall => {
    const [type, name] = getterCall.split('("');
    return { name, type, isNullable: nullableNames.includes(name) };
  });
}

/** Returns an object that maps the name of each field to a matcher of its type. */
function buildMatchers(fields) {
  return Object.fromEntries(
    fields.map(({ name, type }) => [name, expect.any(CONSTRUCTORS_BY_NATIVE_TYPE[type])]),
  );
}

describe.each([
  {
    language: 'Swift',
    versions: readValues(SWIFT_PATH, /supportedVersion = (\d+)/),
    snapshotFields: listSwiftFields('Snapshot'),
    entryFields: listSwiftFields('SnapshotEntry'),
  },
  {
    language: 'Kotlin',
    versions: readValues(KOTLIN_PATH, /SNAPSHOT_VERSION = (\d+)/),
    snapshotFields: listKotlinFields('snapshot'),
    // Kotlin does not read shortTitle, which only the iOS Lock Screen displays.
    entryFields: [...listKotlinFields('entry'), { name: 'shortTitle', type: 'String' }],
  },
])('$language snapshot decoder', ({ versions, snapshotFields, entryFields }) => {
  test('supports the version that JavaScript writes', async () => {
    const snapshot = await captureSnapshot(QUIT_RECORDS);

    expect(versions.map(Number)).toEqual([snapshot.version]);
  });

  test.each([
    ['before onboarding', undefined],
    ['after quitting', QUIT_RECORDS],
  ])('has the field names and types of a snapshot %s', async (phase, records) => {
    expect(await captureSnapshot(records)).toEqual(buildMatchers(snapshotFields));
  });

  test('has the field names and types of a taper entry', async () => {
    const { entries } = await captureSnapshot(buildTaperRecords());

    expect(entries[0]).toEqual(buildMatchers(entryFields));
  });

  test('requires exactly the fields that are not null in an entry after quitting', async () => {
    const { entries } = await captureSnapshot(QUIT_RECORDS);

    const nonNullPairs = Object.entries(entries[0]).filter(([, value]) => value !== null);

    const requiredFields = entryFields.filter(field => !field.isNullable);
    expect(Object.fromEntries(nonNullPairs)).toEqual(buildMatchers(requiredFields));
  });
});
