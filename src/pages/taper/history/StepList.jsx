import { FlatList, StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../shared/components/ListGroup';
import { Section } from '../../../shared/components/Section';
import { getMaxDose, groupDaysByStep } from '../../../shared/domain/taperDays';
import { useToday } from '../../../shared/hooks/clockHooks';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { spacing } from '../../../shared/theme';
import { DayRow } from './DayRow';

const INITIAL_STEP_COUNT = 4;

/** Lists `days` under `heading`, in one card per step. Without `onEdit` the rows are read-only. */
export function StepList({ listProps, heading, days, unit, onEdit }) {
  const { formatAmount } = useFormatters();
  const today = useToday();
  const maxDose = getMaxDose(days);

  const renderStep = ({ item: stepDays }) => (
    <View style={styles.step}>
      <Section title={`${formatAmount(stepDays[0].planned, unit)} a day`}>
        <ListGroup>
          {stepDays.map(day => (
            <DayRow key={day.date} day={day} today={today} maxDose={maxDose} onEdit={onEdit} />
          ))}
        </ListGroup>
      </Section>
    </View>
  );

  return (
    <FlatList
      {...listProps}
      data={groupDaysByStep(days)}
      keyExtractor={stepDays => stepDays[0].date}
      renderItem={renderStep}
      initialNumToRender={INITIAL_STEP_COUNT}
      ListHeaderComponent={heading}
    />
  );
}

const styles = StyleSheet.create({
  step: { marginTop: spacing.sm },
});
