import { useState } from 'react';

import { Button } from '../../shared/components/Button';
import { Stack } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { FREE_FEATURES_TEXT, PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { useIsViewportShort } from '../../shared/hooks/useIsViewportShort';
import { useServices } from '../../shared/hooks/useServices';
import { BenefitList } from './BenefitList';
import { CaptionLink, PaywallLinks } from './PaywallLinks';
import { PremiumScreen } from './PremiumScreen';
import { ProductPicker, ProductPickerSkeleton } from './ProductPicker';
import { StatusNotice } from './StatusNotice';
import { useCheckout } from './useCheckout';
import { useProducts } from './useProducts';

/** The height of everything below the illustration, at a font scale of 1. */
const CONTENT_HEIGHT = 594;

const OFFER_HEADING = { title: 'See further, play\u00A0longer' };
const UNSAVED_PURCHASE_HEADING = {
  title: 'You’re subscribed',
  description: 'Restore Premium to unlock it here. You won’t be charged again.',
};

/** Omits the price while `product` is undefined. */
function RenewalTerms({ product }) {
  const { storeName } = useServices().billing;
  const priceText = product
    ? ` at ${product.displayPrice} a ${PLANS_BY_PRODUCT_ID[product.id].period}`
    : '';

  return (
    <Text variant="tiny" color="textSecondary" align="center">
      {`Renews automatically${priceText}\nuntil you cancel in your ${storeName} account.`}
    </Text>
  );
}

/** `checkout` is the result of `useCheckout`. */
function PurchaseControls({ checkout }) {
  const { products, reloadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState(null);

  if (checkout.needsRestore) {
    return (
      <>
        <StatusNotice status={checkout.status} />
        <Button
          label="Restore Premium"
          isLoading={checkout.isRestoring}
          onPress={checkout.restorePurchases}
        />
      </>
    );
  }
  if (products === null) {
    return (
      <>
        <StatusNotice status={checkout.status} />
        <ProductPickerSkeleton />
        <Button variant="secondary" label="Loading plans" isLoading />
        <RenewalTerms />
      </>
    );
  }
  if (products.length === 0) {
    return (
      <>
        <StatusNotice status={checkout.status ?? 'unavailable'} />
        <Button variant="secondary" label="Reload plans" onPress={reloadProducts} />
      </>
    );
  }

  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];
  const planName = PLANS_BY_PRODUCT_ID[product.id].name.toLowerCase();
  const isPending = checkout.status === 'pending';

  return (
    <>
      <StatusNotice status={checkout.status} />
      <ProductPicker
        products={products}
        selectedProductId={product.id}
        onChange={setSelectedProductId}
      />
      <Button
        label={isPending ? 'Purchase pending' : `Subscribe ${planName}`}
        disabled={isPending}
        isLoading={checkout.isPurchasing}
        onPress={() => checkout.purchaseProduct(product.id)}
      />
      <RenewalTerms product={product} />
    </>
  );
}

export function OfferScreen() {
  const checkout = useCheckout();
  const isViewportShort = useIsViewportShort();
  const heading = checkout.status === 'saveFailed' ? UNSAVED_PURCHASE_HEADING : OFFER_HEADING;
  useAnnouncement(heading.description);

  // In the footer of a short viewport, these would cover the last benefit.
  const links = (
    <PaywallLinks>
      <CaptionLink
        role="button"
        label="Restore"
        aria-label="Restore purchases"
        isLoading={checkout.isRestoring}
        onPress={checkout.restorePurchases}
      />
    </PaywallLinks>
  );

  return (
    <PremiumScreen
      {...heading}
      contentHeight={CONTENT_HEIGHT}
      footer={
        <>
          <Stack gap="sm">
            <PurchaseControls checkout={checkout} />
          </Stack>
          {!isViewportShort && links}
        </>
      }
    >
      <BenefitList />
      <Text variant="caption" color="textSecondary">
        {FREE_FEATURES_TEXT}
      </Text>
      {isViewportShort && links}
    </PremiumScreen>
  );
}
