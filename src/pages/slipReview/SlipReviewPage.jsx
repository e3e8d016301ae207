import { selectLogEntries } from '../../services/store/logSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { RetainedProgress } from './RetainedProgress';
import { SlipDetails } from './SlipDetails';

export function SlipReviewPage({ navigation, route }) {
  const { entryId } = route.params;
  const entry = useAppStore(state => selectLogEntries(state).findLast(({ id }) => id === entryId));

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title="Course correction" leadingButton="close" />}
      footer={
        <Button label="Continue without changes" variant="text" onPress={navigation.goBack} />
      }
    >
      <RetainedProgress />
      {entry && (
        <SlipDetails entry={entry} onEdit={() => navigation.navigate('LogEntry', { entryId })} />
      )}
    </Screen>
  );
}
