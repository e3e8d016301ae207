import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';

import { selectLogEntries } from '../../services/store/logSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { MEDICATION_NOTE } from '../../shared/content/medicationNote';
import { findLogEntry } from '../../shared/domain/logEntries';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { TriggerPicker } from '../common/TriggerPicker';
import { AdjustmentCard } from './AdjustmentCard';
import { NewAttemptPrompt } from './NewAttemptPrompt';
import { PlanPrompt } from './PlanPrompt';
import { RetainedProgress } from './RetainedProgress';
import { SlipDetails } from './SlipDetails';
import { useAdjustment } from './useAdjustment';
import { useSlipTriggers } from './useSlipTriggers';

const HEADER = <ScreenHeader title="Course correction" leadingButton="close" />;

function ReviewScreen({ entry }) {
  const navigation = useNavigation();
  // In a short viewport, a fixed footer would hide the triggers and the adjustment that it confirms.
  const isViewportShort = useIsViewportShort();
  const { triggerIds, hasSaveFailed, saveTriggerIds } = useSlipTriggers(entry);
  const { adjustment, applyAdjustment } = useAdjustment(triggerIds);
  const { discardSheet, leavePage } = useDiscardGuard(hasSaveFailed);

  const [confirmAdjustment, isConfirming] = useAsyncAction(async () => {
    const results = await Promise.all([saveTriggerIds(triggerIds), applyAdjustment()]);
    if (results.every(result => result.ok)) {
      leavePage();
    }
  });

  const buttons = (
    <>
      <Button
        label={`Pin “${adjustment.protocol.title}”`}
        isLoading={isConfirming}
        onPress={confirmAdjustment}
      />
      <Button label="Continue without changes" variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen glow="blue" header={HEADER} footer={!isViewportShort && buttons}>
      <RetainedProgress />
      <SlipDetails
        entry={entry}
        onEdit={() => navigation.navigate('LogEntry', { entryId: entry.id })}
      />
      <Section title="What set it off?">
        <TriggerPicker selectedIds={triggerIds} onChange={saveTriggerIds} />
      </Section>
      <AdjustmentCard adjustment={adjustment} />
      <PlanPrompt triggerId={triggerIds[0] ?? null} />
      <NewAttemptPrompt />
      <Notice message={MEDICATION_NOTE} />
      {isViewportShort && buttons}
      {discardSheet}
    </Screen>
  );
}

/** Params: `entryId`, of a slip entry, which the user may delete while this page is open. */
export function SlipReviewPage({ navigation, route }) {
  const entry = useAppStore(state => findLogEntry(selectLogEntries(state), route.params.entryId));

  if (entry !== undefined) {
    return <ReviewScreen entry={entry} />;
  }
  return (
    <Screen
      glow="blue"
      header={HEADER}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={Eraser}
        color="blue"
        title="Nothing to correct"
        message="That slip was deleted, so it no longer counts against your streak or your savings."
      />
    </Screen>
  );
}
