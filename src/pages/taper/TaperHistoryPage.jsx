import { FlatList, StyleSheet, View } from 'react-native';

import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { countTaperDays, listEarlierDays } from '../../shared/domain/taperDays';
import { colors, spacing } from '../../shared/theme';
import { useDoseSheet } from '../common/taper/useDoseSheet';
import { ActiveTaperGuard } from './ActiveTaperGuard';
import { DayRow } from './DayRow';

function Separator() {
  return <View style={styles.separator} />;
}

function DayCounts({ days }) {
  const { loggedCount, overLimitCount, unloggedCount } = countTaperDays(days);

  return (
    <StatGroup>
      <Stat value={loggedCount - overLimitCount} label="within plan" color="primary" />
      <Stat value={overLimitCount} label="above plan" color="amber" />
      <Stat value={unloggedCount} label="not logged" />
    </StatGroup>
  );
}

function DayList({ taper: { plan, days, currentDay } }) {
  const { editDay, doseSheet } = useDoseSheet(plan.unit);
  const earlierDays = listEarlierDays(days, currentDay.date);

  return (
    <>
      <Screen
        header={<ScreenHeader title="Earlier days" />}
        renderList={listProps => (
          <FlatList
            {...listProps}
            data={earlierDays}
            keyExtractor={day => day.date}
            renderItem={({ item }) => (
              <DayRow day={item} today={currentDay.date} onEdit={editDay} />
            )}
            ListHeaderComponent={<DayCounts days={earlierDays} />}
            ListHeaderComponentStyle={styles.header}
            ItemSeparatorComponent={Separator}
          />
        )}
      />
      {doseSheet}
    </>
  );
}

export function TaperHistoryPage() {
  return <ActiveTaperGuard renderPage={taper => <DayList taper={taper} />} />;
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  separator: { height: 1, backgroundColor: colors.border },
});
