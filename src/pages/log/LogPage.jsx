import { SectionList } from 'react-native';

import { Screen } from '../../shared/components/Screen';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { TabHeading } from '../../shared/components/TabHeading';
import { DayHeader } from './list/DayHeader';
import { DoseRow } from './list/DoseRow';
import { EntryRow } from './list/EntryRow';
import { LogEmptyState } from './list/LogEmptyState';
import { QuickActions } from './list/QuickActions';
import { SessionRow } from './list/SessionRow';
import { useLogSections } from './list/useLogSections';

// The default of 21 would keep dozens of charts mounted.
const MOUNTED_SCREEN_COUNT = 7;

const FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'craving', label: 'Cravings' },
  { value: 'win', label: 'Wins' },
  { value: 'slip', label: 'Slips' },
];

function renderDayHeader({ section }) {
  return <DayHeader date={section.key} items={section.data} />;
}

function renderItemRow({ item, index, section }) {
  const isLast = index === section.data.length - 1;
  switch (item.kind) {
    case 'dose':
      return <DoseRow day={item} isLast={isLast} />;
    case 'sos':
      return <SessionRow session={item} isLast={isLast} />;
    default:
      return <EntryRow entry={item} isLast={isLast} />;
  }
}

export function LogPage({ navigation }) {
  const { sections, kind, selectKind, loadOlderDays } = useLogSections();
  const isLogEmpty = kind === null && sections.length === 0;

  function openNewEntry(newKind) {
    // A filter for another kind would hide the new entry.
    if (kind !== null && kind !== newKind) {
      selectKind(null);
    }
    navigation.navigate('LogEntry', { kind: newKind });
  }

  const listHeader = (
    <Stack>
      <TabHeading title="Log" />
      {!isLogEmpty && (
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={kind}
          onChange={selectKind}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      footer={<QuickActions onSelect={openNewEntry} />}
      renderList={listProps => (
        <SectionList
          {...listProps}
          sections={sections}
          renderSectionHeader={renderDayHeader}
          renderItem={renderItemRow}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<LogEmptyState kind={kind} />}
          windowSize={MOUNTED_SCREEN_COUNT}
          onEndReached={loadOlderDays}
        />
      )}
    />
  );
}
