import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { useGoalProgress } from '../../services/store/hooks/useGoalProgress';
import { selectActiveGoal } from '../../services/store/slices/savingsGoalSlice';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { CompletedGoals } from './CompletedGoals';
import { GoalDetails } from './GoalDetails';
import { GoalPlanet } from './GoalPlanet';
import { GoalSheet } from './GoalSheet';

function GoalButtons({ goal, onEdit, onCreate }) {
  const navigation = useNavigation();
  const { status } = useGoalProgress(goal);
  const mainAction = {
    reached: { label: 'Set the next goal', onPress: onCreate },
    noSavings: { label: 'Set nicotine price', onPress: () => navigation.navigate('PriceEdit') },
  }[status];

  if (mainAction === undefined) {
    const variant = status === 'currencyMismatch' ? 'primary' : 'secondary';
    return <Button label="Edit goal" icon={Pencil} variant={variant} onPress={onEdit} />;
  }
  return (
    <>
      <Button {...mainAction} />
      <Button label="Edit goal" variant="text" onPress={onEdit} />
    </>
  );
}

export function SavingsGoalPage() {
  const goal = useAppStore(selectActiveGoal);
  const [sheetProps, setSheetProps] = useState(null);
  const openNewGoal = () => setSheetProps({});

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Savings goal" />}
      footer={
        goal ? (
          <GoalButtons goal={goal} onEdit={() => setSheetProps({ goal })} onCreate={openNewGoal} />
        ) : (
          <Button label="Set a goal" onPress={openNewGoal} />
        )
      }
    >
      {goal ? (
        <GoalDetails goal={goal} />
      ) : (
        <EmptyState
          illustration={<GoalPlanet fraction={0.25} />}
          title="What’s the money for?"
          message="Name something you want. What you no longer spend on nicotine fills it up, and you’ll see the date it’s paid for."
        />
      )}
      <CompletedGoals />
      {sheetProps && <GoalSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
