import { unparse } from 'papaparse';

import { MS_PER_MINUTE, toLocalDate, toLocalTime } from '../../shared/utils/calendar';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// The default pattern of `escapeFormulae` ends in `.*$`, so it misses a value with a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const HEADER_ROW = [
  'Date',
  'Time',
  'Time zone',
  'Type',
  'Intensity',
  'Triggers',
  'Amount',
  'Unit',
  'Note',
];

function formatUtcOffset(utcOffsetMinutes) {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${toLocalTime(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE, 0)}`;
}

/** Returns the CSV text of `logEntries`, each at the wall-clock time at which it happened. */
export function serializeLog(logEntries, triggerLabelsById) {
  const rows = logEntries.map(entry => [
    toLocalDate(entry.at, entry.utcOffsetMinutes),
    toLocalTime(entry.at, entry.utcOffsetMinutes),
    formatUtcOffset(entry.utcOffsetMinutes),
    entry.kind,
    entry.intensity,
    entry.triggerIds.map(id => triggerLabelsById[id]).join(', '),
    entry.amount,
    entry.unit,
    entry.note,
  ]);
  return BYTE_ORDER_MARK + unparse([HEADER_ROW, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
