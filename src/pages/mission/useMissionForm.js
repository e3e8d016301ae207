import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectReflectionsByDay } from '../../services/store/slices/missionSlice';
import { useToast } from '../../shared/components/Toast';
import { MAX_REFLECTION_LENGTH } from '../../shared/domain/records/missionRecords';
import { createTextInputSchema } from '../../shared/format/inputSchemas';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useSchemaForm } from '../../shared/hooks/useSchemaForm';

const ReflectionFormSchema = v.object({
  text: createTextInputSchema({ maxLength: MAX_REFLECTION_LENGTH }),
});

/** `isNewlyCompleted` is true while the last submission of this form is a completion. */
export function useMissionForm(day) {
  const savedText = useAppStore(state => selectReflectionsByDay(state).get(day)?.text ?? '');
  const completeMission = useAppStore(state => state.completeMission);
  const saveMissionReflection = useAppStore(state => state.saveMissionReflection);
  const form = useSchemaForm({ schema: ReflectionFormSchema, defaultValues: { text: savedText } });
  const [isNewlyCompleted, setIsNewlyCompleted] = useState(false);
  const playHaptic = useHaptics();
  const showToast = useToast();

  function createSubmitHandler(saveText, onSaved) {
    return form.handleSubmit(async ({ text }) => {
      const result = await saveText(day, text);
      if (result.ok) {
        form.reset({ text });
        Keyboard.dismiss();
        onSaved();
      }
    });
  }

  const [submitCompletion, isCompleting] = useAsyncAction(
    createSubmitHandler(completeMission, () => {
      playHaptic('success');
      setIsNewlyCompleted(true);
    }),
  );
  const [submitReflection, isSavingReflection] = useAsyncAction(
    createSubmitHandler(saveMissionReflection, () => {
      showToast({ message: 'Reflection saved.' });
      setIsNewlyCompleted(false);
    }),
  );

  return {
    form,
    isNewlyCompleted,
    isSaving: isCompleting || isSavingReflection,
    submitCompletion,
    submitReflection,
  };
}
