import { useController, useWatch } from 'react-hook-form';

import { selectNicotineType } from '../../services/store/profileSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { selectTriggerLabels } from '../../services/store/triggerSlice';
import { FieldError } from '../../shared/components/Field';
import { OptionCard } from '../../shared/components/OptionCard';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { useToast } from '../../shared/components/Toast';
import { getPlanCondition, listPlanSuggestions } from '../../shared/content/planSuggestions';
import { MAX_PLAN_ACTION_LENGTH } from '../../shared/domain/records/insightRecords';
import { TriggerPicker } from '../common/TriggerPicker';

function ClauseHeading({ keyword, text }) {
  return (
    <Text role="heading" variant="subtitle">
      <Text variant="subtitle" color="violet">
        {keyword}
      </Text>
      {` ${text}`}
    </Text>
  );
}

export function TriggerField({ control }) {
  const labelsById = useAppStore(selectTriggerLabels);
  const { field, fieldState } = useController({ control, name: 'triggerId' });
  const hasTrigger = field.value !== null;

  return (
    <Stack>
      <ClauseHeading
        keyword="If"
        text={`${hasTrigger ? getPlanCondition(field.value, labelsById) : 'this comes up'}…`}
      />
      <FieldError message={fieldState.error?.message} />
      <TriggerPicker
        isSingleChoice
        selectedIds={hasTrigger ? [field.value] : []}
        onChange={([triggerId]) => field.onChange(triggerId)}
      />
    </Stack>
  );
}

export function ActionField({ control }) {
  const nicotineType = useAppStore(selectNicotineType);
  const triggerId = useWatch({ control, name: 'triggerId' });
  const { field } = useController({ control, name: 'action' });
  const showToast = useToast();
  const suggestions = listPlanSuggestions(triggerId, nicotineType);

  function selectSuggestion(suggestion) {
    const previousText = field.value;
    field.onChange(suggestion);
    if (previousText.trim() !== '' && !suggestions.includes(previousText)) {
      showToast({
        message: 'Your text was replaced.',
        onUndo: () => field.onChange(previousText),
      });
    }
  }

  return (
    <Stack>
      <ClauseHeading keyword="Then" text="I will…" />
      <TextField
        control={control}
        name="action"
        label="Your action"
        placeholder="One small thing you can do anywhere. Write it, or tap one below."
        characterLimit={MAX_PLAN_ACTION_LENGTH}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <Stack role="radiogroup" aria-label="Suggestions" gap="sm">
        {suggestions.map(suggestion => (
          <OptionCard
            key={suggestion}
            title={suggestion}
            titleVariant="body"
            isSelected={suggestion === field.value}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
