import Check from 'lucide-react-native/icons/check';

import { useIsMissionCompleted, useMission } from '../../services/store/hooks/missionHooks';
import { Button } from '../../shared/components/Button';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { getChapterForDay, getSceneChapter } from '../../shared/domain/missions/missions';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { getChapterLabel } from '../common/missions/missionLabels';
import { CompletionSummary } from './CompletionSummary';
import { MissionContent } from './MissionContent';
import { MissionHero } from './MissionHero';
import { EarlierReflections, ReflectionField } from './Reflection';
import { useMissionForm } from './useMissionForm';

// A taller header would reach the bright part of the artwork's sky and lose contrast.
const MAX_HEADER_FONT_SCALE = 1.2;

function ChapterHeader({ day }) {
  return (
    <ScreenHeader>
      <Stack accessible role="heading" gap="none" align="center">
        <Text variant="label" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {getChapterLabel(getChapterForDay(day))}
        </Text>
        <Text variant="headline" align="center" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {getSceneChapter(day).title}
        </Text>
      </Stack>
    </ScreenHeader>
  );
}

/** The `day` param is the day of a mission. */
export function MissionPage({ navigation, route }) {
  const { day } = route.params;
  const chapter = getChapterForDay(day);
  const mission = useMission(day);
  const isCompleted = useIsMissionCompleted(day);
  const { form, isNewlyCompleted, isSaving, submitCompletion, submitReflection } =
    useMissionForm(day);
  const { isDirty, defaultValues } = form.formState;
  const { discardSheet } = useDiscardGuard(isDirty);
  // Saved text stays editable if the prompt is gone, as it can be after a change of nicotine type.
  const hasReflectionField = mission.reflectionPrompt !== undefined || defaultValues.text !== '';

  function renderFooter() {
    if (!isCompleted) {
      return (
        <Button
          label="Complete mission"
          icon={Check}
          isLoading={isSaving}
          onPress={submitCompletion}
        />
      );
    }
    if (isDirty) {
      return <Button label="Save reflection" isLoading={isSaving} onPress={submitReflection} />;
    }
    return (
      <CompletionSummary day={day} isNewlyCompleted={isNewlyCompleted} onDone={navigation.goBack} />
    );
  }

  return (
    <Screen
      header={<ChapterHeader day={day} />}
      hero={<MissionHero day={day} />}
      footer={renderFooter()}
    >
      <MissionContent mission={mission} isCompleted={isCompleted} />
      {hasReflectionField && (
        <ReflectionField control={form.control} prompt={mission.reflectionPrompt} />
      )}
      {isDirty && !isCompleted && (
        <Button label="Save and finish later" variant="text" onPress={submitReflection} />
      )}
      <EarlierReflections day={day} />
      {day === chapter.firstDay && (
        <Section title="In this chapter">
          <Text color="textSecondary">{chapter.story}</Text>
        </Section>
      )}
      {discardSheet}
    </Screen>
  );
}
