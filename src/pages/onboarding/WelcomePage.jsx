import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectIsUnregistrationPending } from '../../services/store/slices/beaconSlice';
import { Button } from '../../shared/components/Button';
import { ScreenFooter } from '../../shared/components/ScreenFooter';
import { Row, Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { colors, sizes, spacing } from '../../shared/theme';
import { PendingDeletionNotice } from '../common/userData/PendingDeletionNotice';
import { RestoreBackupButton } from '../common/userData/RestoreBackupButton';
import { DawnBackdrop } from './DawnBackdrop';
import { OnboardingHeading } from './OnboardingHeading';
import { WelcomeIllustration } from './WelcomeIllustration';

const TITLE = 'Life after nicotine\nstarts here.';

function WelcomeText() {
  const isUnregistrationPending = useAppStore(selectIsUnregistrationPending);

  return (
    <>
      {/* Below the title, the toast that confirms the deletion would cover the notice. */}
      {isUnregistrationPending && <PendingDeletionNotice />}
      <OnboardingHeading
        title={TITLE}
        description="For adults quitting cigarettes, vapes, snus or pouches, one craving at a time."
      />
      <Row gap="sm">
        <View aria-hidden>
          <Lock size={sizes.smallIcon} color={colors.primary} />
        </View>
        <Text fill variant="caption" color="primary">
          No account. Data stays on your phone.
        </Text>
      </Row>
    </>
  );
}

// Screen is not used, because its `hero` cannot grow to fill the height above the text.
export function WelcomePage({ navigation }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.page}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top + spacing.xs }]}>
          <DawnBackdrop />
          <Row wrap justify="space-between" style={styles.header}>
            <Text variant="subtitle">Landfall</Text>
            <RestoreBackupButton />
          </Row>
          <WelcomeIllustration />
        </View>
        <Stack gap="sm" style={styles.text}>
          <WelcomeText />
        </Stack>
      </ScrollView>
      <ScreenFooter>
        <Button label="Get started" onPress={() => navigation.navigate('Setup')} />
        <Button
          label="Craving right now? Open SOS"
          variant="text"
          onPress={() => navigation.navigate('Sos')}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  header: { paddingHorizontal: sizes.screenMargin },
  text: {
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.lg,
    marginTop: -spacing.xxl,
  },
});
