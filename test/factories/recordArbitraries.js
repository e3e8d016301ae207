import fc from 'fast-check';

import {
  NICOTINE_TYPES,
  UNITS,
  UNITS_BY_NICOTINE_TYPE,
} from '../../src/shared/domain/profile/units';
import { areRecordsConsistent } from '../../src/shared/domain/records/recordConsistency';
import { createTaperPlan } from '../../src/shared/domain/taper';
import { addDays, toLocalDate } from '../../src/shared/utils/calendar';
import { getTimestampDaysAgo, NOW } from './time';

function createObject(fields) {
  return fc.record(fields, { noNullPrototype: true });
}

function createList(fields) {
  return fc.array(createObject(fields));
}

/** Generates lists in strictly ascending order by `sortKey`. */
function createSortedList(sortKey, fields, constraints) {
  return fc
    .uniqueArray(createObject(fields), { selector: item => item[sortKey], ...constraints })
    .map(items => items.toSorted((first, second) => (first[sortKey] < second[sortKey] ? -1 : 1)));
}

// With bias, fast-check would repeat the smallest UUIDs.
const id = fc.noBias(fc.uuid());
const count = fc.nat(500);
const boolean = fc.boolean();
const positiveNumber = fc.double({ min: 0.01, max: 1000, noNaN: true });
const timestamp = fc.integer({ min: getTimestampDaysAgo(400), max: NOW });
const date = timestamp.map(value => toLocalDate(value));
const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 30 });
const currency = fc.constantFrom('USD', 'SEK', 'JPY');
const intensity = fc.option(fc.nat(10));
const nicotineType = fc.constantFrom(...NICOTINE_TYPES);
const utcOffsetMinutes = fc.integer({ min: -720, max: 840 });
const triggerId = fc.constantFrom('stress', 'coffee', 'empty-mouth');
const protocolId = fc.constantFrom('withdrawal-wave', 'just-one-hit', 'buy-urge');
const missionKeyFields = { id, attemptIndex: fc.nat(2), day: fc.integer({ min: -7, max: 365 }) };

const profile = nicotineType.chain(type =>
  createObject({
    id,
    nicotineType: fc.constant(type),
    method: fc.constantFrom('cold', 'taper'),
    unit: fc.constantFrom(...UNITS_BY_NICOTINE_TYPE[type]),
    baselineDaily: positiveNumber,
    puffsPerUnit: type === 'vape' ? positiveNumber : fc.constant(null),
    currency,
    prices: createSortedList(
      'effectiveAt',
      { effectiveAt: timestamp, packagePrice: positiveNumber, packageSize: positiveNumber },
      { minLength: 1 },
    ),
    quitAt: timestamp,
    createdAt: timestamp,
    maxCleanDays: count,
    pinnedProtocolIds: fc.uniqueArray(protocolId),
    reasons: fc.array(text),
  }),
);

const taperPlans = createSortedList(
  'startDate',
  {
    id,
    status: fc.constantFrom('active', 'completed', 'abandoned'),
    unit: fc.constantFrom('ml', 'puff', 'pouch'),
    startDose: positiveNumber,
    startDate: date,
    stepDays: fc.integer({ min: 1, max: 7 }),
    lastEditDate: fc.option(date),
    completedAt: fc.option(timestamp),
  },
  { maxLength: 3 },
).map(plans =>
  plans.map(({ startDose, ...fields }) => ({
    ...createTaperPlan({ ...fields, startDose, endDate: addDays(fields.startDate, 60) }),
    ...fields,
  })),
);

/** A fast-check generator for each entry of RECORD_TYPES. */
export const ARBITRARIES_BY_RECORD_NAME = {
  profile,
  quitAttempts: createList({
    id,
    quitAt: timestamp,
    endedAt: timestamp,
    maxProgressDays: count,
    bestStreakDays: count,
    savings: positiveNumber,
    currency,
  }),
  settings: createObject({
    isHapticsEnabled: boolean,
    helplineCountryCode: fc.constantFrom(null, 'US', 'SE'),
  }),
  logEntries: createSortedList('at', {
    id,
    kind: fc.constantFrom('craving', 'win', 'slip'),
    at: timestamp,
    utcOffsetMinutes,
    intensity,
    triggerIds: fc.uniqueArray(triggerId),
    amount: positiveNumber,
    unit: fc.constantFrom(...UNITS),
    note: text,
  }),
  customTriggers: createList({ id, label: text, isArchived: boolean }),
  sosSessions: createSortedList('startedAt', {
    id,
    protocolId,
    startedAt: timestamp,
    endedAt: fc.option(timestamp),
    utcOffsetMinutes,
    before: intensity,
    after: intensity,
    triggerIds: fc.uniqueArray(triggerId),
    outcome: fc.constantFrom('passed', 'slipped', 'abandoned'),
    source: fc.constantFrom('app', 'widget'),
  }),
  milestoneUnlocks: createList({ milestoneId: id, quitAt: timestamp, reachedAt: timestamp }),
  taperPlans,
  taperDays: createSortedList('date', {
    date,
    actual: positiveNumber,
    recentDoseTimestamps: fc.array(timestamp),
  }),
  dayZeroPrompt: fc.option(createObject({ quitAt: timestamp, isDismissed: boolean })),
  missionCompletions: createSortedList('completedAt', {
    ...missionKeyFields,
    completedAt: timestamp,
  }),
  missionReflections: createSortedList('createdAt', {
    ...missionKeyFields,
    text,
    createdAt: timestamp,
  }),
  savingsGoals: createList({
    id,
    name: text,
    price: positiveNumber,
    currency,
    createdAt: timestamp,
    completedAt: fc.option(timestamp),
  }),
  ifThenPlans: createList({
    id,
    triggerId,
    action: text,
    createdAt: timestamp,
    effectiveAt: timestamp,
  }),
  routineChangedAt: fc.option(timestamp),
  diagnosticRuns: createSortedList('completedAt', {
    id,
    completedAt: timestamp,
    date,
    meanReactionMs: positiveNumber,
    accuracy: fc.double({ min: 0, max: 1, noNaN: true }),
  }),
  gameScores: createSortedList('at', {
    id,
    game: fc.constantFrom('tracing', 'mindclear'),
    level: fc.integer({ min: 1, max: 30 }),
    score: count,
    starCount: fc.nat(3),
    at: timestamp,
  }),
  beaconDevice: fc.option(createObject({ anonId: id, isRegistered: boolean })),
  anonIdsToUnregister: fc.array(id),
  hasAcceptedBeaconRules: boolean,
  cachedSignals: createList({
    id,
    day: count,
    nicotineType,
    text,
    supportCount: count,
    createdAt: timestamp,
    isAuthor: boolean,
    hasViewerSupported: boolean,
  }),
  flaggedSignalIds: fc.array(id),
  beaconActivity: createObject({ postCount: count, supportCount: count }),
  badgeUnlocks: createList({ badgeId: id, unlockedAt: timestamp, isSeen: boolean }),
  reminderSettings: createObject({
    times: fc.subarray(['00:00', '09:00', '13:30', '23:59']),
    areMilestonesEnabled: boolean,
    areForecastWarningsEnabled: boolean,
  }),
  remindersSeenAt: fc.option(timestamp),
  cachedEntitlement: fc.option(createObject({ productId: id, premiumCheckedAt: timestamp })),
};

/** Generates complete record sets. */
export const RECORDS_ARBITRARY = createObject(ARBITRARIES_BY_RECORD_NAME).filter(
  areRecordsConsistent,
);
