import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';

import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';

/** Replaces a page that threw while rendering. */
export function ErrorPage({ onRetry }) {
  const navigation = useNavigation();

  return (
    <Screen
      glow="violet"
      header={navigation.canGoBack() && <ScreenHeader />}
      footer={
        <Stack>
          <Button label="Try again" variant="secondary" onPress={onRetry} />
          <Button label="Open SOS" variant="sos" onPress={() => navigation.navigate('Sos')} />
        </Stack>
      }
    >
      <EmptyState
        icon={Wrench}
        color="amber"
        title="This screen hit a fault"
        message="Everything you saved is safe. If a craving is here, SOS still works."
      />
    </Screen>
  );
}
