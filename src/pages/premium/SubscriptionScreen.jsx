import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../services/store/hooks/useAppStore';
import { selectCachedEntitlement } from '../../services/store/slices/premiumSlice';
import { Button } from '../../shared/components/Button';
import { PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useServices } from '../../shared/hooks/useServices';
import { BenefitList } from './BenefitList';
import { PaywallLinks } from './PaywallLinks';
import { PremiumScreen } from './PremiumScreen';

const TITLE = 'Premium is active';
/** The height of everything below the illustration, at a font scale of 1. */
const CONTENT_HEIGHT = 484;

export function SubscriptionScreen() {
  const navigation = useNavigation();
  const { storeName } = useServices().billing;
  const { productId } = useAppStore(selectCachedEntitlement);
  const planName = PLANS_BY_PRODUCT_ID[productId].name.toLowerCase();
  useAnnouncement(TITLE);

  return (
    <PremiumScreen
      title={TITLE}
      description={`Thank you. You can manage or cancel your ${planName} plan in your ${storeName} account.`}
      contentHeight={CONTENT_HEIGHT}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <BenefitList />
      <PaywallLinks />
    </PremiumScreen>
  );
}
