import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import {
  calculateYearlySavingPercentage,
  PRODUCT_IDS,
  YEARLY_PRODUCT_ID,
} from '../../shared/domain/premium';
import { applyOpacity, colors, radii, spacing } from '../../shared/theme';
import { StatusNotice } from './StatusNotice';

function PlanOption({ product, savingPercentage, isSelected, onPress }) {
  const { name, period } = PLANS_BY_PRODUCT_ID[product.id];
  const savingText = savingPercentage > 0 ? `Save ${savingPercentage}%` : null;
  const RadioIcon = isSelected ? CircleCheck : Circle;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${product.displayPrice} a ${period}`, savingText]
        .filter(Boolean)
        .join(', ')}
      gap="xs"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row gap="xs" justify="space-between">
        <Text variant="captionStrong">{name}</Text>
        <RadioIcon size={20} color={isSelected ? colors.primary : colors.outline} />
      </Row>
      <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
        {product.displayPrice}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="textSecondary">{`a ${period}`}</Text>
        {savingText !== null && (
          <Text variant="captionStrong" color="amber">
            {savingText}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function PlanPicker({ products, selectedProductId, onChange }) {
  if (products.length === 0) {
    return <StatusNotice status="unavailable" />;
  }
  const yearlySavingPercentage = calculateYearlySavingPercentage(products);

  return (
    <Row role="radiogroup" aria-label="Plan" align="stretch">
      {products.map(product => (
        <PlanOption
          key={product.id}
          product={product}
          savingPercentage={product.id === YEARLY_PRODUCT_ID ? yearlySavingPercentage : 0}
          isSelected={product.id === selectedProductId}
          onPress={() => onChange(product.id)}
        />
      ))}
    </Row>
  );
}

/** Occupies the space of PlanPicker while the prices load. */
export function PlanPickerSkeleton() {
  return (
    <Row aria-hidden align="stretch">
      {PRODUCT_IDS.map(productId => (
        <Card key={productId} gap="sm" style={styles.option}>
          <Text variant="captionStrong" color="textSecondary">
            {PLANS_BY_PRODUCT_ID[productId].name}
          </Text>
          <View style={[styles.skeletonBar, styles.skeletonPrice]} />
          <View style={styles.skeletonBar} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, paddingVertical: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.14) },
  skeletonBar: {
    width: '40%',
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  skeletonPrice: { width: '65%', height: 26 },
});
