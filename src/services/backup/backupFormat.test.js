import fc from 'fast-check';

import { buildBackupText } from '../../../test/factories/backups';
import { buildCraving } from '../../../test/factories/logEntries';
import { buildProfile } from '../../../test/factories/profiles';
import { buildSosSession } from '../../../test/factories/sosSessions';
import { buildTaperRecords } from '../../../test/factories/taper';
import { getTimestampDaysAgo, NOW } from '../../../test/factories/time';
import { PROPERTY_OPTIONS } from '../../../test/support/propertyOptions';
import { DEFAULT_RECORDS } from '../../shared/domain/records/recordTypes';
import { parseBackup, serializeRawExport } from './backupFormat';

const OLDER_ENTRY = buildCraving({ at: getTimestampDaysAgo(40), note: 'Café ☕\r\nthen a walk' });
const NEWER_ENTRY = buildCraving({ at: getTimestampDaysAgo(1) });
const TRIGGER = { id: 'gaming', label: 'Gaming', isArchived: false };
const RECORDS = {
  ...DEFAULT_RECORDS,
  profile: buildProfile(),
  logEntries: [OLDER_ENTRY, NEWER_ENTRY],
  customTriggers: [TRIGGER],
  sosSessions: [buildSosSession()],
};
const TAPER_RECORDS = buildTaperRecords({ elapsedDays: 2, doses: [10, 9] });
const [TAPER_PLAN] = TAPER_RECORDS.taperPlans;
const BACKUP_TEXT = buildBackupText(RECORDS);

function parseRecords(records) {
  return parseBackup(buildBackupText(records)).backup.records;
}

test('returns the records and the export time of a valid backup', () => {
  const { profile, logEntries, customTriggers, sosSessions } = RECORDS;

  expect(parseBackup(BACKUP_TEXT)).toMatchObject({
    ok: true,
    backup: { exportedAt: NOW, records: { profile, logEntries, customTriggers, sosSessions } },
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line endings', `${BACKUP_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['no whitespace', JSON.stringify(JSON.parse(BACKUP_TEXT))],
])('returns the same result for a backup re-saved with %s', (description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test('gives an absent record type its default', () => {
  expect(parseRecords({})).toMatchObject({ logEntries: [], quitAttempts: [] });
});

test('omits an unknown record type', () => {
  expect(parseRecords({ unknownType: [1] })).not.toHaveProperty('unknownType');
});

test('omits an unknown field of a log entry', () => {
  const { logEntries } = parseRecords({ logEntries: [{ ...NEWER_ENTRY, unknownField: 1 }] });

  expect(logEntries).toEqual([NEWER_ENTRY]);
});

test('sorts a partitioned collection oldest first', () => {
  const { logEntries } = parseRecords({ logEntries: [NEWER_ENTRY, OLDER_ENTRY] });

  expect(logEntries).toEqual([OLDER_ENTRY, NEWER_ENTRY]);
});

test('sorts taper days oldest first', () => {
  const { taperDays } = parseRecords({
    ...TAPER_RECORDS,
    taperDays: [...TAPER_RECORDS.taperDays].reverse(),
  });

  expect(taperDays.map(day => day.date)).toEqual(['2027-01-06', '2027-01-07']);
});

test('sorts prices oldest first', () => {
  const prices = [NOW, 0].map(effectiveAt => ({ effectiveAt, packagePrice: 10, packageSize: 20 }));

  const { profile } = parseRecords({ profile: buildProfile({ prices }) });

  expect(profile.prices.map(price => price.effectiveAt)).toEqual([0, NOW]);
});

test('adds an archived trigger for an unknown trigger ID', () => {
  const logEntries = [buildCraving({ triggerIds: ['coffee', 'missing'] })];

  expect(parseRecords({ logEntries }).customTriggers).toEqual([
    { id: 'missing', label: 'Unknown trigger', isArchived: true },
  ]);
});

test('accepts a closed plan of a previous nicotine type', () => {
  const taperPlans = [{ ...TAPER_PLAN, status: 'abandoned' }];

  expect(parseBackup(buildBackupText({ taperPlans })).ok).toBe(true);
});

test('refuses a backup truncated anywhere after its format field', () => {
  const lengths = fc.integer({ min: BACKUP_TEXT.indexOf(','), max: BACKUP_TEXT.length - 1 });

  fc.assert(
    fc.property(lengths, length => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length)).reason).toBe('truncated');
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['an empty file', 'foreign', ''],
  ['a CSV file', 'foreign', 'date,kind\n2027-01-08,craving'],
  ['JSON null', 'foreign', 'null'],
  ['the JSON of another app', 'foreign', '{"version":1,"records":{}}'],
  ['a raw export', 'rawExport', serializeRawExport({ profile: '{' }, NOW)],
  ['a newer version', 'newerVersion', buildBackupText({ profile: 'changed' }, { version: 2 })],
  ['a missing version', 'invalid', buildBackupText(RECORDS, { version: undefined })],
  ['missing records', 'invalid', buildBackupText({}, { records: undefined })],
  [
    'an out-of-range field',
    'invalid',
    buildBackupText({ logEntries: [buildCraving({ intensity: 11 })] }),
  ],
  [
    'duplicate log entry IDs',
    'invalid',
    buildBackupText({ logEntries: [OLDER_ENTRY, { ...NEWER_ENTRY, id: OLDER_ENTRY.id }] }),
  ],
  ['duplicate trigger IDs', 'invalid', buildBackupText({ customTriggers: [TRIGGER, TRIGGER] })],
])('refuses %s with reason "%s"', (description, reason, text) => {
  expect(parseBackup(text)).toEqual({ ok: false, reason });
});

test.each([
  ['no profile', { profile: null }],
  ['a unit of another nicotine type', { profile: buildProfile({ unit: 'ml' }) }],
  [
    'an active plan in the unit of another type',
    { ...TAPER_RECORDS, taperPlans: [{ ...TAPER_PLAN, unit: 'ml' }] },
  ],
  [
    'an active plan for a cold-turkey profile',
    { ...TAPER_RECORDS, profile: buildProfile({ nicotineType: 'pouch' }) },
  ],
  [
    'two active plans',
    { ...TAPER_RECORDS, taperPlans: [TAPER_PLAN, { ...TAPER_PLAN, id: 'second' }] },
  ],
  [
    'a date that does not exist',
    { taperDays: [{ date: '2027-02-31', actual: 1, recentDoseTimestamps: [] }] },
  ],
  [
    'a plan that never reaches 0',
    { ...TAPER_RECORDS, taperPlans: [{ ...TAPER_PLAN, limits: Array(21).fill(5) }] },
  ],
  [
    'a plan that reaches 0 before its end',
    { ...TAPER_RECORDS, taperPlans: [{ ...TAPER_PLAN, limits: Array(21).fill(0) }] },
  ],
  [
    'a plan whose limit increases',
    { ...TAPER_RECORDS, taperPlans: [{ ...TAPER_PLAN, limits: TAPER_PLAN.limits.with(2, 11) }] },
  ],
])('refuses a backup with %s', (description, records) => {
  expect(parseBackup(buildBackupText(records))).toEqual({ ok: false, reason: 'invalid' });
});
