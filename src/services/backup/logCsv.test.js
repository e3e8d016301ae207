import { parse } from 'papaparse';

import { buildCraving, buildSlip } from '../../../test/factories/logEntries';
import { serializeLog } from './logCsv';

const HEADER = '\uFEFFDate,Time,Time zone,Type,Intensity,Triggers,Amount,Unit,Note';

function readExportedRow(entryFields, triggerLabelsById = {}) {
  const text = serializeLog([buildCraving(entryFields)], triggerLabelsById);
  return parse(text, { header: true }).data[0];
}

test('writes a byte-order mark and the header for an empty log', () => {
  expect(serializeLog([], {})).toBe(HEADER);
});

test('writes one row per entry, separated by CRLF', () => {
  const entries = [
    buildCraving({ intensity: 0, triggerIds: ['coffee', 'custom'] }),
    buildSlip({ amount: 1.5, note: 'Just "one"' }),
  ];

  const text = serializeLog(entries, { coffee: 'Coffee', custom: 'Gaming' });

  expect(text.split('\r\n')).toEqual([
    HEADER,
    '2027-01-08,15:00,UTC-05:00,craving,0,"Coffee, Gaming",,,',
    '2027-01-08,15:00,UTC-05:00,slip,,,1.5,cigarette,"Just ""one"""',
  ]);
});

test.each([
  [345, { Date: '2027-01-09', Time: '01:45', 'Time zone': 'UTC+05:45' }],
  [0, { Date: '2027-01-08', Time: '20:00', 'Time zone': 'UTC+00:00' }],
  [-210, { Date: '2027-01-08', Time: '16:30', 'Time zone': 'UTC-03:30' }],
])('writes the local time of an entry with utcOffsetMinutes %i', (utcOffsetMinutes, expected) => {
  expect(readExportedRow({ utcOffsetMinutes })).toMatchObject(expected);
});

test.each(['Café, smörgås', '👩‍👧 ☕', 'One\nTwo\r\nThree', '1 + 1 = 2'])(
  'preserves the note %j',
  note => {
    expect(readExportedRow({ note }).Note).toBe(note);
  },
);

test.each(['=1+1', '+1', '-1', '@home', '\t=1', '\r=1', '- walked\n- drank water'])(
  'prefixes the note %j with an apostrophe',
  note => {
    expect(readExportedRow({ note }).Note).toBe(`'${note}`);
  },
);

test('prefixes a trigger label that starts a formula with an apostrophe', () => {
  expect(readExportedRow({ triggerIds: ['custom'] }, { custom: '@work' }).Triggers).toBe("'@work");
});
