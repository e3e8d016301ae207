import Pause from 'lucide-react-native/icons/pause';

import { IconButton } from '../../shared/components/IconButton';
import { ScreenHeader } from '../../shared/components/ScreenHeader';

export function GameHeader({ title, onPause }) {
  return (
    <ScreenHeader
      title={title}
      leadingButton="close"
      action={<IconButton icon={Pause} label="Pause" onPress={onPause} />}
    />
  );
}
