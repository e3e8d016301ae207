import { buildCraving } from '../../../../test/factories/logEntries';
import { buildDayLayers } from './buildDayLayers';

const NOON = Date.parse('2027-01-08T12:00-05:00');

test.each([
  { utcOffsetMinutes: -300, xFraction: 0.5 },
  { utcOffsetMinutes: 60, xFraction: 0.75 },
])('uses the wall clock at offset $utcOffsetMinutes for x', ({ utcOffsetMinutes, xFraction }) => {
  const { peaks } = buildDayLayers([buildCraving({ at: NOON, utcOffsetMinutes })]);

  expect(peaks).toMatchObject([{ xFraction }]);
});
