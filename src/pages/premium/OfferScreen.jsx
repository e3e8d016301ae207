import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/Button';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { FREE_FEATURES_TEXT, PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import { useServices } from '../../shared/hooks/useServices';
import { BenefitList } from './BenefitList';
import { CaptionLink, PaywallLinks } from './PaywallLinks';
import { PremiumScreen } from './PremiumScreen';
import { ProductPicker, ProductPickerSkeleton } from './ProductPicker';
import { StatusNotice } from './StatusNotice';
import { useCheckout } from './useCheckout';
import { useProducts } from './useProducts';

const CONTENT_HEIGHT = 610;

function SubscribeButton({ product, isPending, ...buttonProps }) {
  const { storeName } = useServices().billing;
  const { name, period } = PLANS_BY_PRODUCT_ID[product.id];

  return (
    <>
      <Button
        label={isPending ? 'Purchase pending' : `Subscribe ${name.toLowerCase()}`}
        disabled={isPending}
        {...buttonProps}
      />
      <Text variant="tiny" color="textSecondary" align="center" style={styles.renewalTerms}>
        {`Renews automatically at ${product.displayPrice} a ${period} until you cancel in your ${storeName} account.`}
      </Text>
    </>
  );
}

/** `checkout` is the result of `useCheckout`. */
function PurchaseControls({ checkout }) {
  const { products, isLoading, reloadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];

  if (product === undefined) {
    return (
      <>
        {isLoading ? <ProductPickerSkeleton /> : <StatusNotice status="unavailable" />}
        <Button
          variant="secondary"
          label={isLoading ? 'Loading plans' : 'Try again'}
          isLoading={isLoading}
          onPress={reloadProducts}
        />
      </>
    );
  }
  return (
    <>
      <ProductPicker
        products={products}
        selectedProductId={product.id}
        onChange={setSelectedProductId}
      />
      <SubscribeButton
        product={product}
        isPending={checkout.status === 'pending'}
        isLoading={checkout.isPurchasing}
        onPress={() => checkout.purchaseProduct(product.id)}
      />
    </>
  );
}

export function OfferScreen() {
  const checkout = useCheckout();

  return (
    <PremiumScreen
      title={'See further, play\u00A0longer'}
      contentHeight={CONTENT_HEIGHT}
      footer={
        <>
          <Stack gap="sm">
            <StatusNotice status={checkout.status} />
            <PurchaseControls checkout={checkout} />
          </Stack>
          <PaywallLinks>
            <CaptionLink
              role="button"
              label="Restore"
              aria-label="Restore purchases"
              isLoading={checkout.isRestoring}
              onPress={checkout.restorePurchases}
            />
          </PaywallLinks>
        </>
      }
    >
      <BenefitList />
      <Text variant="caption" color="textSecondary">
        {FREE_FEATURES_TEXT}
      </Text>
    </PremiumScreen>
  );
}

const styles = StyleSheet.create({
  renewalTerms: { maxWidth: 300, alignSelf: 'center' },
});
