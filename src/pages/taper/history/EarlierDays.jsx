import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { getMaxDose, listEarlierDays } from '../../../shared/domain/taperDays';
import { useDoseSheet } from '../../common/taper/useDoseSheet';
import { DayRow } from './DayRow';

const VISIBLE_DAY_COUNT = 3;

export function EarlierDays({ taper: { plan, days, currentDay } }) {
  const navigation = useNavigation();
  const { editDay, doseSheet } = useDoseSheet(plan.unit);
  const earlierDays = listEarlierDays(days, currentDay.date);
  const visibleDays = earlierDays.slice(0, VISIBLE_DAY_COUNT);
  const maxDose = getMaxDose(visibleDays);

  if (earlierDays.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier days">
      <ListGroup>
        {visibleDays.map(day => (
          <DayRow
            key={day.date}
            day={day}
            today={currentDay.date}
            maxDose={maxDose}
            onEdit={editDay}
          />
        ))}
        {earlierDays.length > VISIBLE_DAY_COUNT && (
          <ListRow title="All earlier days" onPress={() => navigation.navigate('TaperHistory')} />
        )}
      </ListGroup>
      {doseSheet}
    </Section>
  );
}
