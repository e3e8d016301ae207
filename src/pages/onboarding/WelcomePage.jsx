import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsUnregistrationPending } from '../../services/store/beaconSlice';
import { useAppStore } from '../../services/store/StoreContext';
import { Button } from '../../shared/components/Button';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, sizes, spacing } from '../../shared/theme';
import { PendingDeletionNotice } from '../common/userData/PendingDeletionNotice';
import { RestoreBackupButton } from '../common/userData/RestoreBackupButton';
import { OnboardingHeading } from './OnboardingHeading';
import { WelcomeIllustration } from './WelcomeIllustration';

function PrivacyNote() {
  return (
    <Row gap="sm">
      <View aria-hidden>
        <Lock size={sizes.smallIcon} color={colors.primary} />
      </View>
      <Text variant="caption" color="primary" style={styles.privacyNote}>
        No account. Data stays on your phone.
      </Text>
    </Row>
  );
}

// Screen is not used, because the illustration extends under the status bar.
export function WelcomePage({ navigation }) {
  const insets = useSafeAreaInsets();
  const isUnregistrationPending = useAppStore(selectIsUnregistrationPending);

  return (
    <View style={[styles.page, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top + spacing.xs }]}>
          <WelcomeIllustration />
          <Row wrap justify="space-between">
            <Text variant="subtitle">Landfall</Text>
            <RestoreBackupButton />
          </Row>
        </View>
        <Stack gap="sm" style={styles.text}>
          <OnboardingHeading
            title={'Life after nicotine\nstarts here.'}
            description="For adults quitting cigarettes, vapes, snus or pouches, one craving at a time."
          />
          {isUnregistrationPending ? <PendingDeletionNotice /> : <PrivacyNote />}
        </Stack>
      </ScrollView>
      <Stack gap="xs" style={styles.footer}>
        <Button label="Get started" onPress={() => navigation.navigate('Setup')} />
        <Button
          label="Craving right now? Open SOS"
          variant="text"
          onPress={() => navigation.navigate('Sos')}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 240, paddingHorizontal: sizes.screenMargin },
  text: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
    marginTop: -spacing.xxl,
  },
  privacyNote: { flex: 1 },
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
});
