import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { Notice } from '../../shared/components/Notice';
import { PageHeading } from '../../shared/components/PageHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { SourceLink } from '../../shared/components/SourceLink';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { TECHNIQUE_NAMES } from '../../shared/content/missions/techniques';
import { getChapterForDay } from '../../shared/domain/missions';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsMissionCompleted, useMission } from '../common/missions/missionHooks';
import { getChapterLabel } from '../common/missions/missionLabels';
import { ActionCard } from './ActionCard';
import { CompletionSummary } from './CompletionSummary';
import { MissionHero } from './MissionHero';
import { EarlierReflections, ReflectionField } from './Reflection';
import { useMissionForm } from './useMissionForm';

/** The `day` param is the day of a mission. */
export function MissionPage({ navigation, route }) {
  const { day } = route.params;
  const chapter = getChapterForDay(day);
  const mission = useMission(day);
  const isCompleted = useIsMissionCompleted(day);
  const undoMissionCompletion = useAppStore(state => state.undoMissionCompletion);
  const { form, isNewlyCompleted, isSaving, submitCompletion, submitReflection } =
    useMissionForm(day);
  const { isDirty, defaultValues } = form.formState;
  const { discardSheet } = useDiscardGuard(isDirty);
  const { formatDayNumber } = useFormatters();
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
      header={<ScreenHeader title={chapter.title} />}
      hero={<MissionHero chapter={chapter} />}
      footer={renderFooter()}
    >
      {day === chapter.firstDay && (
        <Notice icon={BookOpen} title={getChapterLabel(chapter)} message={chapter.story} />
      )}
      <PageHeading
        overline={`${formatDayNumber(day)} · ${TECHNIQUE_NAMES[mission.technique]}`}
        title={mission.title}
      />
      <Stack gap="none">
        <Text variant="bodyLarge" style={styles.body}>
          {mission.body}
        </Text>
        {mission.source && <SourceLink source={mission.source} />}
      </Stack>
      <ActionCard mission={mission} />
      {hasReflectionField && (
        <ReflectionField control={form.control} prompt={mission.reflectionPrompt} />
      )}
      {isDirty && !isCompleted && (
        <Button label="Save and finish later" variant="text" onPress={submitReflection} />
      )}
      <EarlierReflections day={day} />
      {isCompleted && (
        <Button
          label="Undo completion"
          icon={Undo2}
          variant="text"
          onPress={() => undoMissionCompletion(day)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { opacity: 0.88 },
});
