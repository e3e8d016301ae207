import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { selectNicotineType } from '../../services/store/profileSlice';
import { useProgress } from '../../services/store/progressHooks';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { Notice } from '../../shared/components/Notice';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { Stack } from '../../shared/components/Stack';
import { TextField } from '../../shared/components/TextField';
import { useToast } from '../../shared/components/Toast';
import { MAX_SIGNAL_LENGTH } from '../../shared/domain/signalRules.mjs';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';
import { describeFailure } from './describeFailure';
import { SignalByline } from './SignalByline';

const SignalFormSchema = v.object({
  text: createTextInputSchema({ maxLength: MAX_SIGNAL_LENGTH, emptyMessage: 'Write a few words.' }),
});

export function SignalComposerPage() {
  const postSignal = useAppStore(state => state.postSignal);
  const nicotineType = useAppStore(selectNicotineType);
  const { dayNumber } = useProgress();
  const formatters = useFormatters();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const form = useSchemaForm({ schema: SignalFormSchema, defaultValues: { text: '' } });
  const { discardSheet, leavePage } = useDiscardGuard(form.formState.isDirty);
  const [failureMessage, setFailureMessage] = useState(null);
  useAnnouncement(failureMessage);

  async function submitSignal({ text }) {
    setFailureMessage(null);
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
      setFailureMessage(describeFailure(result, formatters));
    }
  }

  const [handleSend, isSending] = useAsyncAction(form.handleSubmit(submitSignal));

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="New signal" leadingButton="close" />}
      footer={
        <Stack>
          {failureMessage !== null && (
            <Notice icon={CircleAlert} color="amber" title="Not sent" message={failureMessage} />
          )}
          <Button label="Send" isLoading={isSending} onPress={handleSend} />
        </Stack>
      }
    >
      <TextField
        control={form.control}
        name="text"
        label="Your signal"
        placeholder="A small win, a hard moment, or something that helped today"
        hint="Anyone on Beacon can read this. Leave out names, links and contact details."
        characterLimit={MAX_SIGNAL_LENGTH}
        readOnly={isSending}
        multiline
        autoFocus
      />
      <Section title="What others see about you">
        <Card>
          <SignalByline day={dayNumber} nicotineType={nicotineType} detail="no name, no profile" />
        </Card>
      </Section>
      {discardSheet}
    </Screen>
  );
}
