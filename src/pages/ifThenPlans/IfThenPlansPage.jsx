import Plus from 'lucide-react-native/icons/plus';
import { FlatList, StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIfThenPlans } from '../../services/store/slices/insightSlice';
import { Button } from '../../shared/components/Button';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme';
import { IfThenPlanCard } from '../common/ifThenPlans/IfThenPlanCard';
import { PlansEmptyState } from './PlansEmptyState';

const HEADING = <PageHeading title="Ready when it hits" />;

const RESULT_CAPTION = (
  <Text variant="caption" color="textSecondary" align="center">
    A craving passed if you didn’t slip within the hour.
  </Text>
);

function renderPlan({ item }) {
  return <IfThenPlanCard plan={item} />;
}

export function IfThenPlansPage({ navigation }) {
  const plans = useAppStore(selectIfThenPlans);
  const hasPlans = plans.length > 0;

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
          ListHeaderComponent={hasPlans ? HEADING : null}
          ListEmptyComponent={PlansEmptyState}
          ListFooterComponent={hasPlans ? RESULT_CAPTION : null}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
