import {
  HEALTH_CLAIM_PATTERN,
  SMOKING_ONLY_CLAIM_PATTERN,
} from '../../../../test/support/healthClaimPatterns';
import { NICOTINE_TYPES } from '../../domain/profile/units';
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
  const claims = findMilestones(nicotineType, HEALTH_CLAIM_PATTERN);

  expect(claims).not.toEqual([]);
  expect(claims.filter(claim => claim.source === undefined)).toEqual([]);
});

test.each(['vape', 'snus', 'pouch'])('makes no smoking-only claim for %s', nicotineType => {
  expect(findMilestones(nicotineType, SMOKING_ONLY_CLAIM_PATTERN)).toEqual([]);
});
