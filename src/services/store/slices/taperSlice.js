import { createSelector, createStructuredSelector } from 'reselect';

import {
  getActiveTaperPlan,
  listCurrentPlans,
  replaceLastPlan,
} from '../../../shared/domain/taper';
import { getEarlyQuitChanges, getExtensionChanges } from '../../../shared/domain/taperCompletion';
import { listDoseTotals, listLoggedDays, listTaperDays } from '../../../shared/domain/taperDays';
import { getDoseChanges, setDayTotal } from '../../../shared/domain/taperDoses';
import { applyTaperPlanEdit } from '../../../shared/domain/taperEdits';
import { toLocalDate } from '../../../shared/utils/calendar';
import { selectProfile, selectQuitAttempts } from './profileSlice';

const selectTaperPlans = createSelector(
  [state => state.records.taperPlans, selectQuitAttempts],
  (taperPlans, quitAttempts) => listCurrentPlans({ taperPlans, quitAttempts }),
);

const selectLoggedDays = createSelector(
  [selectTaperPlans, state => state.records.taperDays],
  (taperPlans, taperDays) => listLoggedDays({ taperPlans, taperDays }),
);

/** Returns the records of the current taper, without the plans and days of earlier ones. */
export const selectTaperRecords = createStructuredSelector({
  profile: selectProfile,
  taperPlans: selectTaperPlans,
  taperDays: selectLoggedDays,
});

/** Returns the result of `listTaperDays`. */
export const selectTaperDays = createSelector(
  [selectTaperPlans, selectLoggedDays],
  (taperPlans, taperDays) => listTaperDays({ taperPlans, taperDays }),
);

/** Returns the result of `listDoseTotals`, which includes earlier tapers. */
export const selectDoseTotals = createSelector(
  [state => state.records.taperPlans, state => state.records.taperDays],
  (taperPlans, taperDays) => listDoseTotals({ taperPlans, taperDays }),
);

export function createTaperSlice({ services, updateRecords }) {
  return {
    /** Adds to the stored total, so every call of a rapid series counts. `amount` may be negative. */
    addDose: amount => updateRecords((records, now) => getDoseChanges(records, amount, now)),

    setDoseTotal: ({ date, actual }) =>
      updateRecords(({ taperDays }) => ({ taperDays: setDayTotal(taperDays, { date, actual }) })),

    /** Takes the `edit` of `applyTaperPlanEdit`. */
    editTaperPlan: edit =>
      updateRecords(({ taperPlans }, now) => {
        const plan = getActiveTaperPlan({ taperPlans });
        if (plan === null) {
          return null;
        }
        const editedPlan = applyTaperPlanEdit(plan, edit, toLocalDate(now));
        return { taperPlans: replaceLastPlan(taperPlans, editedPlan) };
      }),

    endTaperNow: () => updateRecords(getEarlyQuitChanges),

    /** Takes the `fields` of `getExtensionChanges`, without `id`. */
    extendTaper: fields =>
      updateRecords((records, now) =>
        getExtensionChanges(records, { ...fields, id: services.generateId() }, now),
      ),
  };
}
