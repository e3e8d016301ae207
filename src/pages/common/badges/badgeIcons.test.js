import { BADGES } from '../../../shared/content/badges';
import { BADGE_ICONS } from './badgeIcons';

test('has one icon for each badge', () => {
  expect(new Set(Object.keys(BADGE_ICONS))).toEqual(new Set(BADGES.map(badge => badge.iconName)));
});
