import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { Row } from '../../shared/components/Stack';
import { useToast } from '../../shared/components/Toast';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { RecoveryOptions } from './RecoveryOptions';

const EXPLANATIONS_BY_LOAD_STATUS = {
  unreadable: {
    icon: FileQuestionMark,
    color: 'amber',
    title: 'Your data won’t open',
    message: 'Landfall can’t read part of what it saved. Nothing was deleted, and SOS still works.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    color: 'primary',
    title: 'Landfall needs an update',
    message:
      'A newer version saved your data. Update Landfall in your app store to open it. SOS still works.',
  },
  readFailed: {
    icon: HardDrive,
    color: 'blue',
    title: 'Storage isn’t responding',
    message:
      'Landfall couldn’t reach your saved data. Try again, or restart your phone. SOS still works.',
  },
};

export function RecoveryPage({ navigation }) {
  const loadStatus = useAppStore(state => state.loadStatus);
  const loadRecords = useAppStore(state => state.loadRecords);
  const showToast = useToast();

  const [retryLoad] = useAsyncAction(async () => {
    const { ok } = await loadRecords();
    if (!ok) {
      showToast({ message: 'Still can’t open your data. It hasn’t been changed.', isError: true });
    }
  });

  return (
    <Screen
      glow="violet"
      footer={
        <Row>
          <Button label="Try again" variant="secondary" onPress={retryLoad} style={styles.button} />
          <Button
            label="Open SOS"
            variant="sos"
            onPress={() => navigation.navigate('Sos')}
            style={styles.button}
          />
        </Row>
      }
    >
      <EmptyState {...EXPLANATIONS_BY_LOAD_STATUS[loadStatus]} />
      <RecoveryOptions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
