import { useIsFocused, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';

import { Button } from '../../shared/components/Button';
import { Sheet } from '../../shared/components/Sheet';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';

export function PauseSheet({ message, onResume, onRestart }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  // A Sheet would cover a page that opens above the game, such as SOS from the widget.
  if (!isFocused) {
    return null;
  }
  return (
    <Sheet
      title="Paused"
      onClose={onResume}
      footer={
        <Stack gap="sm">
          <Button label="Resume" icon={Play} onPress={onResume} />
          <Button label="Start over" variant="secondary" onPress={onRestart} />
          <Button label="Leave game" variant="text" onPress={navigation.goBack} />
        </Stack>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
