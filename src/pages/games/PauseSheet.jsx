import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';

import { Button } from '../../shared/components/Button';
import { Sheet } from '../../shared/components/Sheet';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

export function PauseSheet({ message, onResume, onRestart }) {
  const navigation = useNavigation();

  return (
    <Sheet
      title="Paused"
      onClose={onResume}
      footer={
        <Stack gap="sm">
          <Button label="Resume" icon={Play} onPress={onResume} />
          <Button label="Restart" variant="secondary" onPress={onRestart} />
          <Button label="Leave game" variant="text" onPress={navigation.goBack} />
        </Stack>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
