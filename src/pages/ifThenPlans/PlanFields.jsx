import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectNicotineType } from '../../services/store/slices/profileSlice';
import { selectTriggerLabels } from '../../services/store/slices/triggerSlice';
import { FieldError } from '../../shared/components/Field';
import { OptionCard } from '../../shared/components/OptionCard';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { getPlanCondition, listPlanSuggestions } from '../../shared/content/planSuggestions';
import { MAX_PLAN_ACTION_LENGTH } from '../../shared/domain/records/insightRecords';
import { TriggerPicker } from '../common/triggers/TriggerPicker';

/** A field under the `clause` of the plan's sentence that it completes. */
function ClauseSection({ clause, color, children }) {
  return (
    <Stack>
      <Text role="heading" variant="subtitle" color={color}>
        {clause}
      </Text>
      {children}
    </Stack>
  );
}

export function TriggerField({ control }) {
  const { field, fieldState } = useController({ control, name: 'triggerId' });
  const labelsById = useAppStore(selectTriggerLabels);
  const condition =
    field.value === null ? 'this comes up' : getPlanCondition(field.value, labelsById);

  return (
    <ClauseSection clause={`If ${condition},`} color="violet">
      <FieldError message={fieldState.error?.message} />
      <TriggerPicker
        isSingleChoice
        selectedIds={field.value === null ? [] : [field.value]}
        onChange={([triggerId]) => field.onChange(triggerId)}
      />
    </ClauseSection>
  );
}

export function ActionField({ control }) {
  const nicotineType = useAppStore(selectNicotineType);
  const triggerId = useWatch({ control, name: 'triggerId' });
  const { field, fieldState } = useController({ control, name: 'action' });
  const suggestions = listPlanSuggestions(triggerId, nicotineType);
  const isUnlisted = field.value !== '' && !suggestions.includes(field.value);
  const [isCustom, setIsCustom] = useState(isUnlisted);
  const [customDraft, setCustomDraft] = useState('');
  // A selected suggestion remains an option after the trigger changes.
  const options = isUnlisted && !isCustom ? [...suggestions, field.value] : suggestions;

  function selectSuggestion(suggestion) {
    if (isCustom) {
      setCustomDraft(field.value);
      setIsCustom(false);
    }
    field.onChange(suggestion);
  }

  function selectCustomAction() {
    if (!isCustom) {
      field.onChange(customDraft);
      setIsCustom(true);
    }
  }

  return (
    <ClauseSection clause="then I will…" color="primary">
      {!isCustom && <FieldError message={fieldState.error?.message} />}
      <Stack role="radiogroup" aria-label="What you’ll do" gap="sm">
        {options.map(suggestion => (
          <OptionCard
            key={suggestion}
            title={suggestion}
            titleVariant="body"
            isSelected={!isCustom && suggestion === field.value}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
        <OptionCard title="Write my own" isSelected={isCustom} onPress={selectCustomAction} />
      </Stack>
      {isCustom && (
        <TextField
          control={control}
          name="action"
          label="Then I will…"
          placeholder="One small thing you can do anywhere"
          characterLimit={MAX_PLAN_ACTION_LENGTH}
          autoFocus={field.value === ''}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
      )}
    </ClauseSection>
  );
}
