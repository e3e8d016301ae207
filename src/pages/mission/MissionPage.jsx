import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { useIsMissionCompleted, useMission } from '../../services/store/hooks/missionHooks';
import { Button } from '../../shared/components/Button';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Section } from '../../shared/components/Section';
import { SourceLink } from '../../shared/components/SourceLink';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { TECHNIQUE_NAMES } from '../../shared/content/missions/techniques';
import { getChapterForDay, getSceneChapter } from '../../shared/domain/missions/missions';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { getChapterLabel } from '../common/missions/missionLabels';
import { ActionCard } from './ActionCard';
import { CompletionSummary } from './CompletionSummary';
import { MissionHero } from './MissionHero';
import { EarlierReflections, ReflectionField } from './Reflection';
import { useMissionForm } from './useMissionForm';

function ChapterHeader({ day }) {
  return (
    <ScreenHeader>
      <Stack accessible role="heading" gap="none" align="center">
        <Text variant="label" color="textOnGradient">
          {getChapterLabel(getChapterForDay(day))}
        </Text>
        <Text variant="headline" align="center">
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
  // On a short screen, `mission.body` would push the action out of view.
  const isActionFirst = useIsViewportShort();
  const { form, isNewlyCompleted, isSaving, submitCompletion, submitReflection } =
    useMissionForm(day);
  const { isDirty, defaultValues } = form.formState;
  const { discardSheet } = useDiscardGuard(isDirty);
  const { formatDayNumber } = useFormatters();
  // Saved text stays editable if the prompt is gone, as it can be after a change of nicotine type.
  const hasReflectionField = mission.reflectionPrompt !== undefined || defaultValues.text !== '';
  const actionCard = <ActionCard mission={mission} isCompleted={isCompleted} />;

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
      hero={<MissionHero chapter={getSceneChapter(day)} />}
      footer={renderFooter()}
    >
      <PageHeading
        overline={`${formatDayNumber(day)} · ${TECHNIQUE_NAMES[mission.technique]}`}
        title={mission.title}
      />
      {isActionFirst && actionCard}
      <Stack gap="none">
        <Text variant="bodyLarge" style={styles.body}>
          {mission.body}
        </Text>
        {mission.source && <SourceLink source={mission.source} />}
      </Stack>
      {!isActionFirst && actionCard}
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

const styles = StyleSheet.create({
  body: { opacity: 0.88 },
});
