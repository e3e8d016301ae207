import { Row } from '../../../src/shared/components/Stack';
import { useFormatters } from '../../../src/shared/hooks/useFormatters';
import { createRange } from '../../../src/shared/utils/arrays';
import { HOURS_PER_DAY } from '../../../src/shared/utils/calendar';
import { FakeWheel } from './FakeWheel';

const MINUTE_OPTIONS = createRange(60)
  .map(padNumber)
  .map(minute => ({ value: minute, label: minute }));

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** `value` is 'HH:mm'. */
export function FakeTimeWheels({ value, onChange }) {
  const { formatHour } = useFormatters();
  const [selectedHour, selectedMinute] = value.split(':');
  const hourOptions = createRange(HOURS_PER_DAY).map(hour => ({
    value: padNumber(hour),
    label: formatHour(hour).replace(':00', ''),
  }));

  return (
    <Row gap="sm">
      <FakeWheel
        label="Hour"
        options={hourOptions}
        value={selectedHour}
        onChange={hour => onChange(`${hour}:${selectedMinute}`)}
      />
      <FakeWheel
        label="Minute"
        options={MINUTE_OPTIONS}
        value={selectedMinute}
        onChange={minute => onChange(`${selectedHour}:${minute}`)}
      />
    </Row>
  );
}
