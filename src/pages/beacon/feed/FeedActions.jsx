import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../services/store/hooks/useAppStore';
import { selectIsFeedUnreachable } from '../../../services/store/slices/beaconSlice';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { spacing } from '../../../shared/theme';

/** While the feed is unreachable, the primary button retries, since a post would fail. */
export function FeedActions() {
  const navigation = useNavigation();
  const hasAcceptedRules = useAppStore(state => state.records.hasAcceptedBeaconRules);
  const isUnreachable = useAppStore(selectIsFeedUnreachable);
  const refreshSignals = useAppStore(state => state.refreshSignals);
  const [handleRetry, isRetrying] = useAsyncAction(refreshSignals);

  function openComposer() {
    if (hasAcceptedRules) {
      navigation.navigate('SignalComposer');
    } else {
      navigation.navigate('BeaconRules', { requiresAcceptance: true });
    }
  }

  const primaryProps =
    isUnreachable || isRetrying
      ? { label: 'Try again', isLoading: isRetrying, onPress: handleRetry }
      : { label: 'Send a signal', onPress: openComposer };

  return (
    <Row gap="xs" style={styles.row}>
      <Button
        label="Talk to a person"
        variant="text"
        onPress={() => navigation.navigate('Helplines')}
        style={styles.link}
      />
      <Button {...primaryProps} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text, the primary button takes a line of its own above the link.
  row: { flexWrap: 'wrap-reverse' },
  link: { flexGrow: 1, paddingHorizontal: spacing.xs },
  primary: { flexGrow: 4, paddingHorizontal: spacing.md },
});
