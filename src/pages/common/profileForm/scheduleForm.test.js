import * as v from 'valibot';

import { NOW } from '../../../../test/factories/time';
import { createFakeClock } from '../../../../test/fakes/createFakeClock';
import { createScheduleSchema, getQuitMethod } from './scheduleForm';

test.each([
  ['vape', 'taper'],
  ['pouch', 'taper'],
  ['cigarette', 'cold'],
  ['snus', 'cold'],
])('getQuitMethod resolves a preferred taper for %s to %s', (nicotineType, expected) => {
  expect(getQuitMethod({ nicotineType, preferredMethod: 'taper' })).toBe(expected);
});

test.each([
  { daysAhead: 6, taperEndDate: '2027-01-14', isValid: false },
  { daysAhead: 7, taperEndDate: '2027-01-15', isValid: true },
  { daysAhead: 180, taperEndDate: '2027-07-07', isValid: true },
  { daysAhead: 181, taperEndDate: '2027-07-08', isValid: false },
])('validity of a taperEndDate $daysAhead days ahead is $isValid', ({ taperEndDate, isValid }) => {
  const values = { nicotineType: 'pouch', preferredMethod: 'taper', taperEndDate, stepDays: 3 };

  const { success } = v.safeParse(createScheduleSchema(createFakeClock(NOW)), values);

  expect(success).toBe(isValid);
});
