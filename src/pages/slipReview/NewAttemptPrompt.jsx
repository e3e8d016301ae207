import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { hasDailySlips } from '../../shared/domain/profile/quitAttempts';

/** Offers a new quit date once slips have become daily. */
export function NewAttemptPrompt() {
  const navigation = useNavigation();
  const areSlipsDaily = useProgressValue(hasDailySlips);

  if (!areSlipsDaily) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Sunrise}
        iconColor="amber"
        title="Choose a new quit date"
        description="If it’s most days again, a fresh Day 0 is an option. Your base and savings stay."
        onPress={() => navigation.navigate('NewAttempt')}
      />
    </ListGroup>
  );
}
