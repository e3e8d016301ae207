import { buildCompleteHistory } from '../../../../test/factories/badges';
import { createTestStore } from '../../../../test/support/createTestStore';
import { BADGES } from '.';

async function listUnearnedNames(user) {
  const { getRecords } = await createTestStore({ records: buildCompleteHistory(user) });
  const unlockedIds = getRecords().badgeUnlocks.map(unlock => unlock.badgeId);
  return BADGES.filter(badge => !unlockedIds.includes(badge.id)).map(badge => badge.name);
}

test.each(['id', 'name', 'description', 'iconName'])('has 135 distinct values of %s', field => {
  const values = BADGES.map(badge => badge[field]);

  expect([values.length, new Set(values).size]).toEqual([135, 135]);
});

test('no requirement puts a count of 1 before a plural', () => {
  const badges = BADGES.filter(
    badge => badge.threshold === 1 && badge.requirement.includes('{count} '),
  );

  expect(badges).toEqual([]);
});

test('every badge is reachable', async () => {
  expect(await listUnearnedNames({ nicotineType: 'pouch', isPremium: true })).toEqual([]);
});

test('three badges require Premium', async () => {
  const names = await listUnearnedNames({ nicotineType: 'pouch', isPremium: false });

  expect(names).toEqual(['Icebreaker', 'Planet online', 'Ace']);
});

test.each([
  ['cigarette', 126],
  ['snus', 126],
  ['vape', 132],
  ['pouch', 132],
])('a %s user can earn %i badges without Premium', async (nicotineType, expectedCount) => {
  const unearnedNames = await listUnearnedNames({ nicotineType, isPremium: false });

  expect(BADGES.length - unearnedNames.length).toBe(expectedCount);
});
