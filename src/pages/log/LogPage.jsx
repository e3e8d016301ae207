import { SectionList } from 'react-native';

import { selectLogEntries } from '../../services/store/logSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Screen } from '../../shared/components/Screen';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { Stack } from '../../shared/components/Stack';
import { TabHeading } from '../../shared/components/TabHeading';
import { DayHeader } from './list/DayHeader';
import { EntryRow } from './list/EntryRow';
import { LogEmptyState } from './list/LogEmptyState';
import { QuickActions } from './list/QuickActions';
import { useLogSections } from './list/useLogSections';

// The default of 21 would keep dozens of charts mounted.
const RENDERED_SCREEN_COUNT = 7;

const FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'craving', label: 'Cravings' },
  { value: 'win', label: 'Wins' },
  { value: 'slip', label: 'Slips' },
];

function renderDayHeader({ section }) {
  return <DayHeader date={section.key} entries={section.data} />;
}

function renderEntryRow({ item, index, section }) {
  return <EntryRow entry={item} isLast={index === section.data.length - 1} />;
}

export function LogPage({ navigation }) {
  const hasEntries = useAppStore(state => selectLogEntries(state).length > 0);
  const { sections, kind, selectKind, loadOlderDays } = useLogSections();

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
      {hasEntries && (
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
          renderItem={renderEntryRow}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={<LogEmptyState kind={hasEntries ? kind : null} />}
          windowSize={RENDERED_SCREEN_COUNT}
          onEndReached={loadOlderDays}
        />
      )}
    />
  );
}
