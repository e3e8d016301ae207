import { StyleSheet } from 'react-native';

import { Screen } from '../../shared/components/Screen';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { TabHeading } from '../../shared/components/TabHeading';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { sizes, spacing } from '../../shared/theme';
import { BadgeList } from './badges/BadgeList';
import { MilestoneList } from './milestones/MilestoneList';
import { MissionList } from './missions/MissionList';

const SECTIONS = [
  { value: 'missions', label: 'Missions', List: MissionList },
  { value: 'milestones', label: 'Milestones', List: MilestoneList },
  { value: 'badges', label: 'Badges', List: BadgeList },
];

/** The optional `section` param is the `value` of one of SECTIONS. */
export function TimelinePage({ navigation, route }) {
  const { value, List } =
    SECTIONS.find(section => section.value === route.params?.section) ?? SECTIONS[0];
  // The header is fixed because the lists open at the current row. The tab bar also names the page.
  const hasTitle = !useIsViewportShort();

  const header = (
    <Stack style={styles.header}>
      {hasTitle && <TabHeading title="Journey" />}
      <SegmentedControl
        label="Show"
        options={SECTIONS}
        value={value}
        onChange={section => navigation.setParams({ section })}
      />
    </Stack>
  );

  // Each list draws a divider below its own fixed summary, so `onScroll` must not add the header's.
  return (
    <Screen header={header} renderList={({ onScroll, ...listProps }) => <List {...listProps} />} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
