import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectSosSessions } from '../../services/store/slices/sosSlice';
import { CenteredHeading } from '../../shared/components/CenteredHeading';
import { Screen } from '../../shared/components/Screen';
import { Stack } from '../../shared/components/Stack';
import { Stat, StatGroup } from '../../shared/components/StatGroup';
import { calculateSessionStatistics } from '../../shared/domain/sos/protocolStatistics';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { RatingsStat } from './RatingsStat';
import { ResultFooter } from './ResultFooter';
import { useCue } from './useCue';
import { UsedResult } from './UsedResult';
import { StarClusterVisual } from './visuals/StarClusterVisual';

function PassedResult({ session }) {
  const { before, after } = session;
  const { passedCount } = calculateSessionStatistics(useAppStore(selectSosSessions));
  const { formatNumber } = useFormatters();
  const isRated = before !== null && after !== null;
  const isUnrelieved = isRated && after > 0 && after >= before;
  useCue('You rode it out.', 'success');

  return (
    <Screen glow="violet" footer={<ResultFooter />}>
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
          <RatingsStat session={session} />
          <Stat
            value={formatNumber(passedCount)}
            label={passedCount === 1 ? 'craving outlasted' : 'cravings outlasted'}
            color="primary"
          />
        </StatGroup>
      </Stack>
    </Screen>
  );
}

/** Params: `sessionId`, of a session that passed, or that slipped without creating a slip entry. */
export function SosResultPage({ route }) {
  const session = useAppStore(state =>
    selectSosSessions(state).findLast(({ id }) => id === route.params.sessionId),
  );

  return session.outcome === 'passed' ? (
    <PassedResult session={session} />
  ) : (
    <UsedResult session={session} />
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1 },
});
