import { StyleSheet } from 'react-native';

import { PageHeading } from '../../shared/components/PageHeading';
import { SourceLink } from '../../shared/components/SourceLink';
import { Text } from '../../shared/components/Text';
import { TECHNIQUE_NAMES } from '../../shared/content/missions/techniques';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { spacing } from '../../shared/theme';
import { ActionCard } from './ActionCard';
import { MissionStory } from './MissionStory';

export function MissionContent({ mission, isCompleted }) {
  const { formatDayNumber } = useFormatters();
  // On a short screen, `mission.story` would push the action out of view.
  const isStoryLast = useIsViewportShort();
  const story = <MissionStory story={mission.story} />;

  return (
    <>
      {!isStoryLast && story}
      <PageHeading
        overline={`${formatDayNumber(mission.day)} · ${TECHNIQUE_NAMES[mission.technique]}`}
        title={mission.title}
        variant="subtitle"
      />
      <ActionCard mission={mission} isCompleted={isCompleted} />
      <Text variant="bodyLarge" style={styles.body}>
        {mission.body}
      </Text>
      {mission.source && <SourceLink source={mission.source} style={styles.source} />}
      {isStoryLast && story}
    </>
  );
}

const styles = StyleSheet.create({
  body: { opacity: 0.88 },
  // The link's own padding already separates it from the element above.
  source: { marginTop: -spacing.sm },
});
