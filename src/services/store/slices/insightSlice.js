import { createSelector, createStructuredSelector } from 'reselect';

import { listProtocols } from '../../../shared/content/protocols';
import { editIfThenPlan, listPlansForProtocol } from '../../../shared/domain/insights/ifThenPlans';
import { removeById, upsertSorted } from '../../../shared/utils/arrays';
import { selectLogEntries } from './logSlice';
import { selectNicotineType, selectProfile } from './profileSlice';
import { selectSosSessions } from './sosSlice';

/** Returns all if-then plans, oldest first. */
export const selectIfThenPlans = state => state.records.ifThenPlans;

export const selectRoutineChangedAt = state => state.records.routineChangedAt;

/** Returns the records that trends and the forecast depend on. */
export const selectInsightRecords = createStructuredSelector({
  profile: selectProfile,
  logEntries: selectLogEntries,
  sosSessions: selectSosSessions,
  routineChangedAt: selectRoutineChangedAt,
});

export const selectHasCravingEvents = createSelector(
  [selectLogEntries, selectSosSessions],
  (logEntries, sosSessions) =>
    sosSessions.length > 0 || logEntries.some(entry => entry.kind !== 'win'),
);

export const selectPlansForProtocol = createSelector(
  [selectIfThenPlans, selectNicotineType, (state, protocol) => protocol],
  (ifThenPlans, nicotineType, protocol) =>
    listPlansForProtocol({ ifThenPlans, protocols: listProtocols(nicotineType) }, protocol),
);

export function createInsightSlice({ services, updateRecords }) {
  /** Saves the plan returned by `getPlan(ifThenPlans, now)`. */
  function upsertPlan(getPlan) {
    return updateRecords(({ ifThenPlans }, now) => ({
      ifThenPlans: upsertSorted(ifThenPlans, getPlan(ifThenPlans, now), 'createdAt'),
    }));
  }

  return {
    addIfThenPlan: ({ triggerId, action }) =>
      upsertPlan((plans, now) => ({
        id: services.generateId(),
        triggerId,
        action,
        createdAt: now,
        effectiveAt: now,
      })),

    updateIfThenPlan: (id, fields) =>
      upsertPlan((plans, now) => {
        const plan = plans.find(other => other.id === id);
        return editIfThenPlan(plan, fields, now);
      }),

    deleteIfThenPlan: id =>
      updateRecords(({ ifThenPlans }) => ({ ifThenPlans: removeById(ifThenPlans, id) })),

    /** Undoes `deleteIfThenPlan`. */
    restoreIfThenPlan: plan => upsertPlan(() => plan),

    setRoutineChangedAt: routineChangedAt => updateRecords(() => ({ routineChangedAt })),
  };
}
