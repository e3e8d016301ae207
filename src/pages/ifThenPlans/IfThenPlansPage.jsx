import Plus from 'lucide-react-native/icons/plus';
import Signpost from 'lucide-react-native/icons/signpost';
import { FlatList, StyleSheet } from 'react-native';

import { selectIfThenPlans } from '../../services/store/insightSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { spacing } from '../../shared/theme';
import { PlanCard } from '../common/plans/PlanCard';

const EMPTY_STATE = (
  <EmptyState
    icon={Signpost}
    color="violet"
    title="Decide before it hits"
    message="Pick a trigger and one thing you’ll do instead. SOS reminds you of it, and this page shows how often it held."
  />
);

const RESULT_NOTICE = (
  <Notice
    title="What “passed” counts"
    message="Cravings, slips and finished SOS missions that you tagged with the plan’s trigger. Those within one hour count once, and pass unless you logged a slip in that hour."
  />
);

function renderPlan({ item }) {
  return <PlanCard plan={item} />;
}

export function IfThenPlansPage({ navigation }) {
  const plans = useAppStore(selectIfThenPlans);

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="If-then plans" />}
      footer={
        <Button
          icon={Plus}
          label="Make a plan"
          onPress={() => navigation.navigate('IfThenPlanEditor')}
        />
      }
      renderList={listProps => (
        <FlatList
          {...listProps}
          contentContainerStyle={[listProps.contentContainerStyle, styles.list]}
          data={[...plans].reverse()}
          renderItem={renderPlan}
          ListEmptyComponent={EMPTY_STATE}
          ListFooterComponent={plans.length > 0 ? RESULT_NOTICE : null}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
