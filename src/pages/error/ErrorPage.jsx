import { useNavigation, useRoute } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';

import { Button } from '../../shared/components/Button';
import { EmptyState } from '../../shared/components/EmptyState';
import { Screen } from '../../shared/components/Screen';
import { ScreenHeader } from '../../shared/components/ScreenHeader';
import { useIsInTabs } from '../../shared/hooks/useIsInTabs';

const SOS_ROUTE_NAMES = ['Sos', 'SosMission', 'SosResult'];
const SOS_LINK = {
  routeName: 'Sos',
  label: 'Open SOS',
  variant: 'sos',
  message: 'If a craving is here, SOS still works.',
};
const HELPLINES_LINK = {
  routeName: 'Helplines',
  label: 'Talk to a person',
  variant: 'primary',
  message: 'If a craving is here, breathe slowly and give it a few minutes.',
};

/** Replaces a page that threw while rendering. If that page is SOS, it links to the helplines. */
export function ErrorPage({ onRetry }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isInTabs = useIsInTabs();
  const { routeName, label, variant, message } = SOS_ROUTE_NAMES.includes(route.name)
    ? HELPLINES_LINK
    : SOS_LINK;

  function renderFooter() {
    // The tab bar has its own SOS button.
    if (isInTabs) {
      return <Button label="Try again" onPress={onRetry} />;
    }
    return (
      <>
        <Button label={label} variant={variant} onPress={() => navigation.navigate(routeName)} />
        <Button label="Try again" variant="text" onPress={onRetry} />
      </>
    );
  }

  return (
    <Screen
      glow="violet"
      header={!isInTabs && navigation.canGoBack() && <ScreenHeader />}
      footer={renderFooter()}
    >
      <EmptyState
        icon={Wrench}
        color="amber"
        title="This screen hit a fault"
        message={`Everything you saved is safe. ${message}`}
      />
    </Screen>
  );
}
