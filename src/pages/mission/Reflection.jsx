import { useAppStore } from '../../services/store/hooks/useAppStore';
import {
  selectMissionReflections,
  selectReflectionsByDay,
} from '../../services/store/slices/missionSlice';
import { Card } from '../../shared/components/Card';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { TextField } from '../../shared/components/TextField';
import { MAX_REFLECTION_LENGTH } from '../../shared/domain/records/missionRecords';
import { useFormatters } from '../../shared/hooks/useFormatters';

export function ReflectionField({ control, prompt = 'What you wrote' }) {
  return (
    <>
      <Text role="heading" variant="headline">
        {prompt}
      </Text>
      <TextField
        control={control}
        name="text"
        label="Your reflection (optional)"
        placeholder="A few words are enough"
        hint="It stays on your phone, and you can edit it later."
        characterLimit={MAX_REFLECTION_LENGTH}
        multiline
      />
    </>
  );
}

/** What the user wrote for the mission of `day` in earlier attempts. */
export function EarlierReflections({ day }) {
  const currentReflection = useAppStore(selectReflectionsByDay).get(day);
  const reflections = useAppStore(selectMissionReflections).filter(
    reflection => reflection.day === day && reflection !== currentReflection,
  );
  const { formatDateAt } = useFormatters();

  if (reflections.length === 0) {
    return null;
  }
  return (
    <Section title="What you wrote before">
      {reflections.reverse().map(({ id, text, createdAt }) => (
        <Card key={id} accessible gap="xs">
          <Text variant="caption" color="textSecondary">
            {formatDateAt(createdAt, 'full')}
          </Text>
          <Text>{text}</Text>
        </Card>
      ))}
    </Section>
  );
}
