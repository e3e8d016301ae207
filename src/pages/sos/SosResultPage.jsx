import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectSosSessions } from '../../services/store/slices/sosSlice';
import { Button } from '../../shared/components/Button';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { Screen } from '../../shared/components/Screen';
import { Row, Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { calculateSessionStatistics } from '../../shared/domain/sos/protocolStatistics';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { spacing } from '../../shared/theme';
import { useCue } from './useCue';
import { UsedResult } from './UsedResult';
import { StarClusterVisual } from './visuals/StarClusterVisual';

function PassedResult({ session: { before, after } }) {
  const { passedCount } = calculateSessionStatistics(useAppStore(selectSosSessions));
  const { formatNumber } = useFormatters();
  const isRated = before !== null && after !== null;
  const isUnrelieved = isRated && after > 0 && after >= before;
  useCue('You rode it out.', 'success');

  return (
    <Stack gap="lg" justify="center" style={styles.result}>
      <StarClusterVisual starCount={passedCount} />
      <CenteredHeading
        title="You rode it out"
        messageVariant="bodyLarge"
        message={
          isUnrelieved
            ? 'It didn’t ease, and you still didn’t act on it. That’s the whole skill.'
            : 'It rose, it fell, and you stayed. Each craving you outlast adds a star.'
        }
      />
      <StatGroup>
        {isRated && (
          <Stat
            value={`${before} → ${after}`}
            label="before and now"
            accessibilityLabel={`Craving ${before} before, ${after} now`}
          />
        )}
        <Stat
          value={formatNumber(passedCount)}
          label={passedCount === 1 ? 'craving outlasted' : 'cravings outlasted'}
          color="primary"
        />
      </StatGroup>
    </Stack>
  );
}

/** Params: `sessionId`, of a session that passed, or that slipped without creating a slip entry. */
export function SosResultPage({ navigation, route }) {
  const session = useAppStore(state =>
    selectSosSessions(state).findLast(({ id }) => id === route.params.sessionId),
  );
  // SOS also runs during onboarding and recovery, which have no games.
  const hasGames = navigation.getState().routeNames.includes('Games');

  return (
    <Screen
      glow="violet"
      footer={
        <>
          <Row align="stretch">
            {hasGames && (
              <Button
                label="Play a game"
                variant="secondary"
                onPress={() => navigation.replace('Games')}
                style={styles.action}
              />
            )}
            <Button label="Done" onPress={navigation.goBack} style={styles.action} />
          </Row>
          <Button
            label="Still craving? Run another"
            variant="text"
            onPress={() => navigation.popTo('Sos')}
          />
        </>
      }
    >
      {session.outcome === 'passed' ? <PassedResult session={session} /> : <UsedResult />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1 },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
