import { getHelplineCountry, listSafetyNotes } from './helplines';

describe('getHelplineCountry', () => {
  test('returns a listed country by its code', () => {
    expect(getHelplineCountry('GB').name).toBe('United Kingdom');
  });

  test('returns the fallback for an unlisted code', () => {
    expect(getHelplineCountry('BR').name).toBe('Another country');
  });
});

describe('listSafetyNotes', () => {
  test.each([
    ['cigarette', ['drug-interactions', 'medication', 'pregnancy', 'poisoning']],
    ['vape', ['vaping-to-smoking', 'vaping-medication', 'pregnancy', 'poisoning']],
    ['snus', ['medication', 'pregnancy', 'poisoning']],
    ['pouch', ['medication', 'pregnancy', 'poisoning']],
  ])('returns the notes that concern nicotineType "%s"', (nicotineType, expectedIds) => {
    expect(listSafetyNotes(nicotineType).map(note => note.id)).toEqual(expectedIds);
  });

  test('returns every note when nicotineType is null', () => {
    expect(listSafetyNotes(null)).toHaveLength(6);
  });
});
