import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Telescope from 'lucide-react-native/icons/telescope';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { RECENT_WEEK_COUNT } from '../../../shared/domain/cravingTrends';
import { gradients } from '../../../shared/theme';

export function LockedRangeCard() {
  const navigation = useNavigation();

  return (
    <Card gradient={gradients.mission}>
      <EmptyState
        icon={Telescope}
        color="amber"
        title="See the whole journey"
        message={`Premium looks back beyond ${RECENT_WEEK_COUNT} weeks and maps your cravings by weekday and hour. Your full log is kept either way.`}
      />
      <Button icon={Lock} label="See Premium" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}
