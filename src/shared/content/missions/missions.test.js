import { PRODUCT_PATTERNS } from '../../../../test/support/productPatterns';
import { NICOTINE_TYPES } from '../../domain/profile/units';
import { createInclusiveRange } from '../../utils/arrays';
import { SOURCES } from '../sources';
import { listAllMissions, listChapterMissions } from '.';
import { CHAPTERS } from './chapters';
import { TECHNIQUE_NAMES } from './techniques';
import { REVIEW_DAYS } from './undatedDays';

// These missions attribute evidence to another product or warn against switching products.
const CROSS_PRODUCT_DAYS = {
  cigarette: [226],
  vape: [-18, -7, 5, 10, 108, 160, 185, 205],
  snus: [-7, 5, 26, 108, 160, 305],
  pouch: [-7, 5, 26, 108, 160, 305],
};

const RESEARCH_CLAIM_PATTERN =
  /\bin (\w+ ){0,3}stud(y|ies)\b|\bresearch\b|in the blood|cancer|heart attack/i;

const ELAPSED_TIME_PATTERN =
  /Day [1-9]|(four|five|seven|eight|nine) months|(months|a year) ago|(half a|this|first) year|hundred (days|tries)/i;

const STORY_TERM_PATTERN = /\b(Spare|[Cc]arrier|[Kk]eeper|lander|outpost|logbook|airlock|rover)\b/;

function findMission(day, nicotineType) {
  return listAllMissions(nicotineType).find(mission => mission.day === day);
}

function listTypeSpecificDays(chapterId) {
  const missionLists = ['cigarette', 'vape', 'snus'].map(nicotineType =>
    listChapterMissions(chapterId, nicotineType),
  );
  return missionLists[0]
    .filter((_, index) => new Set(missionLists.map(missions => missions[index].body)).size === 3)
    .map(mission => mission.day);
}

function joinText({ title, story, body, action, reflectionPrompt = '' }) {
  return [title, story, body, action, reflectionPrompt].join(' ');
}

function countWords(text) {
  return text.split(' ').length;
}

describe('CHAPTERS', () => {
  test.each(CHAPTERS)(
    '$id has missions from day $firstDay to day $lastDay',
    ({ id, firstDay, lastDay }) => {
      const missions = listChapterMissions(id, 'cigarette');

      expect([missions[0].day, missions.at(-1).day]).toEqual([firstDay, lastDay]);
    },
  );
});

describe('variants', () => {
  test('merge with the shared fields of their day', () => {
    expect(findMission(3, 'vape')).toEqual({
      day: 3,
      technique: 'acceptance',
      minutes: 5,
      title: 'When the craving feels nonstop',
      story: expect.any(String),
      body: expect.any(String),
      action: expect.any(String),
      feature: 'sos',
      source: SOURCES.withdrawalCourse,
    });
  });

  test.each(['snus', 'pouch'])('resolve to the oral variant for %s', nicotineType => {
    expect(findMission(1, nicotineType).title).toBe('Mornings with an empty lip');
  });

  test.each([
    ['snus', 'Check where the snus sat'],
    ['pouch', 'Check where the pouch sat'],
  ])('resolve to the %s variant where the oral products differ', (nicotineType, expectedTitle) => {
    expect(findMission(14, nicotineType).title).toBe(expectedTitle);
  });

  test('cover days 1 to 30', () => {
    expect(listTypeSpecificDays('chapter-1')).toEqual(createInclusiveRange(1, 30));
  });

  test.each(CHAPTERS)('cover at least 3 days of $id', ({ id }) => {
    expect(listTypeSpecificDays(id).length).toBeGreaterThanOrEqual(3);
  });
});

test.each(['title', 'story', 'body', 'action'])('no two days share a %s', field => {
  const missions = NICOTINE_TYPES.flatMap(listAllMissions);
  const daysByText = new Map(missions.map(mission => [mission[field], mission.day]));

  const duplicates = missions.filter(mission => daysByText.get(mission[field]) !== mission.day);

  expect(duplicates).toEqual([]);
});

describe.each(NICOTINE_TYPES)('missions for nicotineType %s', nicotineType => {
  const missions = listAllMissions(nicotineType);
  const listDaysWhere = predicate => missions.filter(predicate).map(mission => mission.day);

  test('run daily from day -20 to day 365, then weekly to day 723', () => {
    expect(missions.map(mission => mission.day)).toEqual([
      ...createInclusiveRange(-20, 365),
      ...createInclusiveRange(366, 723, 7),
    ]);
  });

  test('have a title of 1 to 32 characters', () => {
    expect(listDaysWhere(({ title }) => !title || title.length > 32)).toEqual([]);
  });

  test('have a story of 1 to 45 words', () => {
    expect(listDaysWhere(({ story }) => !story || countWords(story) > 45)).toEqual([]);
  });

  test('use the terms of the fiction only in story', () => {
    const days = listDaysWhere(mission =>
      STORY_TERM_PATTERN.test(joinText({ ...mission, story: '' })),
    );

    expect(days).toEqual([]);
  });

  test('have a body of 30 to 60 words', () => {
    expect(listDaysWhere(({ body }) => countWords(body) < 30 || countWords(body) > 60)).toEqual([]);
  });

  test('have an action of 1 to 25 words', () => {
    expect(listDaysWhere(({ action }) => !action || countWords(action) > 25)).toEqual([]);
  });

  test('take 2 to 10 minutes', () => {
    expect(listDaysWhere(({ minutes }) => !(minutes >= 2 && minutes <= 10))).toEqual([]);
  });

  test('use exactly the techniques in TECHNIQUE_NAMES', () => {
    const techniques = missions.map(mission => mission.technique);

    expect(new Set(techniques)).toEqual(new Set(Object.keys(TECHNIQUE_NAMES)));
  });

  test('name no elapsed time on REVIEW_DAYS', () => {
    const days = listDaysWhere(
      mission => REVIEW_DAYS.includes(mission.day) && ELAPSED_TIME_PATTERN.test(joinText(mission)),
    );

    expect(days).toEqual([]);
  });

  test('cite a source for every research claim', () => {
    const days = listDaysWhere(({ body, source }) => RESEARCH_CLAIM_PATTERN.test(body) && !source);

    expect(days).toEqual([]);
  });

  test('use typographic quotes', () => {
    expect(listDaysWhere(mission => /['"]/.test(joinText(mission)))).toEqual([]);
  });

  test('mention another product only on the allowed days', () => {
    const otherPatterns = NICOTINE_TYPES.filter(type => type !== nicotineType).map(
      type => PRODUCT_PATTERNS[type],
    );

    const days = listDaysWhere(mission =>
      otherPatterns.some(pattern => pattern.test(joinText(mission))),
    );

    expect(days).toEqual(CROSS_PRODUCT_DAYS[nicotineType]);
  });
});

test.each(['vape', 'snus', 'pouch'])(
  'no %s mission cites a smoking recovery timeline',
  nicotineType => {
    const smokingSources = [SOURCES.nhsTimeline, SOURCES.acsTimeline, SOURCES.taste];

    const missions = listAllMissions(nicotineType).filter(({ source }) =>
      smokingSources.includes(source),
    );

    expect(missions).toEqual([]);
  },
);
