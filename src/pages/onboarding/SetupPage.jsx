import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { SegmentedProgressBar } from '../../shared/components/ProgressBar';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { useServices } from '../../shared/hooks/useServices';
import { createScheduleFormValues } from '../common/profileForm/scheduleForm';
import { SosPill } from '../common/SosPill';
import { NotificationNote } from './NotificationNote';
import { SetupPager } from './SetupPager';
import { createSetupSchema, SETUP_STEPS } from './setupSteps';
import { useSetupCompletion } from './useSetupCompletion';
import { useStepPager } from './useStepPager';

export function SetupPage({ navigation }) {
  const { clock, locale } = useServices();
  const pager = useStepPager();
  const { stepIndex, maxVisitedIndex, isTransitioning, showStep } = pager;
  const [defaultValues] = useState(() =>
    createScheduleFormValues({ currency: locale.currency, now: clock.getTimestamp() }),
  );
  const form = useSchemaForm({ schema: createSetupSchema({ stepIndex, clock }), defaultValues });
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;
  const { finishSetup, isFinishing, confirmationSheet } = useSetupCompletion(form);
  const showNextStep = form.handleSubmit(() => showStep(stepIndex + 1));

  // Clears isSubmitted, which would validate the next step's fields from the first keystroke.
  const { reset } = form;
  useEffect(() => reset(undefined, { keepValues: true }), [reset, stepIndex]);

  // The iOS back gesture would reveal the welcome page instead of the previous step.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: stepIndex === 0 });
  }, [navigation, stepIndex]);

  // The header button and Android's back button both attempt to remove this page.
  usePreventRemove(stepIndex > 0, () => showStep(stepIndex - 1));
  const { discardSheet } = useDiscardGuard(stepIndex === 0 && maxVisitedIndex > 0);
  useAnnouncement(`Step ${stepIndex + 1} of ${SETUP_STEPS.length}`);

  return (
    <>
      <Screen
        glow="violet"
        header={
          <ScreenHeader action={<SosPill />}>
            <SegmentedProgressBar filledCount={stepIndex + 1} segmentCount={SETUP_STEPS.length} />
          </ScreenHeader>
        }
        renderList={scrollProps => (
          <SetupPager pager={pager} form={form} scrollProps={scrollProps} />
        )}
        footer={
          <>
            {isLastStep && <NotificationNote />}
            <Button
              label={isLastStep ? 'Finish setup' : 'Continue'}
              isLoading={isFinishing}
              onPress={isLastStep ? finishSetup : showNextStep}
              style={isTransitioning && styles.nonInteractive}
            />
          </>
        }
      />
      {confirmationSheet}
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  // The second press of a double tap would accept the next step's defaults unseen.
  nonInteractive: { pointerEvents: 'none' },
});
