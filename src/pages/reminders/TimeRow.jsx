import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '../../shared/components/IconButton';
import { ListRow } from '../../shared/components/ListRow';
import { Row, Stack } from '../../shared/components/Stack';
import { useFormatters } from '../../shared/hooks/useFormatters';

const DAY_PERIODS = [
  { startTime: '00:00', icon: Moon, iconColor: 'violet' },
  { startTime: '05:00', icon: Sunrise, iconColor: 'amber' },
  { startTime: '11:00', icon: Sun, iconColor: 'blue' },
  { startTime: '17:00', icon: Sunset, iconColor: 'rose' },
  { startTime: '20:00', icon: Moon, iconColor: 'violet' },
];

export function TimeRow({ time, onEdit, onRemove }) {
  const timeText = useFormatters().formatTime(time);
  const { icon, iconColor } = DAY_PERIODS.findLast(({ startTime }) => startTime <= time);

  return (
    <Row>
      <Stack fill>
        <ListRow
          icon={icon}
          iconColor={iconColor}
          title={timeText}
          titleVariant="subtitle"
          trailingIcon={Pencil}
          onPress={onEdit}
        />
      </Stack>
      <IconButton icon={Trash} label={`Delete ${timeText}`} variant="plain" onPress={onRemove} />
    </Row>
  );
}
