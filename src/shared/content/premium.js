import { FREE_LEVEL_COUNT, LEVEL_COUNT } from '../domain/games/mindClearLevels';
import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../domain/premium';
import { ADVANCED_COURSES } from './tracingCourses';

export const PLANS_BY_PRODUCT_ID = {
  [YEARLY_PRODUCT_ID]: { name: 'Yearly', period: 'year' },
  [MONTHLY_PRODUCT_ID]: { name: 'Monthly', period: 'month' },
};

/** `color` is a key of the theme's `colors`. */
export const PREMIUM_BENEFITS = [
  {
    id: 'insights',
    color: 'amber',
    title: 'All-time Insights',
    description: 'Long trends and a weekly map',
  },
  {
    id: 'mindClear',
    color: 'blue',
    title: `${LEVEL_COUNT - FREE_LEVEL_COUNT} more Mind Clear levels`,
    description: `Levels ${FREE_LEVEL_COUNT + 1} to ${LEVEL_COUNT}, on growing boards`,
  },
  {
    id: 'tracing',
    color: 'violet',
    title: `${ADVANCED_COURSES.length} advanced Tracing courses`,
    description: 'Longer runs with a faster comet',
  },
];

export const FREE_FEATURES_TEXT =
  'Everything else stays free, including SOS, your log, tapering, missions and Beacon.';
