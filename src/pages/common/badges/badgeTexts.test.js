import { US_LOCALE } from '../../../../test/fakes/createFakeServices';
import { BADGES } from '../../../shared/content/badges';
import { createFormatters } from '../../../shared/format/createFormatters';
import { formatAchievement, formatProgress } from './badgeTexts';

const formatters = createFormatters(US_LOCALE);

test.each([
  ['Reach Day {count}', 'reached Day 1,000'],
  ['Write {count} reflections', 'wrote 1,000 reflections'],
])('formats the requirement "%s" as the achievement "%s"', (requirement, expected) => {
  expect(formatAchievement({ requirement, threshold: 1000 }, formatters)).toBe(expected);
});

test('has an achievement verb for every requirement', () => {
  const badges = BADGES.filter(badge => formatAchievement(badge, formatters).includes('undefined'));

  expect(badges).toEqual([]);
});

test('formats a percentage as the saved and the remaining part', () => {
  const badge = { value: 54, threshold: 60, unit: 'percent' };

  expect(formatProgress(badge, formatters)).toBe('54% saved, 6%\u00A0to\u00A0go');
});
