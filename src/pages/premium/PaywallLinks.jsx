import { useNavigation } from '@react-navigation/native';

import { Button } from '../../shared/components/Button';
import { Row } from '../../shared/components/Stack';
import { useOpenUrl } from '../../shared/hooks/useOpenUrl';
import { useServices } from '../../shared/hooks/useServices';

/** The links that the app stores require on a paywall, after any `children`. */
export function PaywallLinks({ children }) {
  const navigation = useNavigation();
  const { manageSubscriptionsUrl } = useServices().billing;
  const openUrl = useOpenUrl();

  return (
    <Row wrap gap="none" justify="center">
      <Row gap="none">
        {children}
        <Button
          role="link"
          variant="text"
          label="Manage"
          aria-label="Manage subscription"
          onPress={() => openUrl(manageSubscriptionsUrl)}
        />
      </Row>
      <Row gap="none">
        <Button
          role="link"
          variant="text"
          label="Terms"
          aria-label="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          role="link"
          variant="text"
          label="Privacy"
          aria-label="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Row>
  );
}
