import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../../services/store/slices/insightSlice';

/**
 * Returns the newest `plan` for `triggerId`, if any, and `openPlan`, which edits it or starts one.
 * A null `triggerId` leaves the choice of trigger to the user.
 */
export function useIfThenPlanLink(triggerId) {
  const navigation = useNavigation();
  const plan = useAppStore(state =>
    selectIfThenPlans(state).findLast(candidate => candidate.triggerId === triggerId),
  );
  return {
    plan,
    openPlan: () =>
      navigation.navigate('IfThenPlanEditor', plan ? { planId: plan.id } : { triggerId }),
  };
}
