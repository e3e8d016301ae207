import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { Button } from '../../../shared/components/Button';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/theme';

export function FeedFooter() {
  const { status, nextCursor } = useAppStore(state => state.beaconFeed);
  const loadOlderSignals = useAppStore(state => state.loadOlderSignals);

  if (status === 'refreshing' || status === 'refreshFailed') {
    return null;
  }
  if (nextCursor === null) {
    return (
      <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
        That’s every signal for now.
      </Text>
    );
  }
  return (
    <Stack align="center" style={styles.footer}>
      {status === 'loadOlderFailed' && (
        <Text role="alert" variant="caption" color="amber" align="center">
          Couldn’t load older signals. Check your connection.
        </Text>
      )}
      <Button
        label="Load older signals"
        variant="secondary"
        isCompact
        isLoading={status === 'loadingOlder'}
        onPress={loadOlderSignals}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
