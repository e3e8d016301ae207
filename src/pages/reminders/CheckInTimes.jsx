import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ListGroup } from '../../shared/components/ListGroup';
import { ListRow } from '../../shared/components/ListRow';
import { Text } from '../../shared/components/Text';
import { MAX_REMINDER_TIME_COUNT } from '../../shared/domain/records/reminderRecords';
import { useNativeComponents } from '../../shared/hooks/useNativeComponents';
import { TimeRow } from './TimeRow';
import { useReminderTimeActions } from './useReminderTimeActions';

const SUGGESTED_TIMES = ['09:00', '20:00', '13:00', '17:00'];

export function CheckInTimes({ times }) {
  const { DatePicker } = useNativeComponents();
  const { saveTime, removeTime } = useReminderTimeActions(times);
  // null while the picker is closed. `editedTime` is null for a new time.
  const [picker, setPicker] = useState(null);
  const canAddTime = times.length < MAX_REMINDER_TIME_COUNT;

  async function handleConfirm(time) {
    setPicker(null);
    await saveTime(picker.editedTime, time);
  }

  return (
    <>
      <ListGroup>
        {times.map(time => (
          <TimeRow
            key={time}
            time={time}
            onEdit={() => setPicker({ editedTime: time })}
            onRemove={() => removeTime(time)}
          />
        ))}
        {canAddTime && (
          <ListRow icon={Plus} title="Add a time" onPress={() => setPicker({ editedTime: null })} />
        )}
      </ListGroup>
      {!canAddTime && (
        <Text variant="caption" color="textSecondary">
          You can have up to {MAX_REMINDER_TIME_COUNT} check-ins a day.
        </Text>
      )}
      {picker !== null && (
        <DatePicker
          title="Check-in time"
          mode="time"
          value={picker.editedTime ?? SUGGESTED_TIMES.find(time => !times.includes(time))}
          onConfirm={handleConfirm}
          onCancel={() => setPicker(null)}
        />
      )}
    </>
  );
}
