import { NICOTINE_TYPES } from '../../domain/units';
import { MILESTONES_BY_NICOTINE_TYPE } from '.';
import { COMMON_MILESTONES } from './commonMilestones';
import { PRODUCT_TEXTS } from './productTexts';

function findMilestones(nicotineType, pattern) {
  return MILESTONES_BY_NICOTINE_TYPE[nicotineType].filter(({ headline, description }) =>
    pattern.test(`${headline} ${description}`),
  );
}

test('orders the milestones by strictly increasing duration', () => {
  const durations = COMMON_MILESTONES.map(milestone => milestone.durationMs);

  expect(durations).toEqual([...new Set(durations)].sort((first, second) => first - second));
});

test.each(NICOTINE_TYPES)('keys every %s text by an existing milestone ID', nicotineType => {
  const milestoneIds = COMMON_MILESTONES.map(milestone => milestone.id);

  expect(milestoneIds).toEqual(expect.arrayContaining(Object.keys(PRODUCT_TEXTS[nicotineType])));
});

test.each(NICOTINE_TYPES)('gives every %s health claim a source', nicotineType => {
  const claims = findMilestones(
    nicotineType,
    /blood|heart|pulse|lung|breath|brain|risk|withdrawal|stud(y|ies)|sleep|mood|taste|heal/i,
  );

  expect(claims.filter(claim => claim.source === undefined)).toEqual([]);
});

test.each(['vape', 'snus', 'pouch'])('makes no smoking-only claim for %s', nicotineType => {
  const pattern =
    /carbon monoxide|\btar\b|lung|airway|cough|blood pressure|\bgums?\b|cancer|stroke|heart attack/i;

  expect(findMilestones(nicotineType, pattern)).toEqual([]);
});
