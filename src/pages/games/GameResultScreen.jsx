import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/Button';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { StarBackdrop } from './StarBackdrop';
import { ResultStars } from './StarRating';
import { formatStarCount } from './starTexts';

function SaveFailureActions({ isSaving, retrySave }) {
  const navigation = useNavigation();

  return (
    <>
      <Button label="Save score" isLoading={isSaving} onPress={retrySave} />
      <Button label="Leave without saving" variant="text" onPress={navigation.goBack} />
    </>
  );
}

/** `result` and `saveState` come from useGameResult. `children` are the game's own Stats. */
export function GameResultScreen({
  title,
  illustration,
  heading,
  message,
  result,
  saveState,
  actions,
  children,
}) {
  const { formatNumber } = useFormatters();
  const { starCount, isNewBest, previousBestScore } = result;
  const headingText = isNewBest ? 'New best' : heading;
  useAnnouncement(`${headingText}. ${formatStarCount(starCount)}.`);

  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title={title} leadingButton="close" />}
      footer={saveState.hasFailed ? <SaveFailureActions {...saveState} /> : actions}
    >
      <View style={styles.illustration}>
        <StarBackdrop />
        {illustration}
      </View>
      <Stack gap="xs" align="center">
        <ResultStars starCount={starCount} />
        <CenteredHeading
          title={headingText}
          titleColor={isNewBest ? 'amber' : 'text'}
          message={message}
        />
      </Stack>
      <StatGroup>
        {children}
        {previousBestScore !== undefined && (
          <Stat value={formatNumber(previousBestScore)} label={isNewBest ? 'old best' : 'best'} />
        )}
      </StatGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1 },
});
