import { buildBadgeSections } from './badgeSections';

function buildEarnedBadges(familyIds) {
  return familyIds.map((familyId, index) => ({ familyId, isEarned: true, unlockedAt: index }));
}

test('starts with the six most recent badges', () => {
  const badges = buildEarnedBadges(['days', 'days', 'days', 'days', 'sos', 'log', 'wins']);

  const [section] = buildBadgeSections(badges, 3);

  expect(section.data.map(row => row.badges.map(badge => badge.unlockedAt))).toEqual([
    [6, 5, 4],
    [3, 2, 1],
  ]);
});

test('omits the recent section while only one family has earned badges', () => {
  const sections = buildBadgeSections(buildEarnedBadges(['days', 'days']), 3);

  expect(sections.map(section => section.title)).toEqual(['Days on the ground']);
});
