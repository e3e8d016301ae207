import {
  HEALTH_CLAIM_PATTERN,
  SMOKING_ONLY_CLAIM_PATTERN,
} from '../../../../test/support/healthClaimPatterns';
import { NICOTINE_TYPES } from '../../domain/profile/units';
import { BASE_MODULES } from '../baseModules';
import { SOURCES } from '../sources';
import { BASE_CAPTIONS } from '.';

function listCaptions(nicotineType) {
  return BASE_MODULES.flatMap(({ id }) => BASE_CAPTIONS[id][nicotineType]);
}

function findCaptions(nicotineType, pattern) {
  return listCaptions(nicotineType).filter(({ text }) => pattern.test(text));
}

describe.each(NICOTINE_TYPES)('captions for %s', nicotineType => {
  test('cover levels 0 to 5 of every module', () => {
    const captionCounts = BASE_MODULES.map(({ id }) => BASE_CAPTIONS[id][nicotineType].length);

    expect(captionCounts).toEqual([6, 6, 6, 6, 6, 6]);
  });

  test('are distinct', () => {
    expect(new Set(listCaptions(nicotineType).map(({ text }) => text)).size).toBe(36);
  });

  test('give every health claim a source', () => {
    const claims = findCaptions(nicotineType, HEALTH_CLAIM_PATTERN);

    expect(claims).not.toEqual([]);
    expect(claims.filter(claim => claim.source === undefined)).toEqual([]);
  });
});

describe.each(['vape', 'snus', 'pouch'])('captions for %s', nicotineType => {
  test('make no smoking-only claim', () => {
    expect(findCaptions(nicotineType, SMOKING_ONLY_CLAIM_PATTERN)).toEqual([]);
  });

  test('cite no smoking recovery timeline', () => {
    const smokingSources = [SOURCES.nhsTimeline, SOURCES.acsTimeline, SOURCES.taste];

    expect(
      listCaptions(nicotineType).filter(({ source }) => smokingSources.includes(source)),
    ).toEqual([]);
  });
});

test.each([
  ['cigarette', /vap(e|ing)|puff|pouch|snus|portion|\blip\b/i],
  ['vape', /cigarette|pouch|snus|portion|\blip\b/i],
  ['snus', /cigarette|vap(e|ing)|puff|pouch/i],
  ['pouch', /cigarette|vap(e|ing)|puff|snus|portion/i],
])('names no other product in the captions for %s', (nicotineType, pattern) => {
  expect(findCaptions(nicotineType, pattern)).toEqual([]);
});
