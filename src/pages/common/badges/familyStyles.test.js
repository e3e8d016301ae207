import { BADGE_FAMILIES } from '../../../shared/content/badges';
import { FAMILY_STYLES } from './familyStyles';

test.each(['color', 'outline'])('each of the 15 families has its own %s', field => {
  const values = BADGE_FAMILIES.map(family => FAMILY_STYLES[family.id][field]);

  expect(new Set(values).size).toBe(15);
});
