import { createSelector } from 'reselect';

import { selectMilestoneRecords } from '../store/slices/selectMilestoneRecords';

/** Returns the records that a widget entry depends on. */
export const selectWidgetRecords = createSelector(
  [selectMilestoneRecords, state => state.records.taperPlans, state => state.records.taperDays],
  (milestoneRecords, taperPlans, taperDays) => ({ ...milestoneRecords, taperPlans, taperDays }),
);
