import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { CenteredHeading } from '../../../shared/components/CenteredHeading';
import { RECENT_WEEK_COUNT } from '../../../shared/domain/insights/cravingTrends';
import { useIsViewportShort } from '../../../shared/hooks/useIsViewportShort';
import { HeatmapIllustration } from '../charts/HeatmapIllustration';

export function LockedRangeCard() {
  const navigation = useNavigation();
  const isViewportShort = useIsViewportShort();

  return (
    <Card gap="lg">
      <HeatmapIllustration height={isViewportShort ? 72 : 120} />
      <CenteredHeading
        variant="subtitle"
        title="See the whole journey"
        message={`Premium looks back beyond ${RECENT_WEEK_COUNT} weeks and maps your cravings by weekday and hour. Your full log is kept either way.`}
      />
      <Button icon={Lock} label="See Premium" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}
