import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useServices } from '../../shared/hooks/useServices';
import { colors, sizes, spacing } from '../../shared/theme';

export function CaptionLink({ label, isLoading = false, ...touchableProps }) {
  return (
    <Touchable role="link" aria-busy={isLoading} style={styles.link} {...touchableProps}>
      {isLoading ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Text variant="caption" color="primary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** The links that the app stores require on a paywall, after any `children`. */
export function PaywallLinks({ children }) {
  const navigation = useNavigation();
  const { manageSubscriptionsUrl } = useServices().billing;
  const openUrl = useOpenUrl();

  return (
    <Row wrap gap="none" justify="center">
      {children}
      <CaptionLink
        label="Manage"
        aria-label="Manage subscription"
        onPress={() => openUrl(manageSubscriptionsUrl)}
      />
      <CaptionLink
        label="Terms"
        aria-label="Terms of use"
        onPress={() => navigation.navigate('Terms')}
      />
      <CaptionLink
        label="Privacy"
        aria-label="Privacy policy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: 68,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
