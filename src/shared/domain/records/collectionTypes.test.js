import * as v from 'valibot';

import { buildDiagnosticRun } from '../../../../test/factories/diagnosticRuns';
import { buildGameScore } from '../../../../test/factories/gameScores';
import { buildSlip } from '../../../../test/factories/logEntries';
import {
  buildMissionCompletion,
  buildMissionReflection,
} from '../../../../test/factories/missions';
import { buildSosSession } from '../../../../test/factories/sosSessions';
import { RECORD_TYPES } from './recordTypes';

const COLLECTIONS = [
  {
    name: 'logEntries',
    item: buildSlip(),
    invalidFields: [
      ['id', ''],
      ['kind', 'dose'],
      ['at', -1],
      ['at', 0.5],
      ['at', 1e15],
      ['utcOffsetMinutes', 1081],
      ['utcOffsetMinutes', -1081],
      ['utcOffsetMinutes', null],
      ['intensity', 11],
      ['intensity', -1],
      ['triggerIds', ['']],
      ['amount', 0],
      ['amount', null],
      ['unit', 'pipe'],
      ['unit', null],
      ['note', null],
    ],
  },
  {
    name: 'sosSessions',
    item: buildSosSession(),
    invalidFields: [
      ['before', 1.5],
      ['outcome', 'failed'],
      ['source', 'watch'],
    ],
  },
  {
    name: 'diagnosticRuns',
    item: buildDiagnosticRun(),
    invalidFields: [
      ['date', '2027-13-01'],
      ['accuracy', 1.1],
      ['accuracy', -0.1],
      ['accuracy', '1'],
    ],
  },
  {
    name: 'gameScores',
    item: buildGameScore(),
    invalidFields: [
      ['game', 'chess'],
      ['level', 0],
      ['score', -1],
      ['starCount', 4],
    ],
  },
  {
    name: 'missionCompletions',
    item: buildMissionCompletion({ day: -7 }),
    invalidFields: [['day', 1.5]],
  },
  {
    name: 'missionReflections',
    item: buildMissionReflection({ day: 1 }),
    invalidFields: [['text', '']],
  },
];

describe.each(COLLECTIONS)('$name', ({ name, item, invalidFields }) => {
  const { schema, fieldNames } = RECORD_TYPES[name];

  test('validates its items without copying them', () => {
    expect(v.parse(schema, [item])[0]).toBe(item);
  });

  test('lists every field of an item in fieldNames', () => {
    expect(new Set(fieldNames)).toEqual(new Set(Object.keys(item)));
  });

  test.each(fieldNames)('rejects an item without %s', fieldName => {
    expect(v.is(schema, [item, { ...item, [fieldName]: undefined }])).toBe(false);
  });

  test.each(invalidFields)('rejects an item whose %s is %j', (fieldName, value) => {
    expect(v.is(schema, [{ ...item, [fieldName]: value }])).toBe(false);
  });
});

test.each([[{}], [[null]], [['text']]])('a collection rejects the value %j', value => {
  expect(v.is(RECORD_TYPES.logEntries.schema, value)).toBe(false);
});

test.each([
  [500, true],
  [501, false],
])('the validity of a note of %i emoji is %s', (emojiCount, isValid) => {
  const entry = buildSlip({ note: '🚀'.repeat(emojiCount) });

  expect(v.is(RECORD_TYPES.logEntries.schema, [entry])).toBe(isValid);
});
