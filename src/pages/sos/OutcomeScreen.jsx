import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActiveTaper } from '../../services/store/hooks/useActiveTaper';
import { Button } from '../../shared/components/Button';
import { Field } from '../../shared/components/Field';
import { PageHeading } from '../../shared/components/PageHeading';
import { RatingScale } from '../../shared/components/RatingScale';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { MEDICATION_NOTE } from '../../shared/content/medicationNote';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { spacing } from '../../shared/theme';
import { TriggerPicker } from '../common/triggers/TriggerPicker';
import { RatingComparison } from './RatingComparison';
import { useCue } from './useCue';

const HEADING = 'How did it go?';

function listOutcomeButtons(isTapering) {
  return [
    { outcome: 'slipped', label: isTapering ? 'I used' : 'I slipped', variant: 'secondary' },
    { outcome: 'passed', label: 'It passed', variant: 'primary' },
  ];
}

/** Passes edited fields of `session` to `onChange`, and the chosen outcome to `onSubmit`. */
export function OutcomeScreen({ title, session, onChange, onSubmit, onOpenProtocolList }) {
  const isTapering = useActiveTaper() !== null;
  const isViewportShort = useIsViewportShort();
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const [submitOutcome, isSubmitting] = useAsyncAction(outcome => {
    setChosenOutcome(outcome);
    return onSubmit(outcome);
  });
  useCue(`That was the last step. ${HEADING}`, 'stepChange');

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title={title} leadingButton="close" />}
      footer={
        <>
          {!isTapering && (
            <Text variant="tiny" color="textSecondary" align="center" style={styles.note}>
              {MEDICATION_NOTE}
            </Text>
          )}
          <Row wrap>
            {listOutcomeButtons(isTapering).map(({ outcome, ...buttonProps }) => (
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
      {isViewportShort ? (
        <PageHeading title={HEADING} />
      ) : (
        <RatingComparison title={HEADING} before={session.before} after={session.after} />
      )}
      <Stack gap="lg">
        <RatingScale
          label="Craving before"
          value={session.before}
          onChange={before => onChange({ before })}
        />
        <RatingScale
          label="Craving now"
          value={session.after}
          onChange={after => onChange({ after })}
        />
        <Field label="What set it off (optional)">
          <TriggerPicker
            selectedIds={session.triggerIds}
            onChange={triggerIds => onChange({ triggerIds })}
          />
        </Field>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: spacing.xs },
  outcomeButton: { flexGrow: 1 },
});
