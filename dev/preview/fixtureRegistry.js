const fixtureGroups = import.meta.glob('../fixtures/*Fixtures.js', {
  eager: true,
  import: 'FIXTURES',
});

/** Functions that return records, by fixture name. */
export const FIXTURES = Object.assign({}, ...Object.values(fixtureGroups));
