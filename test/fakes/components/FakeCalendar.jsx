import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../src/shared/components/IconButton';
import { Row } from '../../../src/shared/components/Stack';
import { Text } from '../../../src/shared/components/Text';
import { Touchable } from '../../../src/shared/components/Touchable';
import { colors, radii, spacing } from '../../../src/shared/theme';
import { createRange } from '../../../src/shared/utils/arrays';
import { addDays, DAYS_PER_WEEK } from '../../../src/shared/utils/calendar';

const DAY_SIZE = 40;

function listDatesInMonth(date) {
  const firstDate = `${date.slice(0, 7)}-01`;
  return createRange(moment(date).daysInMonth()).map(index => addDays(firstDate, index));
}

function DayButton({ date, isSelected, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-label={moment(date).format('LL')}
      aria-checked={isSelected}
      style={[styles.day, isSelected && styles.selectedDay]}
      {...touchableProps}
    >
      <Text variant="bodyStrong" color={isSelected ? 'textOnPrimary' : 'text'}>
        {moment(date).date()}
      </Text>
    </Touchable>
  );
}

/** Opens on the month of `value`, a 'YYYY-MM-DD' date. */
export function FakeCalendar({ value, isSelectable, onChange }) {
  const [dates, setDates] = useState(() => listDatesInMonth(value));
  const previousDate = addDays(dates[0], -1);
  const nextDate = addDays(dates.at(-1), 1);

  return (
    <View>
      <Row gap="none">
        <Text variant="headline" style={styles.month}>
          {moment(dates[0]).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          disabled={!isSelectable(previousDate)}
          onPress={() => setDates(listDatesInMonth(previousDate))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          disabled={!isSelectable(nextDate)}
          onPress={() => setDates(listDatesInMonth(nextDate))}
        />
      </Row>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {moment.weekdaysShort().map(name => (
          <Text key={name} variant="tiny" color="textSecondary" align="center" style={styles.cell}>
            {name}
          </Text>
        ))}
      </Row>
      <Row role="radiogroup" wrap gap="none" style={styles.days}>
        {createRange(moment(dates[0]).day()).map(index => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map(date => (
          <View key={date} style={styles.cell}>
            <DayButton
              date={date}
              isSelected={date === value}
              disabled={!isSelectable(date)}
              onPress={() => onChange(date)}
            />
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  weekdays: { paddingVertical: spacing.xs },
  // Room for 6 weeks keeps the month buttons still from one month to the next.
  days: { height: 6 * DAY_SIZE, alignContent: 'space-around' },
  cell: { width: `${100 / DAYS_PER_WEEK}%`, alignItems: 'center' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.primary },
});
