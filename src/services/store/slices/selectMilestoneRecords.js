import { createStructuredSelector, lruMemoize } from 'reselect';
import { shallow } from 'zustand/shallow';

import { listSlips } from '../../../shared/domain/log/slips';
import { selectLogEntries } from './logSlice';
import { selectProfile } from './profileSlice';

const getStableSlips = lruMemoize(listSlips, { resultEqualityCheck: shallow });

/**
 * Returns the records that `listMilestones` reads. `logEntries` holds only the slips, so saving a
 * craving or a win leaves the result identical.
 */
export const selectMilestoneRecords = createStructuredSelector({
  profile: selectProfile,
  logEntries: state => getStableSlips(selectLogEntries(state)),
  milestoneUnlocks: state => state.records.milestoneUnlocks,
});
