import Settings from 'lucide-react-native/icons/settings';

import { useProgress } from '../../services/store/progressHooks';
import { IconButton } from '../../shared/components/IconButton';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { useFormatters } from '../../shared/hooks/useFormatters';

export function HomePage({ navigation }) {
  const { dayNumber } = useProgress();
  const { formatDayNumber } = useFormatters();

  return (
    <Screen glow="violet">
      <PageHeading
        title={formatDayNumber(dayNumber)}
        variant="display"
        action={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
    </Screen>
  );
}
