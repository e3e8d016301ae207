import { createDateFormatters } from './dateFormatters';
import { formatHourRange } from './hourRange';

test.each([
  [15, 17, false, '3–\u20605\u00A0pm'],
  [11, 13, false, '11\u00A0am–\u20601\u00A0pm'],
  [22, 24, false, '10\u00A0pm–\u206012\u00A0am'],
  [15, 17, true, '15:00–\u206017:00'],
])(
  'formats %i to %i with uses24HourClock %s as %s',
  (startHour, endHour, uses24HourClock, expected) => {
    const formatters = createDateFormatters({ countryCode: 'US', uses24HourClock });

    expect(formatHourRange({ startHour, endHour }, formatters)).toBe(expected);
  },
);
