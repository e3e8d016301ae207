import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { HeatmapIllustration } from './charts/HeatmapIllustration';

export function InsightsEmptyState() {
  const navigation = useNavigation();

  return (
    <Card gap="lg">
      <HeatmapIllustration height={120} />
      <CenteredHeading
        variant="subtitle"
        title="Find your pattern"
        message="Log a craving and what set it off. After a few, you’ll see when they come and what helps."
      />
      <Button
        icon={Plus}
        label="Log a craving"
        onPress={() => navigation.navigate('LogEntry', { kind: 'craving' })}
      />
    </Card>
  );
}
