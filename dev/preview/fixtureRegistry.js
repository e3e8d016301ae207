import { addBadgeUnlocks } from '../../test/factories/badges';

const fixtureGroups = import.meta.glob('../fixtures/*Fixtures.js', {
  eager: true,
  import: 'FIXTURES',
});

/** A fixture opens without the badge celebration, unless it sets `badgeUnlocks` itself. */
function addDefaultUnlocks(records) {
  return 'badgeUnlocks' in records ? records : addBadgeUnlocks(records);
}

/** Functions that return records, by fixture name. */
export const FIXTURES = Object.fromEntries(
  Object.values(fixtureGroups)
    .flatMap(Object.entries)
    .map(([name, buildRecords]) => [name, () => addDefaultUnlocks(buildRecords())]),
);

/** Fixture names by feature: the names in taperFixtures.js are under 'taper'. */
export const FIXTURE_NAMES_BY_FEATURE = Object.fromEntries(
  Object.entries(fixtureGroups).map(([path, fixtures]) => [
    path.match(/(\w+)Fixtures\.js$/)[1],
    Object.keys(fixtures),
  ]),
);
