import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { useProgress } from '../../services/store/hooks/progressHooks';
import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../services/store/slices/profileSlice';
import { Button } from '../../shared/components/Button';
import { Chip } from '../../shared/components/Chip';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { useToast } from '../../shared/components/Toast';
import { SIGNAL_PROMPTS } from '../../shared/content/signalPrompts';
import { mentionsSelfHarm } from '../../shared/domain/beacon/mentionsSelfHarm';
import { MAX_SIGNAL_LENGTH } from '../../shared/domain/beacon/signalRules.mjs';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { ActionRow } from './ActionRow';
import { CrisisNotice } from './CrisisNotice';
import { DraftCard } from './DraftCard';
import { describeFailure } from './failureTexts';
import { TowerIllustration } from './TowerIllustration';

const SignalFormSchema = v.object({
  text: createTextInputSchema({ maxLength: MAX_SIGNAL_LENGTH, emptyMessage: 'Write a few words.' }),
});

export function SignalComposerPage({ navigation }) {
  const postSignal = useAppStore(state => state.postSignal);
  const nicotineType = useAppStore(selectNicotineType);
  const { dayNumber } = useProgress();
  const formatters = useFormatters();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const form = useSchemaForm({ schema: SignalFormSchema, defaultValues: { text: '' } });
  const isCrisis = useWatch({ control: form.control, name: 'text', compute: mentionsSelfHarm });
  const { discardSheet, leavePage } = useDiscardGuard(form.formState.isDirty);
  const [selectedPrompt, setSelectedPrompt] = useState(SIGNAL_PROMPTS[0]);
  const [failure, setFailure] = useState(null);
  const failureMessage = failure && describeFailure(failure, formatters);
  useAnnouncement(failureMessage);

  async function submitSignal({ text }) {
    setFailure(null);
    const result = await postSignal({ day: dayNumber, nicotineType, text });
    if (result.ok) {
      playHaptic('success');
      leavePage();
      showToast({ message: 'Signal sent.' });
      return;
    }
    // On a small phone, the keyboard would cover the error.
    Keyboard.dismiss();
    if (result.reason === 'refused') {
      form.setError('text', { message: result.message });
    } else {
      setFailure(result);
    }
  }

  function openCrisisLine() {
    Keyboard.dismiss();
    navigation.navigate('Helplines', { isCrisis: true });
  }

  const [handleSend, isSending] = useAsyncAction(form.handleSubmit(submitSignal));
  const sendProps = {
    label: 'Send signal',
    disabled: failure?.reason === 'banned',
    isLoading: isSending,
    onPress: handleSend,
  };

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="New signal" leadingButton="close" />}
      footer={
        <Stack>
          {failureMessage !== null && (
            <Notice icon={CircleAlert} color="amber" title="Not sent" message={failureMessage} />
          )}
          {isCrisis ? (
            <ActionRow
              secondaryProps={sendProps}
              primaryProps={{ label: 'Talk to a person', onPress: openCrisisLine }}
            />
          ) : (
            <Button {...sendProps} />
          )}
        </Stack>
      }
    >
      <DraftCard
        control={form.control}
        day={dayNumber}
        nicotineType={nicotineType}
        placeholder={selectedPrompt.placeholder}
        readOnly={isSending}
      />
      {isCrisis && <CrisisNotice />}
      {!form.formState.isDirty && (
        <Row role="radiogroup" aria-label="Ideas" wrap gap="sm">
          {SIGNAL_PROMPTS.map(prompt => (
            <Chip
              key={prompt.label}
              role="radio"
              label={prompt.label}
              isSelected={prompt === selectedPrompt}
              onPress={() => setSelectedPrompt(prompt)}
            />
          ))}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        Anyone on Beacon can read this card, and it’s all they see of you. Leave out names, links
        and contact details.
      </Text>
      {/* Last, so that the draft and the crisis notice stay above the keyboard. */}
      <TowerIllustration lampState="transmitting" />
      {discardSheet}
    </Screen>
  );
}
