import Sunrise from 'lucide-react-native/icons/sunrise';

import { Card } from '../../shared/components/Card';
import { IconHeading } from '../../shared/components/IconHeading';
import { Text } from '../../shared/components/Text';
import { gradients, sizes } from '../../shared/theme';

export function NewAttemptCard() {
  return (
    <Card gradient={gradients.accent} gap="sm">
      <IconHeading
        icon={Sunrise}
        color="amber"
        size={sizes.smallIconTile}
        title="You can start again"
      />
      <Text>
        If you’re using most days again, a fresh Day&nbsp;0 is an option. Your base and savings
        stay.
      </Text>
    </Card>
  );
}
