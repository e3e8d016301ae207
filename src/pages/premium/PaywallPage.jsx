import { useIsPremium } from '../../services/store/hooks/premiumHooks';
import { OfferScreen } from './OfferScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export function PaywallPage() {
  return useIsPremium() ? <SubscriptionScreen /> : <OfferScreen />;
}
