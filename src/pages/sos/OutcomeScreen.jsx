import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectProfile } from '../../services/store/slices/profileSlice';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MEDICATION_NOTE } from '../../shared/content/medicationNote';
import { useClockValue } from '../../shared/hooks/clockHooks';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { RatingComparison } from './RatingComparison';
import { SessionRatings } from './SessionRatings';
import { SessionTriggers } from './SessionTriggers';
import { useCue } from './useCue';

const HEADING = 'How did it go?';

/** Use before Day 0 is not a slip. */
function listOutcomeButtons(hasQuit) {
  return [
    { outcome: 'slipped', label: hasQuit ? 'I slipped' : 'I used', variant: 'secondary' },
    { outcome: 'passed', label: 'It passed', variant: 'primary' },
  ];
}

/** Passes edited fields of `session` to `onChange`, and the chosen outcome to `onSubmit`. */
export function OutcomeScreen({ title, session, onChange, onSubmit, onOpenProtocolList }) {
  const profile = useAppStore(selectProfile);
  const hasQuit = useClockValue(now => profile !== null && now >= profile.quitAt);
  const isViewportShort = useIsViewportShort();
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const [submitOutcome, isSubmitting] = useAsyncAction(outcome => {
    setChosenOutcome(outcome);
    return onSubmit(outcome);
  });
  useCue(`That was the last step. ${HEADING}`, 'stepChange');

  return (
    <Screen
      header={<ScreenHeader title={isViewportShort ? HEADING : title} leadingButton="close" />}
      hero={
        <RatingComparison
          title={isViewportShort ? undefined : HEADING}
          before={session.before}
          after={session.after}
        />
      }
      footer={
        <>
          <Row wrap>
            {listOutcomeButtons(hasQuit).map(({ outcome, ...buttonProps }) => (
              <Button
                key={outcome}
                isLoading={isSubmitting && outcome === chosenOutcome}
                onPress={() => submitOutcome(outcome)}
                style={styles.outcomeButton}
                {...buttonProps}
              />
            ))}
          </Row>
          <Button label="Still craving? Run another" variant="text" onPress={onOpenProtocolList} />
        </>
      }
    >
      <Stack gap="lg">
        <SessionRatings session={session} onChange={onChange} />
        <SessionTriggers session={session} onChange={onChange} />
      </Stack>
      {hasQuit && (
        <Text variant="caption" color="textSecondary" align="center">
          {MEDICATION_NOTE}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcomeButton: { flexGrow: 1 },
});
