import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { useProgressValue } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectLogEntries } from '../../services/store/slices/logSlice';
import { Button } from '../../shared/components/Button';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { Field } from '../../shared/components/Field';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Text } from '../../shared/components/Text';
import { MEDICATION_NOTE } from '../../shared/content/medicationNote';
import { findLogEntry } from '../../shared/domain/log/logEntries';
import { hasDailySlips } from '../../shared/domain/profile/quitAttempts';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { spacing } from '../../shared/theme';
import { PlanPrompt } from '../common/ifThenPlans/PlanPrompt';
import { TriggerPicker } from '../common/triggers/TriggerPicker';
import { AdjustmentCard } from './AdjustmentCard';
import { NewAttemptCard } from './NewAttemptCard';
import { RetainedProgress, RetainedProgressHero } from './RetainedProgress';
import { SlipDetails } from './SlipDetails';
import { useAdjustment } from './useAdjustment';
import { useSlipTriggers } from './useSlipTriggers';

const DELAY_NOTE =
  'A day with a slip makes missions and your base wait one day. Milestones up to 72 hours need an unbroken stretch.';
const HEADER = <ScreenHeader title="Course correction" leadingButton="close" />;

function ReviewScreen({ entry }) {
  const navigation = useNavigation();
  // In a short viewport, the hero and the details would push the adjustment off the screen.
  const isViewportShort = useIsViewportShort();
  const { triggerIds, hasSaveFailed, saveTriggerIds } = useSlipTriggers(entry);
  const { adjustment, applyAdjustment } = useAdjustment(entry.id, triggerIds);
  const areSlipsDaily = useProgressValue(hasDailySlips);
  const { discardSheet, leavePage } = useDiscardGuard(hasSaveFailed);

  const [confirmAdjustment, isConfirming] = useAsyncAction(async () => {
    const results = await Promise.all([saveTriggerIds(triggerIds), applyAdjustment()]);
    if (results.every(result => result.ok)) {
      leavePage();
    }
  });
  const pinButtonProps = {
    label: `Pin “${adjustment.protocol.title}”`,
    isLoading: isConfirming,
    onPress: confirmAdjustment,
  };
  const slipDetails = (
    <SlipDetails
      entry={entry}
      onEdit={() => navigation.navigate('LogEntry', { entryId: entry.id })}
    />
  );

  return (
    <Screen
      glow={isViewportShort && 'blue'}
      header={HEADER}
      hero={!isViewportShort && <RetainedProgressHero />}
      footer={
        <>
          {areSlipsDaily ? (
            <Button
              label="Choose a new quit date"
              onPress={() => navigation.navigate('NewAttempt')}
            />
          ) : (
            <Button {...pinButtonProps} />
          )}
          <Button label="Continue without changes" variant="text" onPress={navigation.goBack} />
        </>
      }
    >
      {isViewportShort ? <RetainedProgress titleVariant="subtitle" /> : slipDetails}
      {areSlipsDaily && <NewAttemptCard />}
      <Field label="What set it off?">
        <TriggerPicker selectedIds={triggerIds} onChange={saveTriggerIds} />
      </Field>
      <AdjustmentCard adjustment={adjustment} />
      {areSlipsDaily && <Button {...pinButtonProps} variant="secondary" isCompact />}
      {isViewportShort && slipDetails}
      <PlanPrompt triggerIds={triggerIds} />
      <Notice
        icon={ShieldCheck}
        color="primary"
        title="What you’ve reached stays yours"
        message={DELAY_NOTE}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {MEDICATION_NOTE}
      </Text>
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
      header={HEADER}
      hero={<RetainedProgressHero />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <View style={styles.message}>
        <CenteredHeading
          variant="subtitle"
          title="Nothing to correct"
          message="That slip no longer counts against your streak or your savings."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.lg },
});
