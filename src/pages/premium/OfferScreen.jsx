import { useState } from 'react';

import { Button } from '../../shared/components/Button';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { FREE_FEATURES_TEXT, PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { useServices } from '../../shared/hooks/useServices';
import { BenefitList } from './BenefitList';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { PremiumScreen } from './PremiumScreen';
import { StatusNotice } from './StatusNotice';
import { useCheckout } from './useCheckout';
import { useProducts } from './useProducts';

// Includes room for a StatusNotice, so that one covers no control on a tall phone.
const CONTENT_HEIGHT = 660;

function SubscribeButton({ product, isLoading, onPress }) {
  const { storeName } = useServices().billing;
  const { name, period } = PLANS_BY_PRODUCT_ID[product.id];

  return (
    <>
      <Button label={`Subscribe ${name.toLowerCase()}`} isLoading={isLoading} onPress={onPress} />
      <Text variant="caption" color="textSecondary" align="center">
        {`Renews automatically at ${product.displayPrice} a ${period} until you cancel in your ${storeName} account.`}
      </Text>
    </>
  );
}

export function OfferScreen() {
  const isViewportShort = useIsViewportShort();
  const { products, isLoading, reloadProducts } = useProducts();
  const { status, isPurchasing, isRestoring, purchaseProduct, restorePurchases } = useCheckout();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];

  const planPicker = isLoading ? (
    <PlanPickerSkeleton />
  ) : (
    <PlanPicker
      products={products}
      selectedProductId={product?.id}
      onChange={setSelectedProductId}
    />
  );

  return (
    <PremiumScreen
      title={'See further, play\u00A0longer'}
      contentHeight={CONTENT_HEIGHT}
      footer={
        <Stack gap="sm">
          <StatusNotice status={status} />
          {product ? (
            <SubscribeButton
              product={product}
              isLoading={isPurchasing}
              onPress={() => purchaseProduct(product.id)}
            />
          ) : (
            <Button
              variant="secondary"
              label={isLoading ? 'Loading plans' : 'Reload plans'}
              isLoading={isLoading}
              onPress={reloadProducts}
            />
          )}
        </Stack>
      }
    >
      {/* The prices must be visible without scrolling. */}
      {isViewportShort && planPicker}
      <BenefitList />
      <Text variant="caption" color="textSecondary">
        {FREE_FEATURES_TEXT}
      </Text>
      {!isViewportShort && planPicker}
      <PaywallLinks>
        <Button
          variant="text"
          label="Restore"
          aria-label="Restore purchases"
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
      </PaywallLinks>
    </PremiumScreen>
  );
}
